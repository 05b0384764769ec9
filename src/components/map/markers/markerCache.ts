import type { MapMarkers } from '../../../api/generatedApi';
import type { Cache } from '../../../offline/cache/createCache';
import type { BoundingBox } from '../../../services/geo';
import { intersectsBbox } from '../../../utils/geo/bbox';
import {
  formatTileKey,
  getTileRangeBbox,
  listTiles,
  type Tile,
  type TileRange,
} from '../../../utils/geo/tiles';
import type { Marker } from './marker';
import { CELL_ZOOM_OFFSET } from './markerGrid';
import type { MapCriteria } from './useMarkerQuery';

const KEY_PREFIX = 'markers/';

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
  return `${KEY_PREFIX}${formatTileKey(tile)}/${scope}`;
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

function getTileBboxOfKey(cacheKey: string): BoundingBox {
  const [z, x, y] = cacheKey.slice(KEY_PREFIX.length).split('/').map(Number);
  return getTileRangeBbox({ z, minX: x, maxX: x, minY: y, maxY: y });
}

/** Returns the markers of every cached tile that touches `bbox`, of all zooms and scopes. */
export async function readMarkersWithin(cache: Cache, bbox: BoundingBox): Promise<Marker[]> {
  const keys = (await cache.getKeys(KEY_PREFIX)).filter(key => intersectsBbox(getTileBboxOfKey(key), bbox));
  const items = await Promise.all(keys.map(key => cache.getItem<Marker[]>(key)));
  return items.flatMap(item => item?.value ?? []);
}
