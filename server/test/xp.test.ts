import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { publishTestEvent } from './support/events.js';
import { createPlace, createReviewer, createUser, insertRow } from './support/factories.js';
import {
  addApprovedPhotos,
  approvePlace,
  createPendingPlace,
  rejectPlace,
  upholdNewReport,
} from './support/submissions.js';
import { getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

const DAY_MS = 86_400_000;
const MIDNIGHT_MARGIN_MS = 60_000;

// The comment limit and the weekly leaderboard start anew at midnight UTC, so no test may run across it.
beforeEach(() =>
  vi.waitUntil(() => DAY_MS - (Date.now() % DAY_MS) > MIDNIGHT_MARGIN_MS, {
    timeout: 1.5 * MIDNIGHT_MARGIN_MS,
  }),
);

async function getXp(user) {
  return (await getBody(user, '/me')).xp;
}

function insertXp(user, amount, createdAt = new Date(), sourceType = 'challenge') {
  return insertRow('xp_entry', { userId: user.id, sourceType, sourceId: randomUUID(), amount, createdAt });
}

function getWeekStart(offsetMs = 0) {
  const today = new Date(new Date().toISOString().slice(0, 10));
  return new Date(today.getTime() - ((today.getUTCDay() + 6) % 7) * DAY_MS + offsetMs);
}

async function publishComment(user, place) {
  const comment = await insertRow('comment', { placeId: place.id, userId: user.id, body: 'A fine chimney.' });
  await publishTestEvent({
    type: 'commentCreated',
    placeId: place.id,
    commentId: comment.id,
    userId: user.id,
    parentId: null,
  });
  return comment;
}

describe('XP', () => {
  it('awards 50 for an approved place and 10 for each of its photos', async () => {
    const { owner, place } = await createPendingPlace({ photoCount: 2 });

    await approvePlace(await createReviewer(), place);

    expect(await getXp(owner)).toBe(70);
  });

  it('awards nothing for a rejected place', async () => {
    const { owner, place } = await createPendingPlace();

    await rejectPlace(await createReviewer(), place);

    expect(await getXp(owner)).toBe(0);
  });

  it('awards once when two reviewers approve at once', async () => {
    const { owner, place } = await createPendingPlace();
    const reviewers = [await createReviewer(), await createReviewer()];

    await Promise.all(reviewers.map(reviewer => approvePlace(reviewer, place)));

    expect(await getXp(owner)).toBe(60);
  });

  it('awards 10 for each added photo', async () => {
    const user = await createUser();

    await addApprovedPhotos(user, await createPlace(), 3);

    expect(await getXp(user)).toBe(30);
  });

  it('awards 2 for a comment', async () => {
    const user = await createUser();

    await publishComment(user, await createPlace());

    expect(await getXp(user)).toBe(2);
  });

  it('awards at most 20 a day for concurrent comments', async () => {
    const [user, place] = [await createUser(), await createPlace()];

    await Promise.all(Array.from({ length: 14 }, () => publishComment(user, place)));

    expect(await getXp(user)).toBe(20);
  });

  it('starts the comment limit anew at midnight UTC', async () => {
    const user = await createUser();
    await insertXp(user, 20, new Date(Date.parse(new Date().toISOString().slice(0, 10)) - 1), 'comment');

    await publishComment(user, await createPlace());

    expect(await getXp(user)).toBe(22);
  });

  it('reverses the XP of a removed place and its photos', async () => {
    const { owner, place } = await createPendingPlace();
    await approvePlace(await createReviewer(), place);

    await upholdNewReport('place', place);

    expect(await getXp(owner)).toBe(0);
  });

  it('reverses the XP of the comments on a removed place only', async () => {
    const [user, removedPlace] = [await createUser(), await createPlace()];
    await publishComment(user, removedPlace);
    await publishComment(user, await createPlace());

    await upholdNewReport('place', removedPlace);

    expect(await getXp(user)).toBe(2);
  });

  it('reverses the XP of a removed photo', async () => {
    const user = await createUser();
    const [photo] = await addApprovedPhotos(user, await createPlace(), 2);

    await upholdNewReport('photo', photo);

    expect(await getXp(user)).toBe(10);
  });

  it('reverses the XP of a hidden comment', async () => {
    const user = await createUser();

    await upholdNewReport('comment', await publishComment(user, await createPlace()));

    expect(await getXp(user)).toBe(0);
  });
});

describe('GET /leaderboard', () => {
  it.each([
    ['weekly', [30, 20]],
    ['allTime', [120, 30]],
  ])('ranks %s by the XP of that period, with weeks from Monday UTC', async (period, expectedXp) => {
    const [veteran, newcomer] = [await createUser(), await createUser()];
    await insertXp(veteran, 100, getWeekStart(-1));
    await insertXp(veteran, 20, getWeekStart());
    await insertXp(newcomer, 30);

    const { items } = await getBody(veteran, `/leaderboard?period=${period}`);

    expect(items.map(entry => entry.xp)).toEqual(expectedXp);
  });

  it('breaks a tie by the earlier gain', async () => {
    const [later, earlier] = [await createUser(), await createUser()];
    await insertXp(later, 50, getWeekStart(2));
    await insertXp(earlier, 50, getWeekStart(1));

    const { items } = await getBody(later, '/leaderboard');

    expect(items.map(entry => entry.user.id)).toEqual([earlier.id, later.id]);
  });

  it('gives the own rank below the listed members', async () => {
    const user = await createUser();
    await insertXp(user, 10);
    await Promise.all(
      Array.from({ length: 55 }, async (_, index) => insertXp(await createUser(), 22 + index)),
    );

    expect((await getBody(user, '/leaderboard')).own).toEqual({ rank: 56, xp: 10, xpBehind: 12 });
  });

  it('gives no rank to a member without XP', async () => {
    expect((await getBody(await createUser(), '/leaderboard')).own).toEqual({
      rank: null,
      xp: 0,
      xpBehind: null,
    });
  });
});

describe('the XP of a submission', () => {
  it('counts a place with its own photos, apart from photos added later', async () => {
    const { owner, place } = await createPendingPlace({ photoCount: 2 });
    await approvePlace(await createReviewer(), place);
    await addApprovedPhotos(owner, place, 3);

    const { items } = await getBody(owner, '/me/submissions');

    expect(items).toMatchObject([
      { type: 'photos', xp: 30 },
      { type: 'place', xp: 70 },
    ]);
  });
});
