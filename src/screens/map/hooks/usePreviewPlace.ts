import { skipToken } from '@reduxjs/toolkit/query';
import { useGetPlaceQuery, type PlaceSummary } from '../../../api/generatedApi';
import { getPlaceCacheKey } from '../../../offline/cache/cacheKeys';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export interface PreviewPlace {
  place: PlaceSummary | undefined;
  hasFailed: boolean;
}

/** Loads the whole place, so that its page opens at once and stays available offline. */
export function usePreviewPlace(placeId: string | undefined): PreviewPlace {
  const query = useGetPlaceQuery(placeId ? { id: placeId } : skipToken);
  const { data, error } = useCachedQuery(getPlaceCacheKey(placeId ?? ''), query);
  return { place: data, hasFailed: data === undefined && error !== undefined };
}
