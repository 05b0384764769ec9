import type { Context } from '../../context.js';
import type { Member } from '../auth/viewer.js';
import type { NotificationSettings, NotificationType } from './notifications.schemas.js';
import {
  deleteDisabledType,
  findDisabledTypes,
  insertDisabledType,
} from './notificationSettings.repository.js';

export async function getNotificationSettings(
  { database }: Context,
  { userId }: Member,
): Promise<NotificationSettings> {
  const rows = await findDisabledTypes(database, userId);
  return { disabledTypes: rows.map(row => row.type) };
}

export function setNotificationType(
  { database }: Context,
  { userId }: Member,
  type: NotificationType,
  isEnabled: boolean,
): Promise<void> {
  return isEnabled ? deleteDisabledType(database, userId, type) : insertDisabledType(database, userId, type);
}
