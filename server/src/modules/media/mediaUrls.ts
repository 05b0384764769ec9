import type { Config } from '../../config.js';
import { createExpiringToken, isValidExpiringToken } from '../../utils/expiringToken.js';
import type { Image } from './image.schemas.js';

export type MediaSize = 'display' | 'thumbnail';

export interface MediaRow {
  id: string;
  width: number;
  height: number;
  blurhash: string;
}

/** The `MediaStorage` key, which is also the last segment of the URL. */
export function getMediaKey(mediaId: string, size: MediaSize): string {
  return `${mediaId}-${size}.jpg`;
}

export function getMediaUrl(config: Config, mediaId: string, size: MediaSize): string {
  return `${config.PUBLIC_URL}/media/${getMediaKey(mediaId, size)}`;
}

export function getMediaId(key: string): string {
  return key.slice(0, key.lastIndexOf('-'));
}

export function isValidMediaToken(config: Config, mediaId: string, token: string): boolean {
  return isValidExpiringToken(config.TOKEN_SECRET, mediaId, token);
}

/** The plain URLs of a hidden image do not work, so those who may still see it get URLs with a token. */
export function toImage(config: Config, { id, width, height, blurhash }: MediaRow, isHidden = false): Image {
  const query = isHidden ? `?token=${createExpiringToken(config.TOKEN_SECRET, id).token}` : '';
  return {
    url: getMediaUrl(config, id, 'display') + query,
    thumbnailUrl: getMediaUrl(config, id, 'thumbnail') + query,
    width,
    height,
    blurhash,
  };
}
