import pLimit from 'p-limit';
import type { Context } from '../../context.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { HOUR_SECONDS } from '../../utils/duration.js';
import { findMediaState, insertMedia } from './media.repository.js';
import type { Media } from './media.schemas.js';
import { readMediaFile, writeMediaFiles } from './mediaFiles.js';
import { getMediaId, isValidMediaToken, toImage } from './mediaUrls.js';
import { processImage } from './processImage.js';

export const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxCount: 300, windowSeconds: HOUR_SECONDS };
const MAX_WAITING_UPLOAD_COUNT = 30;
const BUSY_RETRY_SECONDS = 10;

// A decoded image can take 400 MB, and each waiting upload holds its file in memory.
const limitConcurrency = pLimit(2);

export async function uploadMedia(
  context: Context,
  userId: string,
  file: Buffer | undefined,
): Promise<Media> {
  if (!file) {
    throw createFieldError('file', 'is required');
  }
  await context.rateLimiter.consumeLimit(UPLOAD_LIMIT, userId);
  if (limitConcurrency.pendingCount >= MAX_WAITING_UPLOAD_COUNT) {
    const message = `${MAX_WAITING_UPLOAD_COUNT} uploads are already waiting`;
    throw new ApiError('unavailable', message, { retryAfterSeconds: BUSY_RETRY_SECONDS });
  }
  const image = await limitConcurrency(processImage, file);
  // The row comes first, so that the cleanup job finds the files of an upload that fails halfway.
  const media = await insertMedia(context.database, userId, image);
  await writeMediaFiles(context.mediaStorage, media.id, image);
  return { id: media.id, ...toImage(context.config, media) };
}

export async function getMediaFile(context: Context, key: string, token = ''): Promise<Buffer> {
  const mediaId = getMediaId(key);
  const media = await findMediaState(context.database, mediaId);
  const isReadable = media && (!media.isHidden || isValidMediaToken(context.config, mediaId, token));
  const file = isReadable && (await readMediaFile(context.mediaStorage, key));
  if (!file) {
    throw new ApiError('not_found', `key ${key} does not exist`);
  }
  return file;
}
