import { runTransaction, type Context } from '../../context.js';
import { createFieldError } from '../../http/apiError.js';
import type { Member } from '../auth/viewer.js';
import { setContentHidden } from '../reports/hiding.service.js';
import { insertAuditEntry } from './auditLog.repository.js';
import { requireOtherAuthor } from './decision.service.js';
import { closeReportCase, lockReportCase, type ReportCaseRow } from './moderation.repository.js';
import { deletePlace, removePhoto, setSuspension } from './moderation.service.js';
import type { AuditAction, ReportDecision } from './review.schemas.js';
import { requireReportCase } from './reviewDetail.service.js';

type ReportAction = ReportDecision['action'];

const AUDIT_ACTIONS: Record<ReportAction, AuditAction> = {
  dismiss: 'dismissReport',
  uphold: 'upholdReport',
  restore: 'restoreContent',
  remove: 'removeContent',
};

function requireApplicableAction(
  { status, isHidden, targetType }: ReportCaseRow,
  action: ReportAction,
): void {
  if (action === 'remove' && targetType !== 'place' && targetType !== 'photo') {
    throw createFieldError('action', `is remove, which does not apply to a ${targetType}`);
  }
  const isOpen = status === 'open';
  const isApplicable = { dismiss: isOpen, uphold: isOpen, restore: isHidden, remove: isOpen || isHidden };
  if (!isApplicable[action]) {
    throw createFieldError(
      'status',
      `is ${status} and isHidden is ${isHidden}, which excludes ${action}`,
      'conflict',
    );
  }
}

async function applyDecision(
  transaction: Context,
  reviewer: Member,
  { targetType, targetId }: ReportCaseRow,
  { action, note }: ReportDecision,
): Promise<void> {
  if (targetType === 'member') {
    if (action === 'uphold') {
      await setSuspension(transaction, reviewer, targetId, { isSuspended: true, note });
    }
  } else if (action !== 'remove') {
    await setContentHidden(transaction, targetType, targetId, action === 'uphold');
  } else if (targetType === 'place') {
    await deletePlace(transaction, reviewer, targetId);
  } else {
    await removePhoto(transaction, targetId);
  }
}

export function decideReport(
  context: Context,
  reviewer: Member,
  reportCaseId: string,
  decision: ReportDecision,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockReportCase(database, reportCaseId);
    const reportCase = await requireReportCase(database, reportCaseId);
    const { targetType, targetId, placeId } = reportCase;
    requireOtherAuthor(reviewer, reportCase.userId);
    requireApplicableAction(reportCase, decision.action);
    await closeReportCase(database, reportCaseId);
    await applyDecision(transaction, reviewer, reportCase, decision);
    await insertAuditEntry(
      database,
      reviewer.userId,
      AUDIT_ACTIONS[decision.action],
      { id: targetId, placeId },
      { ...decision, targetType, reportCaseId },
    );
  });
}
