export const TILE_STYLES = ['light', 'dark', 'satellite'] as const;
export type TileStyle = (typeof TILE_STYLES)[number];

/** A tile covers 256 points of the map with 512 pixels. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

export const MAX_TILE_ZOOM = 18;
/** The built-in data gains no detail above this zoom, and an operator's street archive takes over. */
export const WORLD_NATIVE_ZOOM = 10;

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export interface TileRequest extends TileCoordinates {
  style: TileStyle;
}

/** Returns the tile at `zoom` that contains `tile`, or `tile` itself if `zoom` is not lower than its own. */
export function getAncestorTile(tile: TileCoordinates, zoom: number): TileCoordinates {
  const levelCount = Math.max(0, tile.z - zoom);
  const scale = 2 ** levelCount;
  return { z: tile.z - levelCount, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) };
}

/** Lists `tile` and its ancestors down to `minZoom`, the most detailed first. */
export function listAncestorTiles(tile: TileCoordinates, minZoom: number): TileCoordinates[] {
  return Array.from({ length: tile.z - minZoom + 1 }, (_, index) => getAncestorTile(tile, tile.z - index));
}
