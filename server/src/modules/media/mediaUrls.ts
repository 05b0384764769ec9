import type { Config } from '../../config.js';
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

export function toImage(config: Config, { id, width, height, blurhash }: MediaRow): Image {
  const url = getMediaUrl(config, id, 'display');
  return { url, thumbnailUrl: getMediaUrl(config, id, 'thumbnail'), width, height, blurhash };
}
