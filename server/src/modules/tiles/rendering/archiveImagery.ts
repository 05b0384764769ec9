import { loadImage, type Image } from '@napi-rs/canvas';
import type { PMTiles } from 'pmtiles';
import { getAncestorTile, listAncestorTiles, type TileCoordinates } from '../tileCoordinates.js';

/** Below this zoom a magnified ancestor has no more detail than the built-in imagery. */
const MIN_FALLBACK_ZOOM = 5;

export interface ArchiveImage {
  image: Image;
  tile: TileCoordinates;
}

/** Finds the image of `tile` in a raster archive, or that of its nearest ancestor. */
export async function findArchiveImage(
  archive: PMTiles,
  tile: TileCoordinates,
): Promise<ArchiveImage | undefined> {
  const { maxZoom } = await archive.getHeader();
  const deepestTile = getAncestorTile(tile, maxZoom);
  for (const candidate of listAncestorTiles(deepestTile, Math.min(deepestTile.z, MIN_FALLBACK_ZOOM))) {
    const entry = await archive.getZxy(candidate.z, candidate.x, candidate.y);
    if (entry) {
      return { image: await loadImage(Buffer.from(entry.data)), tile: candidate };
    }
  }
  return undefined;
}
