import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import type { Member } from '../auth/viewer.js';
import { updateSubmissionStatus } from '../submissions/submissions.repository.js';
import { insertAuditEntry } from './auditLog.repository.js';
import { changeApprovedPlace, describeDecision, lockForDecision } from './decision.service.js';
import { approveSubmittedPhotos } from './photoDecision.service.js';
import type { PhotoDecision, Rejection } from './review.schemas.js';

/** The submission counts as approved if at least one of its photos is. */
export function decidePhotos(
  context: Context,
  reviewer: Member,
  photoSubmissionId: string,
  decision: PhotoDecision,
): Promise<void> {
  const reason = decision.rejectedPhotoIds.length > 0 ? decision.reason : undefined;
  const note = decision.note || null;
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'photos', id: photoSubmissionId });
    const photoIds = await approveSubmittedPhotos(database, submission, decision.rejectedPhotoIds);
    const status = photoIds.length > 0 ? 'approved' : 'rejected';
    await updateSubmissionStatus(database, submission, status, { reviewerId: reviewer.userId, reason, note });
    await insertAuditEntry(database, reviewer.userId, 'decidePhotos', submission, decision);
    const event = { photoSubmissionId, ...describeDecision(reviewer, submission) };
    if (photoIds.length > 0) {
      await publishEvent(transaction, { type: 'photosApproved', photoIds, ...event });
    } else if (reason) {
      await publishEvent(transaction, { type: 'photosRejected', reason, note, ...event });
    }
  });
}

export function approveUpdate(
  context: Context,
  reviewer: Member,
  updateId: string,
  version: number,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'update', id: updateId });
    const changes = submission.changes ?? {};
    await changeApprovedPlace(database, {
      placeId: submission.placeId,
      version,
      changes,
      authorLanguage: reviewer.language,
    });
    await updateSubmissionStatus(database, submission, 'approved', { reviewerId: reviewer.userId });
    await insertAuditEntry(database, reviewer.userId, 'approveUpdate', submission, { version, changes });
    await publishEvent(transaction, {
      type: 'updateApproved',
      updateId,
      ...describeDecision(reviewer, submission),
    });
  });
}

export function rejectUpdate(
  context: Context,
  reviewer: Member,
  updateId: string,
  input: Rejection,
): Promise<void> {
  const rejection = { reason: input.reason, note: input.note || null };
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'update', id: updateId });
    await updateSubmissionStatus(database, submission, 'rejected', {
      reviewerId: reviewer.userId,
      ...rejection,
    });
    await insertAuditEntry(database, reviewer.userId, 'rejectUpdate', submission, rejection);
    await publishEvent(transaction, {
      type: 'updateRejected',
      updateId,
      ...rejection,
      ...describeDecision(reviewer, submission),
    });
  });
}
