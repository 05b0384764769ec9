import { join } from 'node:path';
import type { PMTiles } from 'pmtiles';
import { PmtilesSource, TileCache, View, type Bbox } from 'protomaps-leaflet';
import { MAP_DATA_DIRECTORY, openArchive, WORLD_MAX_DATA_ZOOM } from '../archives.js';
import {
  getAncestorTile,
  listAncestorTiles,
  TILE_POINTS,
  WORLD_NATIVE_ZOOM,
  type TileCoordinates,
} from '../tileCoordinates.js';

/** A data tile covers 512 points, so the data of a display tile is one zoom level lower. */
const DATA_ZOOM_OFFSET = 1;

export interface VectorData {
  source: 'world' | 'street';
  view: View;
}

function createDataTileCache(archive: PMTiles): TileCache {
  // A PmtilesSource retains an AbortController for every read, so each read gets its own instance.
  return new TileCache(
    { get: (tile, size) => new PmtilesSource(archive, false).get(tile, size) },
    TILE_POINTS * 2 ** DATA_ZOOM_OFFSET,
  );
}

/** Returns the tile's bounds in world points at its zoom, extended by `margin`. */
export function getTileBbox({ x, y }: TileCoordinates, margin: number): Bbox {
  return {
    minX: x * TILE_POINTS - margin,
    minY: y * TILE_POINTS - margin,
    maxX: (x + 1) * TILE_POINTS - 1 + margin,
    maxY: (y + 1) * TILE_POINTS - 1 + margin,
  };
}

/** Creates a function that selects a tile's data: the nearest ancestor in the street archive, else the world. */
export function createVectorDataSelector(
  streetArchivePath?: string,
): (tile: TileCoordinates) => Promise<VectorData> {
  const worldCache = createDataTileCache(openArchive(join(MAP_DATA_DIRECTORY, 'world.pmtiles')));
  const worldData: VectorData = {
    source: 'world',
    view: new View(worldCache, WORLD_MAX_DATA_ZOOM, DATA_ZOOM_OFFSET),
  };
  const streetCache = streetArchivePath ? createDataTileCache(openArchive(streetArchivePath)) : undefined;

  return async tile => {
    if (!streetCache || tile.z <= WORLD_NATIVE_ZOOM) {
      return worldData;
    }
    for (const dataTile of listAncestorTiles(
      getAncestorTile(tile, tile.z - DATA_ZOOM_OFFSET),
      WORLD_NATIVE_ZOOM,
    )) {
      const layers = await streetCache.get(dataTile);
      if (layers.size > 0) {
        return { source: 'street', view: new View(streetCache, dataTile.z, DATA_ZOOM_OFFSET) };
      }
    }
    return worldData;
  };
}
