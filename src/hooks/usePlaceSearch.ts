import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSearchPlacesQuery, type PlaceSummary } from '../api/generatedApi';
import type { QueryState } from '../components/common/QueryBoundary';
import { useDebouncedValue } from './useDebouncedValue';
import { searchPlaces } from '../offline/regions/placeQueries';
import { useRegionPlaces } from '../offline/regions/useRegionPlaces';
import { WORLD_BBOX } from '../utils/geo/bbox';

const MAX_SEARCH_LENGTH = 100;

export interface SearchResult {
  /** The text that `places` answer, which may be behind what is typed. */
  text: string;
  places: PlaceSummary[];
}

/** The one source of search results. An empty `text` sends no request. After a failure, it searches the regions. */
export function usePlaceSearch(text: string): QueryState<SearchResult> {
  const debouncedText = useDebouncedValue(text);
  const query = useSearchPlacesQuery(
    text && debouncedText ? { q: debouncedText.slice(0, MAX_SEARCH_LENGTH) } : skipToken,
  );
  const { currentData, data, error, isFetching, refetch } = query;
  const regions = useRegionPlaces(error && !currentData ? WORLD_BBOX : null);
  const regionMatches = useMemo(
    () => searchPlaces(regions.places, debouncedText),
    [debouncedText, regions.places],
  );
  if (regionMatches.length > 0) {
    return { data: { text: debouncedText, places: regionMatches }, refetch };
  }
  // Earlier matches stay while the next ones load, so that the list does not flash on each key press.
  const page = currentData ?? (isFetching && data?.items.length ? data : undefined);
  return {
    data: page && { text: debouncedText, places: page.items },
    error: regions.isLoading ? undefined : error,
    isFetching,
    refetch,
  };
}
