import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  notificationRangeSchema,
  notificationSchema,
  notificationSettingsSchema,
  notificationTypeSchema,
  notificationTypeSettingSchema,
  unreadNotificationSchema,
} from './notifications.schemas.js';
import {
  changeNotification,
  changeNotificationsUntil,
  getNotification,
  listNotifications,
  listUnreadNotifications,
  MAX_UNREAD_COUNT,
} from './notifications.service.js';
import { getNotificationSettings, setNotificationType } from './notificationSettings.service.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'Lists the notifications that are not dismissed, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ context, viewer, query }) => listNotifications(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/unread-notifications',
    operationId: 'listUnreadNotifications',
    summary: `Identifies the newest ${MAX_UNREAD_COUNT} unread notifications, for the count on the bell`,
    access: 'member',
    response: z.object({ items: z.array(unreadNotificationSchema) }),
    handler: async ({ context, viewer }) => ({ items: await listUnreadNotifications(context, viewer) }),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/:id',
    operationId: 'getNotification',
    summary: 'Returns one notification, also after its dismissal',
    access: 'member',
    params: idParamsSchema,
    response: notificationSchema,
    handler: ({ context, viewer, params }) => getNotification(context, viewer, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'readNotification',
    summary: 'Marks a notification as read',
    access: 'member',
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => changeNotification(context, viewer, params.id, 'read'),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/dismiss',
    operationId: 'dismissNotification',
    summary: 'Removes a notification from the list',
    access: 'member',
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => changeNotification(context, viewer, params.id, 'dismiss'),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'readAllNotifications',
    summary: 'Marks every notification up to a time as read',
    access: 'member',
    body: notificationRangeSchema,
    handler: ({ context, viewer, body }) => changeNotificationsUntil(context, viewer, body.until, 'read'),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/dismiss',
    operationId: 'dismissAllNotifications',
    summary: 'Removes every notification up to a time from the list',
    access: 'member',
    body: notificationRangeSchema,
    handler: ({ context, viewer, body }) => changeNotificationsUntil(context, viewer, body.until, 'dismiss'),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Returns the notification types that are switched off',
    access: 'member',
    response: notificationSettingsSchema,
    handler: ({ context, viewer }) => getNotificationSettings(context, viewer),
  }),
  defineRoute({
    method: 'put',
    path: '/me/notification-settings/:type',
    operationId: 'setNotificationType',
    summary: 'Switches future notifications of one type on or off',
    access: 'member',
    params: z.object({ type: notificationTypeSchema }),
    body: notificationTypeSettingSchema,
    handler: ({ context, viewer, params, body }) =>
      setNotificationType(context, viewer, params.type, body.isEnabled),
  }),
];
