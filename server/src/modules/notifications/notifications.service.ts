import type { Config } from '../../config.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { getCreationKey, loadTimePage, type Page, type PageQuery } from '../../http/pagination.js';
import type { Member, Viewer } from '../auth/viewer.js';
import type { ListedPlace } from '../places/places.schemas.js';
import { toAuthor } from '../users/author.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import {
  findNotificationRow,
  findNotifications,
  findUnreadNotifications,
  updateNotification,
  updateNotificationsUntil,
  type NotificationChange,
  type NotificationRow,
} from './notifications.repository.js';
import type { Notification, UnreadNotification } from './notifications.schemas.js';

// The bell shows "99+" above 99.
export const MAX_UNREAD_COUNT = 100;

function isTargetGone(row: NotificationRow, place: ListedPlace | null): boolean {
  switch (row.type) {
    case 'reply':
      return !place || row.replyExcerpt === null;
    case 'approved':
    case 'rejected':
      return !place;
    case 'tourJoin':
      return row.tourTitle === null;
    case 'badge':
      return false;
  }
}

function toNotification(config: Config, row: NotificationRow, place: ListedPlace | null): Notification {
  const replyExcerpt = place?.locked === false ? row.replyExcerpt : null;
  return {
    ...row,
    ...row.details,
    actor: row.actor && toAuthor(config, row.actor),
    isTargetGone: isTargetGone(row, place),
    place,
    replyExcerpt,
    replyLang: replyExcerpt === null ? null : row.replyLang,
  };
}

/** Visibility applies on each read, so a place that was locked or removed later does not show. */
async function applyVisibility(
  context: Context,
  viewer: Viewer,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const placeIds = rows.flatMap(row => row.placeId ?? []);
  const placesById = await getListedPlacesById(context, viewer, placeIds);
  return rows.map(row => toNotification(context.config, row, placesById.get(row.placeId ?? '') ?? null));
}

function createNotFoundError(notificationId: string): ApiError {
  return new ApiError('not_found', `notificationId ${notificationId} does not exist for this user`);
}

export async function listNotifications(
  context: Context,
  member: Member,
  query: PageQuery,
): Promise<Page<Notification>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findNotifications(context.database, member, range),
    getCreationKey,
  );
  return { items: await applyVisibility(context, member, items), nextCursor };
}

export function listUnreadNotifications(context: Context, member: Member): Promise<UnreadNotification[]> {
  return findUnreadNotifications(context.database, member, MAX_UNREAD_COUNT);
}

export async function findNotification(
  context: Context,
  viewer: Viewer,
  notificationId: string,
): Promise<Notification | undefined> {
  const row = await findNotificationRow(context.database, viewer, notificationId);
  return row && (await applyVisibility(context, viewer, [row]))[0];
}

export async function getNotification(
  context: Context,
  member: Member,
  notificationId: string,
): Promise<Notification> {
  const notification = await findNotification(context, member, notificationId);
  if (!notification) {
    throw createNotFoundError(notificationId);
  }
  return notification;
}

export async function changeNotification(
  { database, realtime }: Context,
  { userId }: Member,
  notificationId: string,
  change: NotificationChange,
): Promise<void> {
  if (!(await updateNotification(database, userId, notificationId, change))) {
    throw createNotFoundError(notificationId);
  }
  realtime.emitEvent(database, `user:${userId}`, { name: 'notification:changed', id: notificationId });
}

/** `until` protects the notifications that arrived after the member last saw the list. */
export async function changeNotificationsUntil(
  { database, realtime }: Context,
  { userId }: Member,
  until: string,
  change: NotificationChange,
): Promise<void> {
  await updateNotificationsUntil(database, userId, until, change);
  realtime.emitEvent(database, `user:${userId}`, { name: 'notification:changed', id: userId });
}
