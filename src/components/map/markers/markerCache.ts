import type { MapMarkers } from '../../../api/generatedApi';
import type { Cache } from '../../../offline/cache/createCache';
import type { BoundingBox } from '../../../services/geo';
import { formatTileKey, getTileRange, listTiles, type Tile, type TileRange } from '../../../utils/geo/tiles';
import { MAX_ZOOM } from '../tileLayers';
import type { Marker } from './marker';
import { CELL_ZOOM_OFFSET } from './markerGrid';
import type { MapCriteria } from './useMarkerQuery';

export interface MarkerTile {
  tile: Tile;
  /** `undefined` for a tile that is not in the cache. */
  markers: Marker[] | undefined;
}

/** Identifies everything besides the tile that a response depends on. */
export function getMarkerScope({ filters, excludedPlaceIds }: MapCriteria, canSeeProPlaces: boolean): string {
  return JSON.stringify([canSeeProPlaces, filters, excludedPlaceIds?.length ?? 0]);
}

function getCacheKey(scope: string, tile: Tile): string {
  return `markers/${formatTileKey(tile)}/${scope}`;
}

/** Empty tiles are saved too, so that they replace the markers of places that are gone. */
export async function saveMarkerTiles(
  cache: Cache,
  scope: string,
  range: TileRange,
  response: MapMarkers,
): Promise<void> {
  const markers = [...response.clusters, ...response.places];
  const cellsPerTile = 2 ** CELL_ZOOM_OFFSET;
  await Promise.all(
    listTiles(range).map(tile => {
      const tileMarkers = markers.filter(
        ({ cellX, cellY }) =>
          Math.floor(cellX / cellsPerTile) === tile.x && Math.floor(cellY / cellsPerTile) === tile.y,
      );
      return cache.setItem(getCacheKey(scope, tile), tileMarkers);
    }),
  );
}

export function readMarkerTiles(cache: Cache, scope: string, range: TileRange): Promise<MarkerTile[]> {
  return Promise.all(
    listTiles(range).map(async tile => {
      const item = await cache.getItem<Marker[]>(getCacheKey(scope, tile));
      return { tile, markers: item?.value };
    }),
  );
}

/** Returns the cached markers of every tile that touches a small `bbox`, of all zooms and scopes. */
export async function readMarkersWithin(cache: Cache, bbox: BoundingBox): Promise<Marker[]> {
  const zooms = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => zoom);
  const tiles = zooms.flatMap(zoom => listTiles(getTileRange(bbox, zoom)));
  const keys = await Promise.all(tiles.map(tile => cache.getKeys(getCacheKey('', tile))));
  const items = await Promise.all(keys.flat().map(key => cache.getItem<Marker[]>(key)));
  return items.flatMap(item => item?.value ?? []);
}
