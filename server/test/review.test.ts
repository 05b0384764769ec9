import { describe, expect, it } from 'vitest';
import { createPhoto, createPlace, createProUser, createReviewer, createUser } from './support/factories.js';
import {
  approvePlace,
  createPendingPlace,
  postPhotos,
  postPlace,
  postUpdate,
  rejectPlace,
} from './support/submissions.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function postDecision(path, body) {
  return createClient(await createReviewer())
    .post(`/review/${path}`)
    .send(body);
}

function getPlaceAsVisitor(place) {
  return getBody(undefined, `/places/${place.id}`);
}

describe('place decisions', () => {
  it('shows an approved place and its photos to visitors', async () => {
    const { place } = await createPendingPlace();

    await approvePlace(await createReviewer(), place);

    expect(await getPlaceAsVisitor(place)).toMatchObject({
      proOnly: false,
      photos: [{ status: 'approved' }],
    });
  });

  it("applies the reviewer's changes", async () => {
    const { place } = await createPendingPlace();

    const response = await approvePlace(await createReviewer(), place, {
      proOnly: true,
      changes: { name: 'Cape Light' },
    });

    expect(response.body).toMatchObject({ name: 'Cape Light', proOnly: true });
  });

  it('leaves out a rejected photo, as the cover too', async () => {
    const { place } = await createPendingPlace({ photoCount: 2 });
    const [rejectedPhoto, approvedPhoto] = place.photos;

    await approvePlace(await createReviewer(), place, { rejectedPhotoIds: [rejectedPhoto.id] });

    expect(await getPlaceAsVisitor(place)).toMatchObject({
      photos: [{ id: approvedPhoto.id }],
      cover: { url: approvedPhoto.url },
    });
  });

  it('refuses an approval that rejects every photo', async () => {
    const { place } = await createPendingPlace();

    const response = await approvePlace(await createReviewer(), place, {
      rejectedPhotoIds: [place.photos[0].id],
    });

    expect(response.body.error.fields).toHaveProperty('rejectedPhotoIds');
  });

  it('approves an imported place without photos', async () => {
    const place = await createPlace({ status: 'pending' });

    expect((await approvePlace(await createReviewer(), place)).body.status).toBe('approved');
  });

  it('shows the owner the reason and the reviewer of a rejection', async () => {
    const { owner, place } = await createPendingPlace();

    await rejectPlace(await createReviewer({ displayName: 'Ruben' }), place, {
      note: 'See the power plant.',
    });

    expect((await getBody(owner, '/me/submissions')).items).toMatchObject([
      {
        status: 'rejected',
        rejectReason: 'duplicate',
        rejectNote: 'See the power plant.',
        reviewer: { displayName: 'Ruben' },
      },
    ]);
  });

  it.each([approvePlace, rejectPlace])('refuses %o after the owner edited the place', async decidePlace => {
    const { owner, place } = await createPendingPlace();
    await createClient(owner).patch(`/places/${place.id}`).send({ version: 1, name: 'Old Mill' });

    expect((await decidePlace(await createReviewer(), place)).status).toBe(409);
  });

  it("refuses the reviewer's own place", async () => {
    const reviewer = await createReviewer();
    const { body: place } = await postPlace(reviewer);

    expect((await approvePlace(reviewer, place)).status).toBe(403);
  });

  it('refuses a Pro member', async () => {
    const { place } = await createPendingPlace();

    expect((await approvePlace(await createProUser(), place)).status).toBe(403);
  });

  it('records one decision when two reviewers decide at once', async () => {
    const { place } = await createPendingPlace();
    const [first, second] = [await createReviewer(), await createReviewer()];

    await Promise.all([approvePlace(first, place), rejectPlace(second, place)]);

    expect((await getBody(first, '/review/audit-log')).items).toHaveLength(1);
  });

  it('makes an approved place Pro-only', async () => {
    const place = await createPlace();

    await postDecision(`places/${place.id}/revise`, { version: 1, proOnly: true });

    expect((await getPlaceAsVisitor(place)).error.code).toBe('pro_required');
  });

  it('hides a removed place', async () => {
    const place = await createPlace();
    await createPhoto(place.id);

    await postDecision(`places/${place.id}/remove`, {});

    expect((await getPlaceAsVisitor(place)).error.code).toBe('not_found');
  });
});

describe('photo decisions', () => {
  it('gives each photo its own status', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    const { body: submission } = await postPhotos(user, place, 2);

    await postDecision(`photos/${submission.id}/decide`, {
      rejectedPhotoIds: [submission.photos[0].id],
      reason: 'unusable_photos',
    });

    expect((await getBody(user, '/me/submissions')).items).toMatchObject([
      { rejectReason: 'unusable_photos', photos: [{ status: 'rejected' }, { status: 'approved' }] },
    ]);
  });

  it('appends approved photos to the place', async () => {
    const place = await createPlace();
    const firstPhoto = await createPhoto(place.id);
    const { body: submission } = await postPhotos(await createUser(), place);

    await postDecision(`photos/${submission.id}/decide`, {});

    expect((await getPlaceAsVisitor(place)).photos).toMatchObject([
      { id: firstPhoto.id },
      { id: submission.photos[0].id },
    ]);
  });

  it('requires a reason for a rejected photo', async () => {
    const { body: submission } = await postPhotos(await createUser(), await createPlace());

    const response = await postDecision(`photos/${submission.id}/decide`, {
      rejectedPhotoIds: [submission.photos[0].id],
    });

    expect(Object.keys(response.body.error.fields)).toEqual(['reason']);
  });
});

describe('update decisions', () => {
  it('dates the earlier and the new condition', async () => {
    const place = await createPlace({ condition: 'decaying', updatedAt: '2019-05-01T12:00:00Z' });
    const { body: update } = await postUpdate(await createUser(), place, { condition: 'ruined' });

    await postDecision(`updates/${update.id}/approve`, { version: 1 });

    expect((await getPlaceAsVisitor(place)).conditionHistory).toMatchObject([
      { condition: 'ruined' },
      { condition: 'decaying', recordedAt: expect.stringMatching(/^2019-05/) },
    ]);
  });

  it('leaves the place unchanged after a rejection', async () => {
    const place = await createPlace({ condition: 'decaying' });
    const { body: update } = await postUpdate(await createUser(), place, { condition: 'ruined' });

    await postDecision(`updates/${update.id}/reject`, { reason: 'unverified' });

    expect((await getPlaceAsVisitor(place)).condition).toBe('decaying');
  });
});
