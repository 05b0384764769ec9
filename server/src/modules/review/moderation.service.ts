import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import type { Member } from '../auth/viewer.js';
import { findPhotosByIds, findPlacePhotos } from '../places/photos.repository.js';
import { updateSubmissionStatus } from '../submissions/submissions.repository.js';
import { updateUser } from '../users/users.repository.js';
import { requireUser } from '../users/users.service.js';
import { insertAuditEntry } from './auditLog.repository.js';
import { lockForDecision, requireOtherAuthor } from './decision.service.js';
import { deletePhoto, deletePlaceContent } from './moderation.repository.js';
import type { Removal, Suspension } from './review.schemas.js';

/** Cannot be undone. The caller writes the audit entry. */
export async function deletePlace(transaction: Context, reviewer: Member, placeId: string): Promise<void> {
  const { database } = transaction;
  const submission = await lockForDecision(database, reviewer, { type: 'place', id: placeId }, [
    'approved',
    'hidden',
  ]);
  const photoIds = (await findPlacePhotos(database, [placeId])).map(photo => photo.id);
  await publishEvent(transaction, { type: 'placeRemoved', placeId, photoIds });
  await updateSubmissionStatus(database, submission, 'removed', { reviewerId: reviewer.userId });
  await deletePlaceContent(database, placeId);
}

export function removePlace(
  context: Context,
  reviewer: Member,
  placeId: string,
  removal: Removal,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await deletePlace(transaction, reviewer, placeId);
    await insertAuditEntry(
      transaction.database,
      reviewer.userId,
      'removePlace',
      { id: placeId, placeId },
      removal,
    );
  });
}

export function setSuspension(
  context: Context,
  reviewer: Member,
  userId: string,
  suspension: Suspension,
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    requireOtherAuthor(reviewer, userId);
    await requireUser(database, userId);
    await updateUser(database, userId, { suspendedAt: suspension.isSuspended ? new Date() : null });
    const action = suspension.isSuspended ? 'suspendMember' : 'reinstateMember';
    await insertAuditEntry(database, reviewer.userId, action, { id: userId, placeId: null }, suspension);
  });
}

export async function removePhoto(transaction: Context, photoId: string): Promise<void> {
  const [photo] = await findPhotosByIds(transaction.database, [photoId]);
  if (photo) {
    await publishEvent(transaction, { type: 'photoRemoved', placeId: photo.placeId, photoId });
    await deletePhoto(transaction.database, photoId);
  }
}
