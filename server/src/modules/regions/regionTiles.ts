import { getCellGrid, type BoundingBox } from '../map/grid.js';
import { WORLD_NATIVE_ZOOM, type TileRequest } from '../tiles/tileCoordinates.js';
import { MAX_TILE_COUNT } from './regions.schemas.js';

const REGION_STYLES = ['light', 'dark'] as const;
/** The app ships with the tiles of lower zooms. */
const MIN_ZOOM = 6;
/** Past the built-in data, these levels still sharpen lines and labels. */
const WORLD_MAX_ZOOM = WORLD_NATIVE_ZOOM + 2;
const STREET_MAX_ZOOM = 16;
/** The cells of a map grid are the tiles of the zoom two levels higher. */
const CELL_ZOOM_OFFSET = 2;

function listZoomTiles(bbox: BoundingBox, z: number): TileRequest[] {
  const { columns, rows } = getCellGrid(bbox, z - CELL_ZOOM_OFFSET, Infinity);
  return REGION_STYLES.flatMap(style => rows.flatMap(y => columns.map(x => ({ style, z, x, y }))));
}

/** Lists the tiles of whole zoom levels, the lowest first, for as many levels as fit `MAX_TILE_COUNT`. */
export function listRegionTiles(bbox: BoundingBox, maxNativeZoom: number): TileRequest[] {
  const maxZoom = maxNativeZoom > WORLD_NATIVE_ZOOM ? STREET_MAX_ZOOM : WORLD_MAX_ZOOM;
  const tiles: TileRequest[] = [];
  for (let zoom = MIN_ZOOM; zoom <= maxZoom; zoom += 1) {
    const zoomTiles = listZoomTiles(bbox, zoom);
    if (tiles.length + zoomTiles.length > MAX_TILE_COUNT) {
      break;
    }
    tiles.push(...zoomTiles);
  }
  return tiles;
}
