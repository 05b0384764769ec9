import type { Context } from '../../context.js';
import type { Member } from '../auth/viewer.js';
import { findNotification } from '../notifications/notifications.service.js';
import { requireUser } from '../users/users.service.js';
import { deleteDevice, findDeviceTokens, upsertDevice } from './push.repository.js';
import type { PushRegistration } from './push.schemas.js';
import { getPushText } from './pushText.js';

export interface PushDelivery {
  userId: string;
  notificationId: string;
  apnsToken: string;
}

export async function registerPushDevice(
  { database, pushSender }: Context,
  member: Member,
  apnsToken: string,
): Promise<PushRegistration> {
  await upsertDevice(database, member.sessionId, apnsToken);
  return { hasRemotePush: pushSender !== null };
}

/** A retry can run minutes later, so the device and the notification are checked on each attempt. */
export async function deliverPush(
  context: Context,
  { userId, notificationId, apnsToken }: PushDelivery,
): Promise<void> {
  const { database, pushSender } = context;
  if (!pushSender || !(await findDeviceTokens(database, userId)).includes(apnsToken)) {
    return;
  }
  const { language, role, hasFullAccess } = await requireUser(database, userId);
  const viewer = { userId, isReviewer: role === 'reviewer', hasFullAccess };
  const notification = await findNotification(context, viewer, notificationId);
  if (!notification || notification.isRead || notification.dismissed || notification.isTargetGone) {
    return;
  }
  const result = await pushSender.sendPush(apnsToken, {
    notificationId,
    ...getPushText(language, notification),
  });
  if (result === 'invalidToken') {
    await deleteDevice(database, apnsToken);
  }
}
