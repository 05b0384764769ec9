import { postComment } from './comments.js';
import { createMedia, createPhoto, createSubscription, createUser, insertRow } from './factories.js';
import { createNotification } from './notifications.js';
import { postPhotos, postPlace, postUpdate } from './submissions.js';

/** Occurs in each text that only the owner may read. */
export const PRIVATE_WORD = 'Zqxprivate';

/** Gives `owner` one row of each kind that a member can own. `publicPlace` is approved. */
export async function createOwnedRows(owner, publicPlace) {
  const userId = owner.id;
  const placeId = publicPlace.id;
  const text = `${PRIVATE_WORD} closed after the flood.`;
  const tour = await insertRow('tour', {
    ownerId: userId,
    title: text,
    theme: 'Mills',
    inviteCode: 'ZQX234',
  });
  await insertRow('tour_place', { tourId: tour.id, placeId, position: 1 });
  await insertRow('place_mark', { userId, placeId, type: 'saved' });
  await insertRow('place_mark', { userId, placeId, type: 'visited' });
  await insertRow('rating', { userId, placeId, stars: 5 });
  await insertRow('user_block', { userId, blockedUserId: (await createUser()).id });
  await insertRow('disabled_notification_type', { userId, type: 'tourJoin' });
  await createSubscription(userId, '2999-01-01');
  await createPhoto(placeId, { userId });
  return {
    publicPlace,
    tour,
    upload: await createMedia(userId),
    pendingPlace: (await postPlace(owner, { name: PRIVATE_WORD, description: text })).body,
    pendingPhotos: (await postPhotos(owner, publicPlace)).body,
    pendingUpdate: (await postUpdate(owner, publicPlace, { description: text })).body,
    comment: await postComment(owner, publicPlace),
    notification: await createNotification(owner, { details: { rejectNote: text } }),
  };
}
