import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { publishTestEvent } from './support/events.js';
import { createPlace, createReviewer, createUser, insertRow } from './support/factories.js';
import { createReply, listNotifications, listUnreadIds } from './support/notifications.js';
import {
  addApprovedPhotos,
  approvePlace,
  createPendingPlace,
  postUpdate,
  rejectPlace,
} from './support/submissions.js';
import { createClient, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function createJoinedTour() {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Aiko Moriyane' })];
  const tour = await insertRow('tour', {
    ownerId: owner.id,
    title: 'Iron and Steam',
    theme: '',
    inviteCode: 'ABC234',
  });
  const event = { type: 'tourJoined', tourId: tour.id, ownerId: owner.id, userId: member.id };
  await publishTestEvent(event);
  return { owner, tour, event };
}

describe('review decisions', () => {
  it('names the reviewer and the reason of a rejection', async () => {
    const { owner, place } = await createPendingPlace();
    const reviewer = await createReviewer({ displayName: 'Ruben Oakhart' });

    await rejectPlace(reviewer, place, { reason: 'duplicate', note: 'See the north pier.' });

    expect(await listNotifications(owner)).toMatchObject([
      {
        type: 'rejected',
        actor: { id: reviewer.id, displayName: 'Ruben Oakhart', avatarUrl: null },
        targetId: place.id,
        place: { name: place.name },
        rejectReason: 'duplicate',
        rejectNote: 'See the north pier.',
        isRead: false,
      },
    ]);
  });

  it('reports the XP of an approved place and its photos', async () => {
    const { owner, place } = await createPendingPlace({ photoCount: 2 });

    await approvePlace(await createReviewer(), place);

    expect(await listNotifications(owner, 'approved')).toMatchObject([{ submissionType: 'place', xp: 70 }]);
  });

  it('announces the badge that an approval earns', async () => {
    const { owner, place } = await createPendingPlace();

    await approvePlace(await createReviewer(), place);

    expect(await listNotifications(owner, 'badge')).toContainEqual(
      expect.objectContaining({ badgeId: 'firstFind', actor: null }),
    );
  });

  it('creates one notification when two reviewers decide at once', async () => {
    const { owner, place } = await createPendingPlace();
    const [first, second] = [await createReviewer(), await createReviewer()];

    await Promise.all([approvePlace(first, place), rejectPlace(second, place)]);

    expect((await listNotifications(owner)).filter(item => item.type !== 'badge')).toHaveLength(1);
  });

  it('notifies the author of approved photos', async () => {
    const user = await createUser();

    await addApprovedPhotos(user, await createPlace(), 2);

    expect(await listNotifications(user, 'approved')).toMatchObject([{ submissionType: 'photos', xp: 20 }]);
  });

  it('notifies the author of a rejected update', async () => {
    const user = await createUser();
    const { body: update } = await postUpdate(user, await createPlace(), { condition: 'ruined' });

    await createClient(await createReviewer())
      .post(`/review/updates/${update.id}/reject`)
      .send({ reason: 'unverified' });

    expect(await listNotifications(user)).toMatchObject([
      { type: 'rejected', submissionType: 'update', targetId: update.id },
    ]);
  });
});

describe('replies', () => {
  it('notifies the author of the parent comment', async () => {
    const user = await createUser();

    const { comment } = await createReply(user);

    expect(await listNotifications(user)).toMatchObject([
      {
        type: 'reply',
        targetId: comment.id,
        replyExcerpt: 'The pay office.',
        replyLang: 'en',
        isTargetGone: false,
      },
    ]);
  });

  it('does not notify a member of their own reply', async () => {
    const user = await createUser();

    await createReply(user, { author: user });

    expect(await listNotifications(user, 'reply')).toEqual([]);
  });

  it.each([
    ['the reply is hidden', sql`UPDATE comment SET hidden = true`],
    ['the reply is deleted', sql`DELETE FROM comment WHERE parent_id IS NOT NULL`],
    ['the place is removed', sql`UPDATE place SET status = 'removed'`],
  ])('withholds the text after %s', async (_name, statement) => {
    const user = await createUser();
    await createReply(user);

    await queryRows(statement);

    expect(await listNotifications(user)).toMatchObject([{ isTargetGone: true, replyExcerpt: null }]);
  });

  it('withholds the name and the text after the place becomes Pro-only', async () => {
    const user = await createUser();
    await createReply(user);

    await queryRows(sql`UPDATE place SET pro_only = true`);

    const [notification] = await listNotifications(user);
    expect(notification.place.locked).toBe(true);
    expect(JSON.stringify(notification)).not.toMatch(/Brackwater|pay office/);
  });

  it('hides the notifications of a blocked author from the list and the count', async () => {
    const user = await createUser();
    const { author } = await createReply(user);

    await insertRow('user_block', { userId: user.id, blockedUserId: author.id });

    expect(await listNotifications(user)).toEqual([]);
    expect(await listUnreadIds(user)).toEqual([]);
  });
});

describe('tours', () => {
  it('tells the owner who joined which tour', async () => {
    const { owner, tour } = await createJoinedTour();

    expect(await listNotifications(owner, 'tourJoin')).toMatchObject([
      { actor: { displayName: 'Aiko Moriyane' }, targetId: tour.id, tourTitle: 'Iron and Steam' },
    ]);
  });

  it('notifies once when the same member joins again', async () => {
    const { owner, event } = await createJoinedTour();

    await publishTestEvent(event);

    expect(await listNotifications(owner, 'tourJoin')).toHaveLength(1);
  });

  it('marks the target as gone after the tour is deleted', async () => {
    const { owner } = await createJoinedTour();

    await queryRows(sql`DELETE FROM tour`);

    expect(await listNotifications(owner, 'tourJoin')).toMatchObject([{ isTargetGone: true }]);
  });
});

describe('settings', () => {
  function setType(user, type, isEnabled) {
    return createClient(user).put(`/me/notification-settings/${type}`).send({ isEnabled }).expect(204);
  }

  it('creates no notification of a disabled type', async () => {
    const user = await createUser();
    await setType(user, 'reply', false);

    await createReply(user);

    expect(await listNotifications(user)).toEqual([]);
  });

  it('switches each type on its own', async () => {
    const user = await createUser();
    await setType(user, 'reply', false);
    await setType(user, 'badge', false);

    await setType(user, 'reply', true);

    await createClient(user)
      .get('/me/notification-settings')
      .expect({ disabledTypes: ['badge'] });
  });
});
