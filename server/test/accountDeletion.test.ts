import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { lockUser } from '../src/modules/users/users.repository.js';
import { postComment } from './support/comments.js';
import { createPhoto, createPlace, createReviewer, createUser, insertRow } from './support/factories.js';
import { listStoredSizes, uploadImage } from './support/images.js';
import { connectSocket, waitForEvent } from './support/sockets.js';
import { addApprovedPhotos, approvePlace, createPendingPlace, postPlace } from './support/submissions.js';
import { createClient, getBody, queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

function deleteAccount(user) {
  return createClient(user).delete('/me').expect(204);
}

async function findTablesContaining(texts: string[]) {
  const tables = await queryRows(sql`
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'`);
  const matches = await Promise.all(
    tables.map(({ tablename }) =>
      queryRows(
        sql`SELECT ${tablename}::text AS name FROM ${raw(tablename)} entry WHERE entry::text ~ ${texts.join('|')}`,
      ),
    ),
  );
  return matches.flat().map(match => match.name);
}

async function countLockWaits() {
  const sessions = await queryRows(sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%FROM place%'`);
  return sessions.length;
}

describe('DELETE /me', () => {
  it("leaves the member's id, address, name and text in no table", async () => {
    const [user, otherUser, place] = [
      await createUser({ displayName: 'Leaving Member' }),
      await createUser(),
      await createPlace(),
    ];
    await postComment(user, place, { body: 'A farewell comment' });
    await postPlace(user, { name: 'Farewell Mill' });
    await addApprovedPhotos(user, place);
    await createClient(user).post('/tours').send({ title: 'A farewell tour', theme: 'Mills' }).expect(200);
    await createClient(otherUser).put(`/me/blocks/${user.id}`);
    await createClient().post('/auth/code').send({ email: user.email });

    await deleteAccount(user);

    expect(await findTablesContaining([user.id, user.email, user.displayName, '[Ff]arewell'])).toEqual([]);
  });

  it('ends the session', async () => {
    const user = await createUser();

    await deleteAccount(user);

    expect((await createClient(user).get('/me')).status).toBe(401);
  });

  it('keeps only the approved places, without an author', async () => {
    const user = await createUser();
    for (const status of ['approved', 'pending', 'rejected', 'withdrawn', 'removed']) {
      await createPlace({ submittedBy: user.id, status });
    }

    await deleteAccount(user);

    expect(await queryRows(sql`SELECT status, submitted_by FROM place`)).toEqual([
      { status: 'approved', submittedBy: null },
    ]);
  });

  it("recounts a place's ratings, photos and comments", async () => {
    const [user, otherUser, place] = [await createUser(), await createUser(), await createPlace()];
    for (const [member, stars, takenYear] of [
      [user, 1, 2001],
      [otherUser, 5, 2020],
    ]) {
      await insertRow('rating', { userId: member.id, placeId: place.id, stars });
      await createPhoto(place.id, { userId: member.id, takenYear });
      await postComment(member, place);
    }

    await deleteAccount(user);

    expect(await getBody(undefined, `/places/${place.id}`)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      photoCount: 1,
      firstPhotoYear: 2020,
      commentCount: 1,
    });
  });

  it("takes the member off the leaderboard, and keeps the XP of others' replies", async () => {
    const [user, replier, place] = [await createUser(), await createUser(), await createPlace()];
    await postComment(replier, place, { parentId: (await postComment(user, place)).id });

    await deleteAccount(user);

    const { items } = await getBody(replier, '/leaderboard?period=allTime');
    expect(items).toMatchObject([{ user: { id: replier.id }, xp: 2 }]);
  });

  it("leaves no translation of others' comments on the member's removed place", async () => {
    const { owner, place } = await createPendingPlace();
    await approvePlace(await createReviewer(), place);
    const comment = await postComment(await createUser(), place);
    await insertRow('translation', {
      sourceId: comment.id,
      field: 'body',
      contentHash: 'hash',
      targetLang: 'de',
      leaseExpiresAt: new Date(),
    });
    await createClient(await createReviewer())
      .post(`/review/places/${place.id}/remove`)
      .send({})
      .expect(204);

    await deleteAccount(owner);

    expect(await findTablesContaining([comment.id])).not.toContain('translation');
  });

  it("succeeds while another transaction locks the member's place and then the member", async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await postComment(user, place);
    let deletion;

    await testServer.context.database.runTransaction(async transaction => {
      await transaction.queryRows(sql`SELECT FROM place WHERE id = ${place.id} FOR NO KEY UPDATE`);
      if (!deletion) {
        deletion = Promise.resolve(createClient(user).delete('/me'));
        await expect.poll(countLockWaits).toBe(1);
      }
      await lockUser(transaction, user.id);
    });

    expect((await deletion).status).toBe(204);
  });

  it('deletes the files of the avatar and of an unused upload', async () => {
    const user = await createUser();
    const uploads = [(await uploadImage(user)).body, (await uploadImage(user)).body];
    await createClient(user).patch('/me').send({ avatarMediaId: uploads[0].id }).expect(200);

    await deleteAccount(user);

    await expect.poll(() => Promise.all(uploads.map(listStoredSizes))).toEqual([[], []]);
  });

  it('closes the reports about the member', async () => {
    const user = await createUser();
    await insertRow('report_case', { targetType: 'member', targetId: user.id, userId: user.id });

    await deleteAccount(user);

    expect(await queryRows(sql`SELECT status FROM report_case`)).toEqual([{ status: 'closed' }]);
  });

  it("disconnects the member's sockets", async () => {
    const user = await createUser();
    const disconnection = waitForEvent(await connectSocket(user.token), 'disconnect');

    await deleteAccount(user);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('accepts an Idempotency-Key', async () => {
    const response = await createClient(await createUser())
      .delete('/me')
      .set('Idempotency-Key', randomUUID());

    expect(response.status).toBe(204);
  });
});
