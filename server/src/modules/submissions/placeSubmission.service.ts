import { runTransaction, type Context } from '../../context.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import type { Member } from '../auth/viewer.js';
import { getPlace } from '../places/places.service.js';
import { hasLockedDuplicate, type Position } from './duplicates.repository.js';
import { insertPlace } from './placeFields.repository.js';
import { addDerivedColumns, changePlaceFields } from './placeFields.service.js';
import { updateSubmissionStatus } from './submissions.repository.js';
import type { PlaceEdit, PlaceInput, SavedPlace } from './submissions.schemas.js';
import { lockOwnSubmission, requireStatus } from './submissions.service.js';
import { deleteSubmittedPhotos } from './submittedPhotos.repository.js';
import { attachPhotos } from './submittedPhotos.service.js';

// Each new position answers whether a locked place is near, so the limit prevents locating one by bisection.
const POSITIONS_PER_MEMBER: RateLimit = {
  name: 'positionsPerMember',
  maxCount: 30,
  windowSeconds: DAY_SECONDS,
};

async function checkHiddenDuplicate(context: Context, member: Member, position: Position): Promise<boolean> {
  await context.rateLimiter.consumeLimit(POSITIONS_PER_MEMBER, member.userId);
  return hasLockedDuplicate(context.database, member, position);
}

export function submitPlace(
  context: Context,
  member: Member,
  { photos, ...fields }: PlaceInput,
): Promise<SavedPlace> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const { id } = await insertPlace(database, member.userId, addDerivedColumns(fields, member.language));
    await attachPhotos(database, { type: 'place', id, placeId: id }, member.userId, photos);
    const hasHiddenDuplicate = await checkHiddenDuplicate(transaction, member, fields);
    return { ...(await getPlace(transaction, member, id)), hasHiddenDuplicate };
  });
}

export function editPlace(
  context: Context,
  member: Member,
  placeId: string,
  edit: PlaceEdit,
): Promise<SavedPlace> {
  const { version, photos, ...changes } = edit;
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockOwnSubmission(database, member, placeId, 'place');
    requireStatus(submission, 'pending', 'rejected');
    const previous = await changePlaceFields(database, {
      placeId,
      version,
      changes,
      authorLanguage: member.language,
    });
    await updateSubmissionStatus(database, submission, 'pending');
    if (photos) {
      await deleteSubmittedPhotos(database, submission);
      await attachPhotos(database, submission, member.userId, photos);
    }
    const place = await getPlace(transaction, member, placeId);
    const hasMoved = place.lat !== previous.lat || place.lng !== previous.lng;
    return {
      ...place,
      hasHiddenDuplicate: hasMoved && (await checkHiddenDuplicate(transaction, member, place)),
    };
  });
}
