import { useGetTourQuery, type Tour } from '../../../api/generatedApi';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export function getTourCacheKey(tourId: string): string {
  return `tour/${tourId}`;
}

/** Refetches on mount, because other members change a tour too. */
export function useTour(tourId: string): QueryState<Tour> & { savedAt: number | null } {
  return useCachedQuery(
    getTourCacheKey(tourId),
    useGetTourQuery({ id: tourId }, { refetchOnMountOrArgChange: true }),
  );
}
