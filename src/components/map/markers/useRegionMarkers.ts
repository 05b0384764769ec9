import { useMemo } from 'react';
import { filterPlaces } from '../../../offline/regions/placeQueries';
import type { DownloadedRegion } from '../../../offline/regions/region';
import { useRegionPlaces } from '../../../offline/regions/useRegionPlaces';
import { containsCoordinates } from '../../../utils/geo/bbox';
import { getTileRangeBbox } from '../../../utils/geo/tiles';
import type { Marker } from './marker';
import type { MarkerGrid } from './markerGrid';
import { createCellMarkers } from './regionMarkers';
import type { MapCriteria } from './useMarkerQuery';

interface RegionMarkers {
  markers: Marker[];
  /** The downloaded regions that touch the grid. */
  regions: DownloadedRegion[];
}

/** Unless `markers` are fresh from the server, replaces those inside a downloaded region with its places. */
export function useRegionMarkers(
  grid: MarkerGrid | null,
  criteria: MapCriteria,
  markers: Marker[],
  areMarkersFresh: boolean,
): RegionMarkers {
  const bbox = useMemo(() => grid && getTileRangeBbox(grid.tileRange), [grid]);
  const { regions, places } = useRegionPlaces(bbox);
  const zoom = grid?.zoom ?? 0;

  const combinedMarkers = useMemo(() => {
    if (areMarkersFresh || !bbox || places.length === 0) {
      return markers;
    }
    return [
      ...markers.filter(marker => !regions.some(region => containsCoordinates(region.bbox, marker))),
      ...createCellMarkers(filterPlaces(places, bbox, criteria), zoom),
    ];
  }, [areMarkersFresh, bbox, criteria, markers, places, regions, zoom]);

  return { markers: combinedMarkers, regions };
}
