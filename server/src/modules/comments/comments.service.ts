import { runTransaction, type Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { publishEvent } from '../../events/publishEvent.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { detectLanguage } from '../../i18n/detectLanguage.js';
import type { Member } from '../auth/viewer.js';
import { flagComment } from '../reports/reports.service.js';
import { hasEntryInstructions } from '../screening/entryInstructions.js';
import { deleteTranslations } from '../translations/translations.repository.js';
import { requireApprovedPlace } from '../visibility/visibility.service.js';
import { toComment } from './comment.js';
import { eraseComments, findComments, insertComment } from './comments.repository.js';
import type { Comment, CommentInput } from './comments.schemas.js';

export const COMMENTS_PER_MEMBER: RateLimit = { name: 'commentsPerMember', maxCount: 30, windowSeconds: 600 };

async function requireThreadId(
  database: Database,
  member: Member,
  placeId: string,
  parentId: string,
): Promise<string> {
  const [parent] = await findComments(database, member, [parentId]);
  if (!parent?.isReadable || parent.placeId !== placeId) {
    throw createFieldError('parentId', `is not a comment on placeId ${placeId}`, 'not_found');
  }
  return parent.parentId ?? parent.id;
}

export async function createComment(context: Context, member: Member, input: CommentInput): Promise<Comment> {
  const { placeId, body, parentId = null, kind = 'comment' } = input;
  const { userId } = member;
  await context.rateLimiter.consumeLimit(COMMENTS_PER_MEMBER, userId);
  return runTransaction(context, async transaction => {
    const { database, realtime, config } = transaction;
    await requireApprovedPlace(database, member, placeId);
    const comment = await insertComment(database, member, {
      placeId,
      userId,
      body,
      parentId: parentId && (await requireThreadId(database, member, placeId, parentId)),
      kind: parentId ? 'comment' : kind,
      lang: detectLanguage(body, member.language),
    });
    if (hasEntryInstructions(body)) {
      await flagComment(database, { id: comment.id, placeId, userId });
    }
    // The event names the comment that was answered, so that its author is the one who is notified.
    await publishEvent(transaction, {
      type: 'commentCreated',
      commentId: comment.id,
      placeId,
      userId,
      parentId,
    });
    realtime.emitEvent(database, `place:${placeId}`, { name: 'comment:new', id: comment.id, placeId });
    return toComment(config, comment);
  });
}

export function deleteComment(context: Context, member: Member, commentId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const [comment] = await eraseComments(transaction.database, member.userId, commentId);
    if (!comment) {
      throw new ApiError('not_found', `commentId ${commentId} does not exist for this user`);
    }
    await deleteTranslations(transaction.database, [commentId]);
    await publishEvent(transaction, { type: 'commentRemoved', commentId, placeId: comment.placeId });
  });
}

/** Call before deleting the account, whose XP and feed items go with it. Other members' replies stay. */
export async function deleteUserComments(database: Database, userId: string): Promise<void> {
  const comments = await eraseComments(database, userId);
  await deleteTranslations(
    database,
    comments.map(comment => comment.id),
  );
}
