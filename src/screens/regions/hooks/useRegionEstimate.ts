import { skipToken } from '@reduxjs/toolkit/query';
import { getErrorCode } from '../../../api/apiError';
import type { RegionEstimate } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useGetRegionEstimateQuery } from '../../../offline/regions/regionApi';
import type { BoundingBox } from '../../../services/geo';
import { formatBbox } from '../../../utils/geo/bbox';
import { getBboxSizeMeters } from '../frame';

export const MAX_SIDE_METERS = limits.RegionEstimate.sideKilometers.maximum * 1000;

export type EstimateState =
  | { status: 'loading' | 'tooLarge' | 'offline' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'loaded'; estimate: RegionEstimate };

/** A `loaded` estimate is always that of `bbox`, never of an earlier box. */
export function useRegionEstimate(bbox: BoundingBox | undefined): EstimateState {
  const isOnline = useIsOnline();
  const isTooWide = bbox && Object.values(getBboxSizeMeters(bbox)).some(meters => meters > MAX_SIDE_METERS);
  const latestBbox = bbox && !isTooWide ? formatBbox(bbox) : null;
  const settledBbox = useDebouncedValue(latestBbox);
  const { currentData, error, isFetching, refetch } = useGetRegionEstimateQuery(
    latestBbox && latestBbox === settledBbox ? { bbox: latestBbox } : skipToken,
  );

  if (isTooWide || getErrorCode(error) === 'validation') {
    return { status: 'tooLarge' };
  }
  if (currentData) {
    return { status: 'loaded', estimate: currentData };
  }
  if (!isOnline) {
    return { status: 'offline' };
  }
  return error && !isFetching ? { status: 'failed', error, retry: refetch } : { status: 'loading' };
}
