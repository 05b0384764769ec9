import type { Config } from '../../config.js';
import { toImage } from '../media/mediaUrls.js';
import { toAuthor } from '../users/author.js';
import type { PhotoRow } from './photos.repository.js';
import type { Photo } from './places.schemas.js';

export function toPhoto(config: Config, row: PhotoRow): Photo {
  return {
    ...row,
    ...toImage(config, row.media, row.isHidden),
    mediaId: row.media.id,
    author: toAuthor(config, row.author),
  };
}
