import { useMemo } from 'react';
import { useSession } from '../../../auth/useSession';
import { useActionListener } from '../../../hooks/useActionListener';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { DownloadedRegion } from '../../../offline/regions/region';
import { appForegrounded } from '../../../store/actions';
import { containsCoordinates, intersectsBbox } from '../../../utils/geo/bbox';
import { layoutMarkers } from './layoutMarkers';
import type { Marker } from './marker';
import { getMarkerScope } from './markerCache';
import { getRequestBbox, type MarkerGrid } from './markerGrid';
import { useCachedMarkers } from './useCachedMarkers';
import { useMarkerQuery, type MapCriteria, type MarkerQuery } from './useMarkerQuery';
import { useRegionMarkers } from './useRegionMarkers';

const NO_CRITERIA: MapCriteria = { filters: {} };

type MarkerStatus = 'loading' | 'loaded' | 'failed';

export interface MapMarkersResult {
  /** What to draw: the markers on screen and around it, merged so that none overlap. */
  markers: Marker[];
  /** The markers of the cells that touch the screen, before merging, for the list view. */
  visibleMarkers: Marker[];
  /** Unless it is `loaded`, the markers come from the cache and the downloaded regions. */
  status: MarkerStatus;
  /** The downloaded regions on screen. Empty while the server is reachable. */
  offlineRegions: DownloadedRegion[];
  retry(): void;
}

function getStatus({ currentData, error, isFetching }: MarkerQuery): MarkerStatus {
  if (error && !isFetching) {
    return 'failed';
  }
  return currentData ? 'loaded' : 'loading';
}

/** The one source of a map's markers. Keep `grid` in state: it is `null` until the map reports a viewport. */
export function useMapMarkers(grid: MarkerGrid | null, criteria = NO_CRITERIA): MapMarkersResult {
  const { hasFullAccess } = useSession();
  const query = useMarkerQuery(
    grid && { ...criteria, bbox: getRequestBbox(grid.tileRange), zoom: grid.zoom },
  );
  const scope = getMarkerScope(criteria, hasFullAccess);
  const cachedMarkers = useCachedMarkers(grid?.tileRange, scope, query.currentData);
  const { markers: cellMarkers, regions } = useRegionMarkers(
    grid,
    criteria,
    cachedMarkers,
    query.currentData !== undefined,
  );
  const status = getStatus(query);
  const isUnreachable = !useIsOnline() || status === 'failed';
  const offlineRegions =
    grid && isUnreachable ? regions.filter(region => intersectsBbox(region.bbox, grid.visibleBbox)) : [];

  const zoom = grid?.zoom ?? 0;
  const markers = useMemo(() => layoutMarkers(cellMarkers, zoom), [cellMarkers, zoom]);
  const visibleMarkers = grid
    ? cellMarkers.filter(marker => containsCoordinates(grid.visibleBbox, marker))
    : [];

  function retry(): void {
    if (grid) {
      query.refetch();
    }
  }
  useActionListener(appForegrounded, retry);

  return { markers, visibleMarkers, status, offlineRegions, retry };
}
