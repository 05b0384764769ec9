import { skipToken } from '@reduxjs/toolkit/query';
import { useGetYearHistogramQuery, type GetYearHistogramApiResponse } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import type { MarkerGrid } from '../../../components/map/markers/markerGrid';
import { useMarkerQuery } from '../../../components/map/markers/useMarkerQuery';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { countPlacesByYear, filterPlaces } from '../../../offline/regions/placeQueries';
import { useRegionPlaces } from '../../../offline/regions/useRegionPlaces';
import type { FilterSelection } from '../../../store/mapSlice';
import { formatBbox } from '../../../utils/geo/bbox';
import { getCircleBbox } from '../../../utils/geo/distance';
import { useMapCriteria } from './useMapCriteria';

export type YearBucket = GetYearHistogramApiResponse['buckets'][number];

interface FilterPreview {
  /** `undefined` while it is being counted, and when the request failed outside the downloaded regions. */
  placeCount: number | undefined;
  yearBuckets: YearBucket[];
}

/** Counts the matches on screen, or within the radius if there is one. A `null` grid sends no request. */
export function useFilterPreview(selection: FilterSelection, grid: MarkerGrid | null): FilterPreview {
  const { isPro } = useSession();
  const latestCriteria = useMapCriteria(selection);
  const criteria = useDebouncedValue(latestCriteria);
  const { radius } = criteria.filters;
  const area =
    grid &&
    (radius
      ? { bbox: getCircleBbox(radius, radius.kilometers * 1000) }
      : { bbox: grid.visibleBbox, zoom: grid.zoom });

  const countQuery = useMarkerQuery(area && { ...criteria, ...area });
  const filtersWithoutYears = { ...criteria.filters, minYear: undefined, maxYear: undefined };
  const histogramQuery = useGetYearHistogramQuery(
    area && isPro
      ? { mapArea: { ...criteria, filters: filtersWithoutYears, bbox: formatBbox(area.bbox) } }
      : skipToken,
  );

  const { places } = useRegionPlaces(countQuery.error ? area?.bbox : null);
  if (area && places.length > 0) {
    return {
      placeCount: filterPlaces(places, area.bbox, latestCriteria).length,
      yearBuckets: countPlacesByYear(
        filterPlaces(places, area.bbox, { ...criteria, filters: filtersWithoutYears }),
      ),
    };
  }
  return {
    placeCount: criteria === latestCriteria ? countQuery.currentData?.placeCount : undefined,
    yearBuckets: histogramQuery.data?.buckets ?? [],
  };
}
