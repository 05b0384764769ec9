import { randomUUID } from 'node:crypto';
import sql, { join, raw } from 'sql-template-tag';
import { createSession } from '../../src/modules/auth/auth.service.js';
import { createInviteCode } from '../../src/utils/tokens.js';
import { queryRows, testServer } from './testServer.js';

/** Inserts one row from camelCase keys and returns it. */
export async function insertRow(table: string, columns: object) {
  const names = Object.keys(columns).map(key =>
    raw(key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)),
  );
  const [row] = await queryRows(
    sql`INSERT INTO ${raw(table)} (${join(names)}) VALUES (${join(Object.values(columns))}) RETURNING *`,
  );
  return row;
}

export async function createUser(columns = {}) {
  const user = await insertRow('app_user', {
    email: `${randomUUID()}@vestige.test`,
    displayName: 'Test Member',
    inviteCode: createInviteCode(8),
    termsAcceptedAt: new Date(),
    ...columns,
  });
  return { ...user, token: await createSession(testServer.context.database, user.id) };
}

export function createReviewer(columns = {}) {
  return createUser({ displayName: 'Test Reviewer', role: 'reviewer', ...columns });
}

export function createSubscription(userId: string, expiresAt: string | Date) {
  return insertRow('subscription', { userId, store: 'manual', storeSubscriptionId: randomUUID(), expiresAt });
}

export async function createProUser(columns = {}) {
  const user = await createUser(columns);
  await createSubscription(user.id, '2999-01-01T00:00:00Z');
  return user;
}

export function createPlace(columns = {}) {
  return insertRow('place', {
    name: 'Brackwater Colliery',
    categoryId: 'industrial',
    condition: 'decaying',
    description: 'A coal mine that closed after the flood of 1964.',
    lat: 52.2614,
    lng: 12.9231,
    status: 'approved',
    ...columns,
  });
}

/** A media row without files. */
export function createMedia(userId: string, columns = {}) {
  return insertRow('media', {
    userId,
    width: 1600,
    height: 1200,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    ...columns,
  });
}

export async function createPhoto(placeId: string, { userId, status = 'approved', ...columns } = {}) {
  const authorId = userId ?? (await createUser()).id;
  const media = await createMedia(authorId);
  const approvedAt = status === 'approved' ? new Date() : null;
  return insertRow('photo', {
    placeId,
    userId: authorId,
    mediaId: media.id,
    takenYear: 2020,
    status,
    approvedAt,
    ...columns,
  });
}

export function createChallenge(places: { id: string }[], columns = {}) {
  return insertRow('challenge', {
    title: { en: 'Winter light' },
    targetPlaceIds: places.map(place => place.id),
    xpReward: 150,
    endsAt: '2999-01-01',
    ...columns,
  });
}
