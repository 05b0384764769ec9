import sql, { empty, type Sql } from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { Viewer } from '../auth/viewer.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import { isAuthorUnblocked } from '../visibility/visibility.repository.js';
import type {
  Notification,
  NotificationDetails,
  NotificationType,
  UnreadNotification,
} from './notifications.schemas.js';

const EXCERPT_LENGTH = 200;

export interface NewNotification {
  userId: string;
  actorId: string | null;
  type: NotificationType;
  targetId: string;
  placeId?: string;
  details?: NotificationDetails;
}

export interface NotificationRow extends Pick<
  Notification,
  | 'id'
  | 'type'
  | 'targetId'
  | 'replyExcerpt'
  | 'replyLang'
  | 'tourTitle'
  | 'isRead'
  | 'dismissed'
  | 'createdAt'
> {
  actor: AuthorRow | null;
  placeId: string | null;
  details: NotificationDetails;
}

export type NotificationChange = 'read' | 'dismiss';

const ASSIGNMENTS = { read: sql`is_read = true`, dismiss: sql`dismissed = true` };

/** Returns `undefined` if the recipient has disabled the type, or already has this notification. */
export function insertNotification(
  database: Database,
  { userId, actorId, type, targetId, placeId, details = {} }: NewNotification,
): Promise<{ id: string } | undefined> {
  return queryFirstRow(
    database,
    sql`
      INSERT INTO notification (user_id, actor_id, type, target_id, place_id, details)
      SELECT ${userId}, ${actorId}, ${type}, ${targetId}, ${placeId ?? null}, ${JSON.stringify(details)}
      WHERE NOT EXISTS (SELECT FROM disabled_notification_type WHERE user_id = ${userId} AND type = ${type})
      ON CONFLICT DO NOTHING
      RETURNING id`,
  );
}

export async function findCommentAuthorId(database: Database, commentId: string): Promise<string | null> {
  const comment = await queryFirstRow<{ userId: string | null }>(
    database,
    sql`SELECT user_id FROM comment WHERE id = ${commentId} AND deleted_at IS NULL`,
  );
  return comment?.userId ?? null;
}

function isVisibleTo(viewer: Viewer): Sql {
  return sql`notification.user_id = ${viewer.userId} AND ${isAuthorUnblocked(viewer, sql`actor_id`)}`;
}

function selectNotifications(viewer: Viewer): Sql {
  return sql`
    SELECT id, type, target_id, details, is_read, dismissed, created_at,
      coalesce(place_id, (SELECT place_id FROM tour_place WHERE tour_id = target_id ORDER BY position LIMIT 1))
        AS place_id,
      ${selectAuthorJson(sql`actor_id`)} AS actor,
      (SELECT left(body, ${EXCERPT_LENGTH}) FROM comment
        WHERE comment.id = notification.target_id AND NOT hidden AND deleted_at IS NULL) AS reply_excerpt,
      (SELECT lang FROM comment WHERE comment.id = notification.target_id) AS reply_lang,
      (SELECT title FROM tour WHERE tour.id = notification.target_id) AS tour_title
    FROM notification
    WHERE ${isVisibleTo(viewer)}`;
}

export function findNotifications(
  database: Database,
  viewer: Viewer,
  range: TimeRange,
): Promise<NotificationRow[]> {
  return database.queryRows(sql`
    ${selectNotifications(viewer)} AND NOT dismissed
      ${selectNewestFirst(range)}`);
}

export function findNotificationRow(
  database: Database,
  viewer: Viewer,
  notificationId: string,
): Promise<NotificationRow | undefined> {
  return queryFirstRow(database, sql`${selectNotifications(viewer)} AND id = ${notificationId}`);
}

export function findUnreadNotifications(
  database: Database,
  viewer: Viewer,
  rowCount: number,
): Promise<UnreadNotification[]> {
  return database.queryRows(sql`
    SELECT id, actor_id, created_at FROM notification
    WHERE ${isVisibleTo(viewer)} AND NOT is_read AND NOT dismissed
    ORDER BY created_at DESC, id DESC
    LIMIT ${rowCount}`);
}

/** Returns whether `userId` has the notification. */
export async function updateNotification(
  database: Database,
  userId: string,
  notificationId: string,
  change: NotificationChange,
): Promise<boolean> {
  const rows = await database.queryRows(sql`
    UPDATE notification SET ${ASSIGNMENTS[change]} WHERE id = ${notificationId} AND user_id = ${userId} RETURNING id`);
  return rows.length > 0;
}

export async function updateNotificationsUntil(
  database: Database,
  userId: string,
  until: string,
  change: NotificationChange,
): Promise<void> {
  await database.queryRows(sql`
    UPDATE notification SET ${ASSIGNMENTS[change]}
    WHERE user_id = ${userId} AND created_at <= ${until} AND NOT dismissed
      ${change === 'read' ? sql`AND NOT is_read` : empty}`);
}
