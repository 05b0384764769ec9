import type { ImageSource } from '../../api/generatedApi';
import { clamp } from '../../utils/clamp';

export const COLUMN_COUNT = 2;
export const GRID_MARGIN = 16;
export const TILE_GAP = 8;
export const MIN_TILE_HEIGHT = 170;
export const FEATURED_HEIGHT = 208;
const MAX_TILE_HEIGHT = 250;

export function getTileWidth(windowWidth: number): number {
  return (windowWidth - 2 * GRID_MARGIN - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
}

/** Depends only on stored dimensions, so a tile keeps its height when its photo loads. */
export function getTileHeight(
  { width, height }: Pick<ImageSource, 'width' | 'height'>,
  tileWidth: number,
): number {
  return clamp(Math.round((tileWidth * height) / width), MIN_TILE_HEIGHT, MAX_TILE_HEIGHT);
}
