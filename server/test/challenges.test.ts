import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runCommand } from './support/cli.js';
import { createChallenge, createPhoto, createPlace, createUser } from './support/factories.js';
import { addApprovedPhotos, upholdNewReport } from './support/submissions.js';
import { getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function getCompletion(user) {
  return (await getBody(user, '/challenges')).items[0].targets.map(target => target.isCompleted);
}

describe('challenges', () => {
  it('completes a target with an approved photo', async () => {
    const [user, first, second] = [await createUser(), await createPlace(), await createPlace()];
    await createChallenge([first, second]);

    await addApprovedPhotos(user, second);

    expect(await getCompletion(user)).toEqual([false, true]);
  });

  it("ignores another member's photo", async () => {
    const place = await createPlace();
    await createChallenge([place]);

    await addApprovedPhotos(await createUser(), place);

    expect(await getCompletion(await createUser())).toEqual([false]);
  });

  it('ignores a photo from before the challenge', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await createPhoto(place.id, { userId: user.id, createdAt: '2020-01-01' });

    await createChallenge([place]);

    expect(await getCompletion(user)).toEqual([false]);
  });

  it('awards xpReward once for completing every target', async () => {
    const [user, first, second] = [await createUser(), await createPlace(), await createPlace()];
    await createChallenge([first, second]);

    for (const place of [first, second, second]) {
      await addApprovedPhotos(user, place);
    }

    expect((await getBody(user, '/me')).xp).toBe(3 * 10 + 150);
  });

  it('reverses the reward when the only photo of a target is removed', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await createChallenge([place]);
    const [photo] = await addApprovedPhotos(user, place);

    await upholdNewReport('photo', photo);

    expect((await getBody(user, '/me')).xp).toBe(0);
  });

  it('awards xpReward when the last incomplete target is removed', async () => {
    const [user, first, second] = [await createUser(), await createPlace(), await createPlace()];
    await createChallenge([first, second]);
    await addApprovedPhotos(user, first);

    await upholdNewReport('place', second);

    expect((await getBody(user, '/me')).xp).toBe(10 + 150);
  });

  it('reverses the reward when the only target is removed', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await createChallenge([place]);
    await addApprovedPhotos(user, place);

    await upholdNewReport('place', place);

    expect((await getBody(user, '/me')).xp).toBe(0);
  });

  it('earns the challenger badge with a completion', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await createChallenge([place]);

    await addApprovedPhotos(user, place);

    expect((await getBody(user, `/members/${user.id}`)).badgeIds).toContain('challenger');
  });

  it('does not list an ended challenge', async () => {
    await createChallenge([await createPlace()], { endsAt: '2020-01-01' });

    expect((await getBody(await createUser(), '/challenges')).items).toEqual([]);
  });
});

describe('create-challenge', () => {
  const options = [
    '--title',
    'Winter light',
    'de=Winterlicht',
    '--xp',
    '150',
    '--until',
    '2999-01-01',
    '--places',
  ];

  it('starts a challenge with translated titles', async () => {
    await runCommand('create-challenge', ...options, (await createPlace()).id);

    const { items } = await getBody(await createUser(), '/challenges');
    expect(items).toMatchObject([{ title: { en: 'Winter light', de: 'Winterlicht' }, xpReward: 150 }]);
  });

  it('names a place that is not approved', async () => {
    const placeId = randomUUID();

    await expect(runCommand('create-challenge', ...options, placeId)).rejects.toMatchObject({
      stderr: expect.stringContaining(`${placeId} is not an approved place`),
    });
  });
});
