import { runTransaction, type Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import type { Member } from '../auth/viewer.js';
import { requireApprovedPlace } from '../visibility/visibility.service.js';
import { setContentHidden } from './hiding.service.js';
import { countNewReporters, findReportTarget, upsertReport } from './reports.repository.js';
import type { Report, ReportInput } from './reports.schemas.js';

const HIDING_REPORTER_COUNT = 3;
const REPORTS_PER_MEMBER: RateLimit = { name: 'reportsPerMember', maxCount: 50, windowSeconds: DAY_SECONDS };

export async function submitReport(context: Context, member: Member, input: ReportInput): Promise<Report> {
  const { targetType, targetId } = input;
  await context.rateLimiter.consumeLimit(REPORTS_PER_MEMBER, member.userId);
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    const target = await findReportTarget(database, targetType, targetId);
    if (!target) {
      throw new ApiError('not_found', `targetId ${targetId} is not an existing ${targetType}`);
    }
    if (target.placeId) {
      await requireApprovedPlace(database, member, target.placeId);
    }
    const { id } = await upsertReport(database, member.userId, { ...input, ...target });
    if (targetType === 'comment' && (await countNewReporters(database, targetId)) >= HIDING_REPORTER_COUNT) {
      await setContentHidden(transaction, 'comment', targetId, true);
    }
    return { ...input, id, status: 'open' };
  });
}

/** Puts a comment that looks like entry instructions in the review queue. It stays visible meanwhile. */
export async function flagComment(
  database: Database,
  comment: { id: string; placeId: string; userId: string },
): Promise<void> {
  const { id: targetId, placeId, userId } = comment;
  await upsertReport(database, null, {
    targetType: 'comment',
    targetId,
    reason: 'entry_instructions',
    placeId,
    userId,
  });
}
