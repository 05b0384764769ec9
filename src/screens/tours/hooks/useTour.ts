import { baseApi } from '../../../api/baseApi';
import { useGetTourQuery, type Tour } from '../../../api/generatedApi';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import { useRealtimeConnect, useRealtimeEvent } from '../../../realtime/realtimeHooks';
import { useAppDispatch } from '../../../store/hooks';

export function getTourCacheKey(tourId: string): string {
  return `tour/${tourId}`;
}

/** Refetches on mount, because other members change a tour too. */
export function useTour(tourId: string): QueryState<Tour> & { savedAt: number | null } {
  const dispatch = useAppDispatch();

  function refetchTour(): void {
    dispatch(baseApi.util.invalidateTags([{ type: 'Tour', id: tourId }]));
  }

  // The notification may announce a new member of the tour.
  useRealtimeEvent('notification:new', refetchTour);
  useRealtimeConnect(refetchTour);

  return useCachedQuery(
    getTourCacheKey(tourId),
    useGetTourQuery({ id: tourId }, { refetchOnMountOrArgChange: true }),
  );
}
