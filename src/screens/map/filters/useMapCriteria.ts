import { useMemo } from 'react';
import { useListVisitedPlaceIdsQuery } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import type { MapCriteria } from '../../../components/map/markers/useMarkerQuery';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import { selectRegions } from '../../../offline/regions/regionsSlice';
import { useAppSelector } from '../../../store/hooks';
import { removeProFilters, type FilterSelection } from '../../../store/mapSlice';
import { createMapFilters } from './filterSelection';

/** Leaves out the filters that cannot apply now: Pro filters without Pro, and the radius without a position. */
export function useApplicableFilters(selection: FilterSelection): FilterSelection {
  const { isPro } = useSession();
  const hasPosition = useDeviceLocation().position !== null;
  return useMemo(() => {
    if (!isPro) {
      return removeProFilters(selection);
    }
    return hasPosition ? selection : { ...selection, radiusKilometers: null };
  }, [hasPosition, isPro, selection]);
}

/** Map requests are anonymous, so "not visited" is sent as the ids to leave out. */
export function useMapCriteria(selection: FilterSelection): MapCriteria {
  const { position } = useDeviceLocation();
  // With a region on the device the ids are always cached, so that the filter can be switched on offline.
  const hasRegions = useAppSelector(state => selectRegions(state).length > 0);
  const visitedQuery = useListVisitedPlaceIdsQuery(undefined, {
    skip: !selection.excludesVisited && !hasRegions,
  });
  const visitedPlaceIds = useCachedQuery('visitedPlaceIds', visitedQuery).data?.placeIds;
  return useMemo(
    () => ({
      filters: createMapFilters(selection, position),
      excludedPlaceIds: selection.excludesVisited ? visitedPlaceIds : undefined,
    }),
    [position, selection, visitedPlaceIds],
  );
}
