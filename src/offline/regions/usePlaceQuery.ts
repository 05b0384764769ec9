import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { isApiError, isTransientError } from '../../api/apiError';
import { useGetPlaceQuery, type Place } from '../../api/generatedApi';
import { WORLD_BBOX } from '../../utils/geo/bbox';
import { getPlaceCacheKey } from '../cache/cacheKeys';
import { useCachedQuery } from '../cache/useCachedQuery';
import { useReadRegionPlaceQuery } from './regionApi';
import { addOwnFields, useOwnPlaceFields } from './useOwnPlaceFields';
import { useRegionPlaces } from './useRegionPlaces';

export interface PlaceQuery {
  data: Place | undefined;
  error?: unknown;
  isFetching: boolean;
  isLoading: boolean;
  /** When `data` was saved, in milliseconds since the epoch. `null` unless the server is unreachable. */
  savedAt: number | null;
  isFromRegion: boolean;
  refetch(): unknown;
}

/** Loads a place. While the server is unreachable it comes from a downloaded region, else from the cache. */
export function usePlaceQuery(
  placeId: string | undefined,
  options?: { refetchOnMountOrArgChange: boolean },
): PlaceQuery {
  const serverQuery = useGetPlaceQuery(placeId ? { id: placeId } : skipToken, options);
  const query = useCachedQuery(getPlaceCacheKey(placeId ?? ''), serverQuery);
  const isUnreachable = isApiError(serverQuery.error) && isTransientError(serverQuery.error);

  const { regions, places, isLoading: isReadingIndex } = useRegionPlaces(isUnreachable ? WORLD_BBOX : null);
  const entry = useMemo(() => places.find(place => place.id === placeId), [places, placeId]);
  const regionQuery = useReadRegionPlaceQuery(
    entry ? { id: entry.id, pageIndex: entry.pageIndex, versionKey: entry.versionKey } : skipToken,
  );
  const regionPlace = regionQuery.currentData;
  const ownFields = useOwnPlaceFields(entry !== undefined);
  const data = useMemo(
    () => (regionPlace && ownFields ? addOwnFields(regionPlace, ownFields) : regionPlace),
    [regionPlace, ownFields],
  );

  if (data) {
    const region = regions.find(({ id }) => id === entry?.versionKey.regionId);
    return {
      ...query,
      data,
      isLoading: false,
      savedAt: region?.version.downloadedAt ?? null,
      isFromRegion: true,
    };
  }
  if (isReadingIndex || regionQuery.isFetching) {
    return { ...query, error: undefined, isLoading: !query.data, isFromRegion: false };
  }
  return { ...query, isFromRegion: false };
}
