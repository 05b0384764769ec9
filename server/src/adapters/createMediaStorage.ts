import type { Config } from '../config.js';
import { createDirectoryStorage } from './directoryStorage.js';
import type { MediaStorage } from './mediaStorage.js';
import { createS3Storage } from './s3Storage.js';

export function createMediaStorage(config: Config): MediaStorage {
  const { S3_BUCKET_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = config;
  if (!S3_BUCKET_URL && !S3_ACCESS_KEY_ID && !S3_SECRET_ACCESS_KEY) {
    return createDirectoryStorage(config.MEDIA_DIRECTORY);
  }
  if (!S3_BUCKET_URL || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
    throw new Error(
      'Invalid environment. Set all or none of S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    );
  }
  return createS3Storage({
    bucketUrl: S3_BUCKET_URL.replace(/\/+$/, ''),
    region: config.S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    timeoutMs: config.S3_TIMEOUT_MS,
  });
}
