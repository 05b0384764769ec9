import type { Config } from '../../config.js';
import { toAuthor } from '../users/author.js';
import type { CommentRow } from './comments.repository.js';
import type { Comment } from './comments.schemas.js';

/** A comment that the viewer may not read becomes a placeholder without author and text. */
export function toComment(config: Config, row: CommentRow): Comment {
  return row.isReadable && row.author
    ? { ...row, author: toAuthor(config, row.author) }
    : { ...row, userId: null, author: null, body: '' };
}
