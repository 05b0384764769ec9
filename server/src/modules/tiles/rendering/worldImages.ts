import { join } from 'node:path';
import sharp, { type OutputInfo } from 'sharp';
import { MAP_DATA_DIRECTORY } from '../archives.js';
import { TILE_PIXELS, type TileCoordinates } from '../tileCoordinates.js';

const COLOR_SPACES = { hillshade: 'b-w', vegetation: 'b-w', satellite: 'srgb' };
/** Source pixels read around a tile to avoid seams. 20 scales to whole pixels at both image sizes. */
const SAMPLE_MARGIN = 20;

type WorldImageName = keyof typeof COLOR_SPACES;

interface DecodedImage {
  data: Buffer;
  info: OutputInfo;
}

// Each image is decoded on first use and stays in memory until the worker exits.
const decodedImages = new Map<WorldImageName, Promise<DecodedImage>>();

function loadWorldImage(name: WorldImageName): Promise<DecodedImage> {
  const image =
    decodedImages.get(name) ??
    sharp(join(MAP_DATA_DIRECTORY, `${name}.jpg`))
      .toColorspace(COLOR_SPACES[name])
      .raw()
      .toBuffer({ resolveWithObject: true });
  decodedImages.set(name, image);
  return image;
}

/** Resamples the part of a Web Mercator image under `tile` to raw pixels. `tile.z` is at most 10. */
export async function sampleWorldImage(name: WorldImageName, tile: TileCoordinates): Promise<Buffer> {
  const { data, info } = await loadWorldImage(name);
  const tileSpan = info.width / 2 ** tile.z;
  const scale = TILE_PIXELS / tileSpan;
  const left = Math.max(0, tile.x * tileSpan - SAMPLE_MARGIN);
  const top = Math.max(0, tile.y * tileSpan - SAMPLE_MARGIN);
  const width = Math.min(info.width, (tile.x + 1) * tileSpan + SAMPLE_MARGIN) - left;
  const height = Math.min(info.height, (tile.y + 1) * tileSpan + SAMPLE_MARGIN) - top;

  return sharp(data, { raw: info })
    .extract({ left, top, width, height })
    .resize(Math.round(width * scale), Math.round(height * scale), { kernel: 'cubic', fit: 'fill' })
    .extract({
      left: Math.round((tile.x * tileSpan - left) * scale),
      top: Math.round((tile.y * tileSpan - top) * scale),
      width: TILE_PIXELS,
      height: TILE_PIXELS,
    })
    .toColorspace(COLOR_SPACES[name])
    .raw()
    .toBuffer();
}
