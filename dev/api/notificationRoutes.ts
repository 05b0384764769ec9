import { Router, type Request } from 'express';
import type { Notification, NotificationRange } from '../../src/api/generatedApi';
import type { ApiState } from './apiState';
import { RequestError, requireMember } from './requestRules';

export function createNotificationRouter(state: ApiState): Router {
  function getOwnNotifications(request: Request): Notification[] {
    return state.notifications.get(requireMember(state, request).id) ?? [];
  }

  function requireNotification(request: Request): Notification {
    const notification = getOwnNotifications(request).find(({ id }) => id === request.params.id);
    if (!notification) {
      throw new RequestError('not_found', `notificationId ${request.params.id} does not exist`);
    }
    return notification;
  }

  const router = Router()
    .get('/notifications', (request, response) => {
      response.json({
        items: getOwnNotifications(request).filter(item => !item.dismissed),
        nextCursor: null,
      });
    })
    .get('/me/unread-notifications', (request, response) => {
      const items = getOwnNotifications(request)
        .filter(item => !item.dismissed && !item.isRead)
        .map(({ id, actor, createdAt }) => ({ id, actorId: actor?.id ?? null, createdAt }));
      response.json({ items });
    })
    .get('/notifications/:id', (request, response) => {
      response.json(requireNotification(request));
    });

  for (const [action, changes] of Object.entries({ read: { isRead: true }, dismiss: { dismissed: true } })) {
    router.post(`/notifications/:id/${action}`, (request, response) => {
      Object.assign(requireNotification(request), changes);
      response.sendStatus(204);
    });
    router.post(`/notifications/${action}`, (request, response) => {
      const { until }: NotificationRange = request.body;
      getOwnNotifications(request)
        .filter(item => item.createdAt <= until)
        .forEach(item => Object.assign(item, changes));
      response.sendStatus(204);
    });
  }
  return router;
}
