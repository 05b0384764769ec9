import { randomUUID } from 'node:crypto';
import type { Notification } from '../../src/api/generatedApi';
import type { InMemoryApi } from '../api/startInMemoryApi';
import type { Session } from '../presetApp';
import { createPlace, createSession } from './factories';
import { startTestApi } from './startTestApi';

/** An unread reply by Jonas Weidner. */
export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'reply',
    actor: { id: randomUUID(), displayName: 'Jonas Weidner', avatarUrl: null },
    targetId: randomUUID(),
    isTargetGone: false,
    place: createPlace(),
    replyExcerpt: 'The pay office.',
    replyLang: 'en',
    tourTitle: null,
    isRead: false,
    dismissed: false,
    createdAt: '2026-03-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Starts an API whose member has `notifications`, newest first. The API reads and changes that array. */
export async function startNotificationApi(
  notifications: Notification[],
): Promise<{ api: InMemoryApi; session: Session }> {
  const api = await startTestApi();
  const session = createSession();
  api.notifications.set(session.user.id, notifications);
  return { api, session };
}
