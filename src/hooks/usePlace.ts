import { useGetPlaceQuery, type Place } from '../api/generatedApi';
import type { QueryState } from '../components/common/QueryBoundary';
import { getPlaceCacheKey } from '../offline/cache/cacheKeys';
import { useCachedQuery } from '../offline/cache/useCachedQuery';

export interface PlaceQuery extends QueryState<Place> {
  /** Set while the server is unreachable and a saved copy is shown. */
  savedAt: number | null;
}

/** Requests a place, and returns its saved copy until the server answers. */
export function usePlace(placeId: string): PlaceQuery {
  return useCachedQuery(
    getPlaceCacheKey(placeId),
    useGetPlaceQuery({ id: placeId }, { refetchOnMountOrArgChange: true }),
  );
}
