import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import { createFieldError } from '../../http/apiError.js';
import type { Member } from '../auth/viewer.js';
import type { Place } from '../places/places.schemas.js';
import { getPlace } from '../places/places.service.js';
import {
  changePlaceFields,
  requirePlaceVersion,
  type PlaceChangeRequest,
} from '../submissions/placeFields.service.js';
import { updateSubmissionStatus } from '../submissions/submissions.repository.js';
import { insertAuditEntry } from './auditLog.repository.js';
import { recordCurrentCondition } from './conditionHistory.repository.js';
import { changeApprovedPlace, describeDecision, lockForDecision } from './decision.service.js';
import { approveSubmittedPhotos } from './photoDecision.service.js';
import type { PlaceApproval, PlaceRejection, PlaceRevision } from './review.schemas.js';

function toChangeRequest(
  reviewer: Member,
  placeId: string,
  { version, changes, proOnly }: PlaceRevision,
): PlaceChangeRequest {
  return { placeId, version, changes: { ...changes, proOnly }, authorLanguage: reviewer.language };
}

export function approvePlace(
  context: Context,
  reviewer: Member,
  placeId: string,
  approval: PlaceApproval,
): Promise<Place> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'place', id: placeId });
    await changePlaceFields(database, toChangeRequest(reviewer, placeId, approval));
    await updateSubmissionStatus(database, submission, 'approved', { reviewerId: reviewer.userId });
    const photoIds = await approveSubmittedPhotos(database, submission, approval.rejectedPhotoIds);
    // An imported place has no photo to reject, and may be approved without one.
    if (photoIds.length === 0 && approval.rejectedPhotoIds.length > 0) {
      throw createFieldError('rejectedPhotoIds', 'names every photo; reject the place instead');
    }
    await recordCurrentCondition(database, placeId);
    await insertAuditEntry(database, reviewer.userId, 'approvePlace', submission, approval);
    await publishEvent(transaction, {
      type: 'placeApproved',
      photoIds,
      ...describeDecision(reviewer, submission),
    });
    return getPlace(transaction, reviewer, placeId);
  });
}

export function rejectPlace(
  context: Context,
  reviewer: Member,
  placeId: string,
  rejection: PlaceRejection,
): Promise<Place> {
  const { version, reason } = rejection;
  const note = rejection.note || null;
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'place', id: placeId });
    await requirePlaceVersion(database, placeId, version);
    await updateSubmissionStatus(database, submission, 'rejected', {
      reviewerId: reviewer.userId,
      reason,
      note,
    });
    await insertAuditEntry(database, reviewer.userId, 'rejectPlace', submission, rejection);
    await publishEvent(transaction, {
      type: 'placeRejected',
      reason,
      note,
      ...describeDecision(reviewer, submission),
    });
    return getPlace(transaction, reviewer, placeId);
  });
}

export function revisePlace(
  context: Context,
  reviewer: Member,
  placeId: string,
  revision: PlaceRevision,
): Promise<Place> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'place', id: placeId }, [
      'approved',
    ]);
    await changeApprovedPlace(database, toChangeRequest(reviewer, placeId, revision));
    await insertAuditEntry(database, reviewer.userId, 'revisePlace', submission, revision);
    return getPlace(transaction, reviewer, placeId);
  });
}
