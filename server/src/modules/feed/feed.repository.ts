import sql, { empty } from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { Viewer } from '../auth/viewer.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import { isAuthorUnblocked } from '../visibility/visibility.repository.js';
import type { FeedItem, FeedItemType } from './feed.schemas.js';

export interface FeedItemRow extends Pick<FeedItem, 'id' | 'type' | 'createdAt'> {
  placeId: string;
  photoIds: string[];
  author: AuthorRow;
}

export interface InsertedItem {
  id: string;
  proOnly: boolean;
}

export function findFeedItems(
  database: Database,
  viewer: Viewer,
  type: FeedItemType | undefined,
  range: TimeRange,
): Promise<FeedItemRow[]> {
  return database.queryRows(sql`
    SELECT id, type, place_id, photo_ids, created_at, ${selectAuthorJson(sql`feed_item.user_id`)} AS author
    FROM feed_item
    WHERE ${isAuthorUnblocked(viewer, sql`feed_item.user_id`)}
      ${viewer.hasFullAccess ? empty : sql`AND NOT pro_only`}
      ${type ? sql`AND type = ${type}` : empty}
      ${selectNewestFirst(range)}`);
}

export function insertApprovalItem(
  database: Database,
  item: { id: string; type: 'place' | 'photos'; placeId: string; userId: string; photoIds: string[] },
): Promise<InsertedItem | undefined> {
  return queryFirstRow(
    database,
    sql`
      INSERT INTO feed_item (id, type, place_id, user_id, photo_ids, pro_only)
      SELECT ${item.id}, ${item.type}, id, ${item.userId}, ${item.photoIds}, pro_only FROM place
      WHERE id = ${item.placeId}
      ON CONFLICT DO NOTHING RETURNING id, pro_only`,
  );
}

/** Inserts nothing for a reply, which makes no sense without its thread. */
export function insertCommentItem(database: Database, commentId: string): Promise<InsertedItem | undefined> {
  return queryFirstRow(
    database,
    sql`
      INSERT INTO feed_item (id, type, place_id, user_id, pro_only, created_at)
      SELECT comment.id, kind, place_id, user_id, pro_only, comment.created_at
      FROM comment JOIN place ON place.id = place_id
      WHERE comment.id = ${commentId} AND parent_id IS NULL AND user_id IS NOT NULL AND status = 'approved'
      ON CONFLICT DO NOTHING RETURNING id, pro_only`,
  );
}

export async function deleteItem(database: Database, itemId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM feed_item WHERE id = ${itemId}`);
}

export async function deletePlaceItems(database: Database, placeId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM feed_item WHERE place_id = ${placeId}`);
}

/** Also deletes the item that has no photo left. */
export async function removeItemPhoto(database: Database, placeId: string, photoId: string): Promise<void> {
  const photoItems = sql`place_id = ${placeId} AND type = 'photos'`;
  await database.queryRows(sql`
    UPDATE feed_item SET photo_ids = array_remove(photo_ids, ${photoId})
    WHERE ${photoItems} AND ${photoId} = ANY(photo_ids)`);
  await database.queryRows(sql`DELETE FROM feed_item WHERE ${photoItems} AND photo_ids = '{}'`);
}
