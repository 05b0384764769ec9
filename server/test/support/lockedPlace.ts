import sql from 'sql-template-tag';
import { postComment } from './comments.js';
import { createChallenge, createPlace, createProUser, createReviewer, createUser } from './factories.js';
import {
  addApprovedPhotos,
  approvePlace,
  createPendingPlace,
  postPhotos,
  postUpdate,
} from './submissions.js';
import { createClient, queryRows } from './testServer.js';

export const SECRET_WORD = 'Zqxsecret';
const EXACT_POSITION = { lat: 52.261437, lng: 12.923179 };

async function addTour(owner, members, place) {
  const { body: tour } = await createClient(owner)
    .post('/tours')
    .send({ title: 'Iron and Steam', theme: 'Railways' });
  await createClient(owner).post(`/tours/${tour.id}/places`).send({ placeId: place.id }).expect(200);
  for (const member of members) {
    await createClient(member).post('/tours/join').send({ code: tour.inviteCode }).expect(200);
  }
  return tour;
}

/** Gives `member` every kind of link to `place`: a mark, a comment with a reply, photos, an update and a tour. */
async function addActivity(member, author, place) {
  await createClient(member).put(`/places/${place.id}/marks/saved`).send({ isMarked: true }).expect(204);
  const comment = await postComment(member, place);
  await postComment(author, place, { parentId: comment.id, body: `${SECRET_WORD} had a chapel.` });
  await postPhotos(member, place);
  await postUpdate(member, place, { condition: 'ruined' });
  await addTour(member, [], place);
}

/** A place that became Pro-only after a free and a Pro member had used it, beside one free place. */
export async function createLockedPlace() {
  const [member, proMember, reviewer] = [await createUser(), await createProUser(), await createReviewer()];
  const { owner, place } = await createPendingPlace({
    ...EXACT_POSITION,
    name: `${SECRET_WORD} Colliery`,
    description: `${SECRET_WORD} closed after the flood of 1964.`,
    history: `${SECRET_WORD} was sunk in 1888.`,
    photoCount: 2,
  });
  const { body: approvedPlace } = await approvePlace(reviewer, place);
  const addedPhotos = await addApprovedPhotos(owner, place);
  await createPlace({ lat: 52.27, lng: 12.93 });
  await createChallenge([place]);
  await addActivity(member, owner, place);
  await addActivity(proMember, owner, place);
  const tour = await addTour(owner, [member, proMember], place);
  await createClient(reviewer)
    .post(`/review/places/${place.id}/revise`)
    .send({ version: approvedPlace.version, proOnly: true })
    .expect(200);
  // A random obfuscated position could begin with the digits of the exact one.
  await queryRows(sql`UPDATE place SET obfuscated_lat = 52.2475, obfuscated_lng = 12.9462 WHERE pro_only`);

  const mediaIds = [...place.photos, ...addedPhotos].map(photo => photo.mediaId);
  // Five decimals are about a metre, and match a position that a reply rounds.
  const secretPattern = new RegExp(
    [SECRET_WORD, ...mediaIds, '52\\.2614[34]', '12\\.9231[78]'].join('|'),
    'i',
  );
  return { place, owner, member, proMember, tour, secretPattern };
}
