import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createUser } from './support/factories.js';
import { createNotification, listNotifications, listUnreadIds } from './support/notifications.js';
import { createClient, getBody, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function insertManyNotifications(user, count: number) {
  return queryRows(sql`
    INSERT INTO notification (user_id, type, target_id, created_at)
    SELECT ${user.id}, 'badge', gen_random_uuid(), now() FROM generate_series(1, ${count})`);
}

describe('list', () => {
  it('pages through notifications of equal time without a gap or a duplicate', async () => {
    const user = await createUser();
    await insertManyNotifications(user, 5);

    const firstPage = await getBody(user, '/notifications?limit=3');
    const secondPage = await getBody(user, `/notifications?limit=3&cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...secondPage.items].map(item => item.id);
    expect(new Set(ids).size).toBe(5);
    expect(secondPage).toMatchObject({ items: { length: 2 }, nextCursor: null });
  });

  it('stops counting unread notifications at 100', async () => {
    const user = await createUser();
    await insertManyNotifications(user, 101);

    expect(await listUnreadIds(user)).toHaveLength(100);
  });
});

describe('one notification', () => {
  it('leaves the list and the count when it is dismissed', async () => {
    const user = await createUser();
    const { id } = await createNotification(user);

    await createClient(user).post(`/notifications/${id}/dismiss`).expect(204);

    expect(await listNotifications(user)).toEqual([]);
    expect(await listUnreadIds(user)).toEqual([]);
    expect(await getBody(user, `/notifications/${id}`)).toMatchObject({ dismissed: true });
  });

  it('accepts a second dismissal, as from another device', async () => {
    const user = await createUser();
    const { id } = await createNotification(user, { dismissed: true });

    const response = await createClient(user).post(`/notifications/${id}/dismiss`);

    expect(response.status).toBe(204);
  });

  it('leaves only the count when it is read', async () => {
    const user = await createUser();
    const { id } = await createNotification(user);

    await createClient(user).post(`/notifications/${id}/read`).expect(204);

    expect(await listNotifications(user)).toMatchObject([{ id, isRead: true }]);
    expect(await listUnreadIds(user)).toEqual([]);
  });
});

describe.each(['read', 'dismiss'])('%s all', change => {
  it('leaves the notifications that arrived after the newest one shown', async () => {
    const user = await createUser();
    await createNotification(user, { createdAt: '2026-03-01T09:00:00Z' });
    const newestShown = await createNotification(user, { createdAt: '2026-03-01T10:00:00Z' });
    const unseen = await createNotification(user, { createdAt: '2026-03-01T10:00:00.001Z' });

    await createClient(user).post(`/notifications/${change}`).send({ until: newestShown.createdAt });

    expect(await listUnreadIds(user)).toEqual([unseen.id]);
  });

  it('leaves the notifications of other members', async () => {
    const otherUser = await createUser();
    const { id, createdAt } = await createNotification(otherUser);

    await createClient(await createUser())
      .post(`/notifications/${change}`)
      .send({ until: createdAt })
      .expect(204);

    expect(await listUnreadIds(otherUser)).toEqual([id]);
  });
});
