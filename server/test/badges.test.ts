import { describe, expect, it } from 'vitest';
import { publishTestEvent } from './support/events.js';
import { createPlace, createReviewer, createUser } from './support/factories.js';
import { addApprovedPhotos, approvePlace, createPendingPlace } from './support/submissions.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function getBadge(user, badgeId) {
  return (await getBody(user, '/me/badges')).items.find(badge => badge.id === badgeId);
}

describe('badges', () => {
  it('earns firstFind with the first approved place', async () => {
    const { owner, place } = await createPendingPlace();

    await approvePlace(await createReviewer(), place);

    expect(await getBadge(owner, 'firstFind')).toMatchObject({ earnedAt: expect.any(String), isNew: true });
  });

  it('shows the progress of an unearned badge', async () => {
    const user = await createUser();

    await addApprovedPhotos(user, await createPlace(), 3);

    expect(await getBadge(user, 'chronicler')).toMatchObject({ progress: 3, target: 25, earnedAt: null });
  });

  it('earns timeKeeper with photos of one place from two years', async () => {
    const user = await createUser();

    await addApprovedPhotos(user, await createPlace(), 2);

    expect((await getBadge(user, 'timeKeeper')).earnedAt).not.toBeNull();
  });

  it('counts each country once for farAfield', async () => {
    const user = await createUser();
    for (const countryCode of ['DE', 'DE', 'PL']) {
      await addApprovedPhotos(user, await createPlace({ countryCode }));
    }

    expect((await getBadge(user, 'farAfield')).progress).toBe(2);
  });

  it('earns ambassador when an invitation is accepted', async () => {
    const inviter = await createUser();

    await publishTestEvent({
      type: 'inviteAccepted',
      inviterId: inviter.id,
      userId: (await createUser()).id,
    });

    expect((await getBadge(inviter, 'ambassador')).earnedAt).not.toBeNull();
  });

  it('is no longer new after it was seen', async () => {
    const user = await createUser();
    await addApprovedPhotos(user, await createPlace());

    await createClient(user)
      .post('/me/badges/seen')
      .send({ badgeIds: ['firstLight'] });

    expect((await getBadge(user, 'firstLight')).isNew).toBe(false);
  });
});
