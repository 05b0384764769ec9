import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { Viewer } from '../auth/viewer.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import { isAuthorUnblocked } from '../visibility/visibility.repository.js';
import type { Comment } from './comments.schemas.js';

export interface CommentRow extends Omit<Comment, 'author'> {
  author: AuthorRow | null;
  isReadable: boolean;
}

export interface ThreadRow extends CommentRow {
  replyCount: number;
  latestReplyIds: string[];
}

type NewComment = Pick<Comment, 'placeId' | 'parentId' | 'kind' | 'body' | 'lang'> & { userId: string };

const LATEST_REPLY_COUNT = 2;

/** Whether `viewer` may read the comment row in scope as `alias`. The place's visibility is a separate check. */
export function isCommentReadable(viewer: Viewer, alias = 'comment'): Sql {
  const row = raw(alias);
  return sql`(NOT ${row}.hidden AND ${row}.deleted_at IS NULL AND ${isAuthorUnblocked(viewer, sql`${row}.user_id`)})`;
}

function selectColumns(viewer: Viewer): Sql {
  return sql`id, place_id, parent_id, user_id, kind, body, lang, hidden, created_at,
    deleted_at IS NOT NULL AS is_deleted, ${isCommentReadable(viewer)} AS is_readable,
    ${selectAuthorJson(sql`comment.user_id`)} AS author`;
}

/** A parent that `viewer` may not read is selected only as the placeholder above readable replies. */
function selectThreads(viewer: Viewer, placeId: string): Sql {
  const replies = sql`FROM comment reply WHERE reply.parent_id = comment.id AND ${isCommentReadable(viewer, 'reply')}`;
  return sql`
    SELECT ${selectColumns(viewer)}, (SELECT count(*) ${replies}) AS reply_count,
      ARRAY(SELECT id ${replies} ORDER BY created_at DESC, id DESC LIMIT ${LATEST_REPLY_COUNT}) AS latest_reply_ids
    FROM comment
    WHERE place_id = ${placeId} AND parent_id IS NULL
      AND (${isCommentReadable(viewer)} OR EXISTS (SELECT ${replies} OFFSET 0))`;
}

function selectThreadId(commentId: string | undefined): Sql {
  return sql`(SELECT coalesce(parent_id, id) FROM comment WHERE id = ${commentId})`;
}

export function findThreadOfComment(
  database: Database,
  viewer: Viewer,
  placeId: string,
  commentId: string,
): Promise<ThreadRow[]> {
  return database.queryRows(sql`${selectThreads(viewer, placeId)} AND id = ${selectThreadId(commentId)}`);
}

/** Newest first, without the thread of `excludedCommentId`. */
export function findThreads(
  database: Database,
  viewer: Viewer,
  placeId: string,
  range: TimeRange,
  excludedCommentId?: string,
): Promise<ThreadRow[]> {
  return database.queryRows(sql`
    ${selectThreads(viewer, placeId)} AND id IS DISTINCT FROM ${selectThreadId(excludedCommentId)}
    ${selectNewestFirst(range)}`);
}

/** Newest first. */
export function findReplies(
  database: Database,
  viewer: Viewer,
  parentId: string,
  range: TimeRange,
): Promise<CommentRow[]> {
  return database.queryRows(sql`
    SELECT ${selectColumns(viewer)} FROM comment
    WHERE parent_id = ${parentId} AND ${isCommentReadable(viewer)} ${selectNewestFirst(range)}`);
}

/** Oldest first, readable or not. */
export function findComments(
  database: Database,
  viewer: Viewer,
  commentIds: string[],
): Promise<CommentRow[]> {
  return database.queryRows(
    sql`SELECT ${selectColumns(viewer)} FROM comment WHERE id = ANY(${commentIds}) ORDER BY created_at, id`,
  );
}

export function insertComment(database: Database, viewer: Viewer, comment: NewComment): Promise<CommentRow> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO comment (place_id, parent_id, user_id, kind, body, lang)
      VALUES (${comment.placeId}, ${comment.parentId}, ${comment.userId}, ${comment.kind}, ${comment.body}, ${comment.lang})
      RETURNING ${selectColumns(viewer)}`,
  );
}

/** Erases the text and author of one comment of `userId`, or of all. The rows stay, because replies refer to them. */
export function eraseComments(
  database: Database,
  userId: string,
  commentId?: string,
): Promise<{ id: string; placeId: string }[]> {
  return database.queryRows(sql`
    UPDATE comment SET body = '', user_id = NULL, deleted_at = now()
    WHERE user_id = ${userId} ${commentId ? sql`AND id = ${commentId}` : empty}
    RETURNING id, place_id`);
}
