import { describe, expect, it } from 'vitest';
import { hasEntryInstructions } from '../src/modules/screening/entryInstructions.js';
import { createPlace, createReviewer, createUser } from './support/factories.js';
import { createPendingPlace, postPhotos, postPlace, postUpdate } from './support/submissions.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function createOneItemOfEachType() {
  const [user, place] = [await createUser(), await createPlace()];
  await postUpdate(user, place, { condition: 'ruined' });
  await createPendingPlace();
  await createClient(user).post('/reports').send({ targetType: 'place', targetId: place.id, reason: 'spam' });
  await postPhotos(user, place);
}

describe('GET /review/queue', () => {
  it('lists every type oldest first across pages', async () => {
    const reviewer = await createReviewer();
    await createOneItemOfEachType();

    const firstPage = await getBody(reviewer, '/review/queue?limit=3');
    const secondPage = await getBody(reviewer, `/review/queue?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(item => item.type)).toEqual([
      'update',
      'place',
      'report',
      'photos',
    ]);
  });

  it('counts the items by type', async () => {
    await createOneItemOfEachType();

    expect(await getBody(await createReviewer(), '/review/counts')).toEqual({
      place: 1,
      photos: 1,
      update: 1,
      report: 1,
    });
  });

  it("leaves out the reviewer's own submission", async () => {
    const reviewer = await createReviewer();
    await postPlace(reviewer);

    expect((await getBody(reviewer, '/review/queue')).items).toEqual([]);
  });

  it('flags a possible duplicate', async () => {
    const { lat, lng } = await createPlace();
    await createPendingPlace({ lat, lng });

    expect((await getBody(await createReviewer(), '/review/queue')).items).toMatchObject([
      { hasDuplicate: true },
    ]);
  });

  it('flags entry instructions', async () => {
    await createPendingPlace({ description: 'There is a hole in the fence behind the chapel.' });

    expect((await getBody(await createReviewer(), '/review/queue')).items).toMatchObject([
      { hasEntryInstructions: true },
    ]);
  });
});

describe('GET /review/submissions/:id', () => {
  it('lists pending neighbours too', async () => {
    const { place } = await createPendingPlace();
    const neighbor = await createPlace({ lat: place.lat, lng: place.lng, status: 'pending' });

    const review = await getBody(await createReviewer(), `/review/submissions/${place.id}`);

    expect(review.nearbyPlaces).toMatchObject([{ id: neighbor.id, distanceMeters: 0 }]);
  });

  it("gives the submitter's record", async () => {
    const { owner, place } = await createPendingPlace();
    await createPlace({ submittedBy: owner.id, status: 'rejected' });

    const review = await getBody(await createReviewer(), `/review/submissions/${place.id}`);

    expect(review.submitter).toMatchObject({ id: owner.id, approvedCount: 0, rejectedCount: 1 });
  });
});

describe('GET /review/members/:id', () => {
  it('tells that a member is suspended', async () => {
    const member = await createUser({ suspendedAt: new Date() });

    const record = await getBody(await createReviewer(), `/review/members/${member.id}`);

    expect(record).toMatchObject({ id: member.id, isSuspended: true });
  });
});

describe('hasEntryInstructions', () => {
  it.each([
    'Climb over the wall at the back.',
    'The side door is unlocked.',
    'Hinten ist ein Loch im Zaun.',
    'On peut entrer par la cave.',
    'Сзади есть дыра в заборе.',
    '裏のフェンスの穴から入れます',
  ])('matches "%s"', text => {
    expect(hasEntryInstructions(text)).toBe(true);
  });

  it.each([
    'The entrance hall collapsed in 2009.',
    'Ivy climbs the east wall.',
    'A workshop in the north wing.',
  ])('does not match "%s"', text => {
    expect(hasEntryInstructions(text)).toBe(false);
  });
});
