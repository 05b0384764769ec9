import { encode } from 'blurhash';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { decodeHeic } from './decodeHeic.js';

export interface ProcessedImage {
  display: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  blurhash: string;
}

interface Bitmap {
  data: Buffer;
  info: OutputInfo;
}

const MAX_PIXEL_COUNT = 100_000_000;
const DISPLAY_SIZE = 2048;
const THUMBNAIL_SIZE = 640;
const BLURHASH_SIZE = 16;

// No upload is processed twice, so the cache of libvips would only keep decoded images in memory.
sharp.cache(false);

/** Re-encodes a JPEG, PNG or HEIC file as upright sRGB JPEGs that hold no metadata. */
export async function processImage(file: Buffer): Promise<ProcessedImage> {
  const bitmap = await decodeToDisplaySize(file).catch((error: Error) => {
    throw error instanceof ApiError
      ? error
      : createFieldError('file', `is not a readable JPEG, PNG or HEIC image (${error.message})`);
  });
  const [display, thumbnail, blurhash] = await Promise.all([
    openBitmap(bitmap).jpeg({ quality: 84 }).toBuffer(),
    fitWithin(openBitmap(bitmap), THUMBNAIL_SIZE).jpeg({ quality: 76 }).toBuffer(),
    computeBlurhash(bitmap),
  ]);
  return { display, thumbnail, width: bitmap.info.width, height: bitmap.info.height, blurhash };
}

async function decodeToDisplaySize(file: Buffer): Promise<Bitmap> {
  const image = await openImage(file);
  return fitWithin(image, DISPLAY_SIZE)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function openImage(file: Buffer): Promise<Sharp> {
  const { format, compression, width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PIXEL_COUNT) {
    throw createFieldError('file', `is ${width}x${height}, which exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
  if (format === 'jpeg' || format === 'png') {
    return sharp(file, { autoOrient: true, failOn: 'truncated' });
  }
  if (format === 'heif' && compression === 'hevc') {
    // The decoder applies the container's rotation, which the EXIF orientation only repeats.
    const { data, ...size } = await decodeHeic(file);
    return sharp(data, { raw: { ...size, channels: 4 } });
  }
  throw createFieldError('file', `format is ${format}, expected JPEG, PNG or HEIC`);
}

async function computeBlurhash(bitmap: Bitmap): Promise<string> {
  const pixels = await openBitmap(bitmap)
    .resize(BLURHASH_SIZE, BLURHASH_SIZE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encode(new Uint8ClampedArray(pixels), BLURHASH_SIZE, BLURHASH_SIZE, 4, 3);
}

function openBitmap({ data, info: { width, height, channels } }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

function fitWithin(image: Sharp, size: number): Sharp {
  return image.resize(size, size, { fit: 'inside', withoutEnlargement: true });
}
