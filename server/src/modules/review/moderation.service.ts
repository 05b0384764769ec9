import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { Member } from '../auth/viewer.js';
import { findPhotosByIds, findPlacePhotos } from '../places/photos.repository.js';
import { setCommentHidden } from '../reports/reports.service.js';
import { updateSubmissionStatus } from '../submissions/submissions.repository.js';
import { findUser, updateUser } from '../users/users.repository.js';
import { insertAuditEntry } from './auditLog.repository.js';
import { lockForDecision, requireOtherAuthor } from './decision.service.js';
import {
  closeReportCase,
  deletePhoto,
  deletePlaceContent,
  type ReportCaseRow,
} from './moderation.repository.js';
import type { Removal, ReportDecision, Suspension } from './review.schemas.js';
import { requireReportCase } from './reviewDetail.service.js';

export function removePlace(
  context: Context,
  reviewer: Member,
  placeId: string,
  removal: Removal,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const submission = await lockForDecision(database, reviewer, { type: 'place', id: placeId }, 'approved');
    const photoIds = (await findPlacePhotos(database, [placeId])).map(photo => photo.id);
    await publishEvent(transaction, { type: 'placeRemoved', placeId, photoIds });
    await updateSubmissionStatus(database, submission, 'removed', { reviewerId: reviewer.userId });
    await deletePlaceContent(database, placeId);
    await insertAuditEntry(database, reviewer.userId, 'removePlace', submission, removal);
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
    if (!(await findUser(database, userId))) {
      throw new ApiError('not_found', `userId ${userId} does not exist`);
    }
    await updateUser(database, userId, { suspendedAt: suspension.isSuspended ? new Date() : null });
    const action = suspension.isSuspended ? 'suspendMember' : 'reinstateMember';
    await insertAuditEntry(database, reviewer.userId, action, { id: userId, placeId: null }, suspension);
  });
}

async function removePhoto(transaction: Context, photoId: string): Promise<void> {
  const [photo] = await findPhotosByIds(transaction.database, [photoId]);
  if (photo) {
    await publishEvent(transaction, { type: 'photoRemoved', placeId: photo.placeId, photoId });
    await deletePhoto(transaction.database, photoId);
  }
}

function upholdReport(
  transaction: Context,
  reviewer: Member,
  reportCase: ReportCaseRow,
  { note }: Removal,
): Promise<void> {
  switch (reportCase.targetType) {
    case 'place':
      return removePlace(transaction, reviewer, reportCase.targetId, { note });
    case 'photo':
      return removePhoto(transaction, reportCase.targetId);
    case 'comment':
      return setCommentHidden(transaction, reportCase.targetId, true);
    case 'member':
      return setSuspension(transaction, reviewer, reportCase.targetId, { isSuspended: true, note });
  }
}

export function decideReport(
  context: Context,
  reviewer: Member,
  caseId: string,
  decision: ReportDecision,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const reportCase = await requireReportCase(database, caseId);
    const { targetType, targetId, placeId } = reportCase;
    requireOtherAuthor(reviewer, reportCase.userId);
    if (!(await closeReportCase(database, caseId))) {
      throw createFieldError('status', 'is closed, expected open', 'conflict');
    }
    if (decision.action === 'uphold') {
      await upholdReport(transaction, reviewer, reportCase, decision);
    } else if (targetType === 'comment') {
      await setCommentHidden(transaction, targetId, false);
    }
    const action = decision.action === 'uphold' ? 'upholdReport' : 'dismissReport';
    await insertAuditEntry(
      database,
      reviewer.userId,
      action,
      { id: targetId, placeId },
      { ...decision, targetType },
    );
  });
}
