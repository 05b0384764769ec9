import { useMemo } from 'react';
import { useSession } from '../../../auth/useSession';
import { useActionListener } from '../../../hooks/useActionListener';
import { appForegrounded } from '../../../store/actions';
import { containsCoordinates } from '../../../utils/geo/bbox';
import { layoutMarkers } from './layoutMarkers';
import type { Marker } from './marker';
import { getMarkerScope } from './markerCache';
import { getRequestBbox, type MarkerGrid } from './markerGrid';
import { useCachedMarkers } from './useCachedMarkers';
import { useMarkerQuery, type MapCriteria, type MarkerQuery } from './useMarkerQuery';

const NO_CRITERIA: MapCriteria = { filters: {} };

export type MarkerStatus = 'loading' | 'loaded' | 'failed';

export interface MapMarkersResult {
  /** What to draw: the markers on screen and around it, merged so that none overlap. */
  markers: Marker[];
  /** The markers on screen before merging, for counts and lists. */
  visibleMarkers: Marker[];
  /** Unless it is `loaded`, the markers come from the cache. */
  status: MarkerStatus;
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
  const { isPro, isReviewer } = useSession();
  const query = useMarkerQuery(
    grid && { ...criteria, bbox: getRequestBbox(grid.tileRange), zoom: grid.zoom },
  );
  const scope = getMarkerScope(criteria, isPro || isReviewer);
  const cellMarkers = useCachedMarkers(grid?.tileRange, scope, query.currentData);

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

  return { markers, visibleMarkers, status: getStatus(query), retry };
}
