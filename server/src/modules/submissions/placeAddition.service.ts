import { runTransaction, type Context } from '../../context.js';
import { createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import type { Member } from '../auth/viewer.js';
import { requireApprovedPlace } from '../visibility/visibility.service.js';
import {
  findSubmissionForUpdate,
  insertPhotoSubmission,
  insertPlaceUpdate,
} from './submissions.repository.js';
import type { PhotoInput, Submission, UpdateInput } from './submissions.schemas.js';
import { getSubmission } from './submissions.service.js';
import { countUnrejectedPhotos } from './submittedPhotos.repository.js';
import { attachPhotos } from './submittedPhotos.service.js';

// A place is returned with all its photos, so their number is bounded.
const MAX_PLACE_PHOTO_COUNT = 500;
const ADDITIONS_PER_MEMBER: RateLimit = {
  name: 'additionsPerMember',
  maxCount: 100,
  windowSeconds: DAY_SECONDS,
};

async function lockPlaceForAddition(transaction: Context, member: Member, placeId: string): Promise<void> {
  await transaction.rateLimiter.consumeLimit(ADDITIONS_PER_MEMBER, member.userId);
  await findSubmissionForUpdate(transaction.database, placeId);
  await requireApprovedPlace(transaction.database, member, placeId);
}

export function submitPhotos(
  context: Context,
  member: Member,
  placeId: string,
  photos: PhotoInput[],
): Promise<Submission> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockPlaceForAddition(transaction, member, placeId);
    if ((await countUnrejectedPhotos(database, placeId)) + photos.length > MAX_PLACE_PHOTO_COUNT) {
      throw createFieldError('photos', `would exceed ${MAX_PLACE_PHOTO_COUNT} for this place`, 'conflict');
    }
    const { id } = await insertPhotoSubmission(database, placeId, member.userId);
    await attachPhotos(database, { type: 'photos', id, placeId }, member.userId, photos);
    return getSubmission(transaction, member, id);
  });
}

export function submitUpdate(
  context: Context,
  member: Member,
  placeId: string,
  update: UpdateInput,
): Promise<Submission> {
  return runTransaction(context, async transaction => {
    await lockPlaceForAddition(transaction, member, placeId);
    const { id } = await insertPlaceUpdate(transaction.database, placeId, member.userId, update);
    return getSubmission(transaction, member, id);
  });
}
