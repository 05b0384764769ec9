import { createMedia, createReviewer, createUser } from './factories.js';
import { createClient, getBody } from './testServer.js';

export function createPhotoInputs(user, photoCount = 1) {
  const indexes = Array.from({ length: photoCount }, (_, index) => index);
  return Promise.all(
    indexes.map(async index => ({ mediaId: (await createMedia(user.id)).id, takenYear: 2000 + index })),
  );
}

export async function createPlaceInput(user, fields = {}) {
  return {
    name: 'Halskerry Light',
    categoryId: 'civic',
    condition: 'decaying',
    description: 'The lighthouse went dark in 1971 and is visible from the coastal path.',
    lat: 54.68,
    lng: 13.43,
    photos: await createPhotoInputs(user),
    ...fields,
  };
}

export async function postPlace(user, fields = {}) {
  const input = await createPlaceInput(user, fields);
  return createClient(user).post('/places').send(input);
}

/** Submits a place as a new member. */
export async function createPendingPlace({ photoCount = 1, ...fields } = {}) {
  const owner = await createUser();
  const response = await postPlace(owner, { photos: await createPhotoInputs(owner, photoCount), ...fields });
  return { owner, place: response.body };
}

export async function postPhotos(user, place, photoCount = 1) {
  const photos = await createPhotoInputs(user, photoCount);
  return createClient(user).post(`/places/${place.id}/photos`).send({ photos });
}

export function postUpdate(user, place, changes) {
  return createClient(user).post(`/places/${place.id}/updates`).send({ changes });
}

export function approvePlace(reviewer, place, body = {}) {
  return createClient(reviewer)
    .post(`/review/places/${place.id}/approve`)
    .send({ version: place.version, ...body });
}

export function rejectPlace(reviewer, place, body = {}) {
  return createClient(reviewer)
    .post(`/review/places/${place.id}/reject`)
    .send({ version: place.version, reason: 'duplicate', ...body });
}

/** Adds photos to `place` as `user` and approves them. Returns the photos. */
export async function addApprovedPhotos(user, place, photoCount = 1) {
  const { body: submission } = await postPhotos(user, place, photoCount);
  await createClient(await createReviewer())
    .post(`/review/photos/${submission.id}/decide`)
    .send({})
    .expect(204);
  return submission.photos;
}

/** Reports the target as a new member and upholds the report. Returns the id of the report case. */
export async function upholdNewReport(targetType, target) {
  const reviewer = await createReviewer();
  await createClient(await createUser())
    .post('/reports')
    .send({ targetType, targetId: target.id, reason: 'spam' });
  const { items } = await getBody(reviewer, '/review/queue?type=report');
  await createClient(reviewer)
    .post(`/review/reports/${items[0].id}/decide`)
    .send({ action: 'uphold' })
    .expect(204);
  return items[0].id;
}
