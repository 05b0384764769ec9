import type { MediaStorage } from '../../adapters/mediaStorage.js';
import { ApiError } from '../../http/apiError.js';
import { getMediaKey, type MediaSize } from './mediaUrls.js';
import type { ProcessedImage } from './processImage.js';

const MEDIA_SIZES: MediaSize[] = ['display', 'thumbnail'];

function throwUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'The media storage is unavailable', { cause });
}

export async function writeMediaFiles(
  storage: MediaStorage,
  mediaId: string,
  image: ProcessedImage,
): Promise<void> {
  await Promise.all(
    MEDIA_SIZES.map(size => storage.writeFile(getMediaKey(mediaId, size), image[size])),
  ).catch(throwUnavailable);
}

export function readMediaFile(storage: MediaStorage, key: string): Promise<Buffer | null> {
  return storage.readFile(key).catch(throwUnavailable);
}

export async function deleteMediaFiles(storage: MediaStorage, mediaId: string): Promise<void> {
  await Promise.all(MEDIA_SIZES.map(size => storage.deleteFile(getMediaKey(mediaId, size))));
}
