import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { MapMarkers } from '../../../api/generatedApi';
import { useCache } from '../../../offline/cache/useCache';
import { formatTileKey, getTileAt, type TileRange } from '../../../utils/geo/tiles';
import type { Marker } from './marker';
import { readMarkerTiles, saveMarkerTiles, type MarkerTile } from './markerCache';

interface ScopedMarkers {
  scope: string;
  markers: Marker[];
}

/** A tile that is not cached keeps what it showed, so markers do not vanish during a zoom or offline. */
function combineTiles(tiles: MarkerTile[], shownMarkers: Marker[]): Marker[] {
  return tiles.flatMap(
    ({ tile, markers }) =>
      markers ??
      shownMarkers.filter(marker => formatTileKey(getTileAt(marker, tile.z)) === formatTileKey(tile)),
  );
}

/** Returns the markers of `response` and saves them. Until it arrives, returns the saved ones. */
export function useCachedMarkers(
  range: TileRange | undefined,
  scope: string,
  response: MapMarkers | undefined,
): Marker[] {
  const cache = useCache();
  const [shown, setShown] = useState<ScopedMarkers>({ scope, markers: [] });
  const freshMarkers = useMemo(() => response && [...response.clusters, ...response.places], [response]);

  // Only a new response is saved. A change of scope alone, such as the end of Pro, must not save an old one.
  const saveResponse = useEffectEvent(() => {
    if (range && response && freshMarkers) {
      setShown({ scope, markers: freshMarkers });
      saveMarkerTiles(cache, scope, range, response);
    }
  });
  useEffect(() => saveResponse(), [response]);

  useEffect(() => {
    let isCurrent = true;
    if (range && !response) {
      readMarkerTiles(cache, scope, range).then(tiles => {
        if (isCurrent) {
          setShown(previous => ({
            scope,
            markers: combineTiles(tiles, previous.scope === scope ? previous.markers : []),
          }));
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [cache, range, response, scope]);

  return freshMarkers ?? shown.markers;
}
