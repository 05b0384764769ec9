import { randomUUID } from 'node:crypto';
import { publishTestEvent } from './events.js';
import { createPlace, createUser, insertRow } from './factories.js';
import { getBody } from './testServer.js';

/** A new member replies to a comment of `recipient`. */
export async function createReply(recipient, { author = undefined, place = undefined } = {}) {
  author ??= await createUser({ displayName: 'Jonas Weidner' });
  place ??= await createPlace();
  const placeId = place.id;
  const parent = await insertRow('comment', { placeId, userId: recipient.id, body: 'What was this room?' });
  const fields = { placeId, userId: author.id, parentId: parent.id };
  const comment = await insertRow('comment', { ...fields, body: 'The pay office.' });
  await publishTestEvent({ type: 'commentCreated', commentId: comment.id, ...fields });
  return { author, place, comment };
}

/** Inserts a notification without publishing an event. */
export function createNotification(user, columns = {}) {
  return insertRow('notification', {
    userId: user.id,
    type: 'badge',
    targetId: randomUUID(),
    details: { badgeId: 'firstFind' },
    ...columns,
  });
}

export async function listNotifications(user, type?: string) {
  const { items } = await getBody(user, '/notifications');
  return items.filter(item => !type || item.type === type);
}

export async function listUnreadIds(user) {
  const { items } = await getBody(user, '/me/unread-notifications');
  return items.map(item => item.id);
}
