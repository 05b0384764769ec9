import type { Config } from '../../config.js';
import { getMediaUrl } from '../media/mediaUrls.js';
import type { Author } from './users.schemas.js';

export interface AuthorRow {
  id: string;
  displayName: string;
  avatarMediaId: string | null;
}

export function toAuthor(config: Config, { id, displayName, avatarMediaId }: AuthorRow): Author {
  return { id, displayName, avatarUrl: avatarMediaId && getMediaUrl(config, avatarMediaId, 'thumbnail') };
}
