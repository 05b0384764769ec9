import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import { toAuthor } from '../users/author.js';
import type { Author } from '../users/users.schemas.js';
import { requireUser } from '../users/users.service.js';
import { findInviter, insertAcceptedInvite } from './invites.repository.js';

export const NEW_MEMBER_DAYS = 7;
const INVITE_ATTEMPTS: RateLimit = { name: 'inviteAttempts', maxCount: 10, windowSeconds: DAY_SECONDS };

/** Returns the inviter. */
export async function acceptInvite(context: Context, userId: string, code: string): Promise<Author> {
  await context.rateLimiter.consumeLimit(INVITE_ATTEMPTS, userId);
  return runTransaction(context, async transaction => {
    const { database, config } = transaction;
    const user = await requireUser(database, userId);
    if (Date.now() - Date.parse(user.createdAt) > NEW_MEMBER_DAYS * DAY_SECONDS * 1000) {
      throw new ApiError('conflict', `The account is older than ${NEW_MEMBER_DAYS} days`);
    }
    const inviter = await findInviter(database, code);
    if (!inviter) {
      throw createFieldError('code', 'is not an invite code', 'not_found');
    }
    if (inviter.id === userId || Date.parse(inviter.createdAt) > Date.parse(user.createdAt)) {
      throw createFieldError('code', 'must belong to a member who joined earlier', 'conflict');
    }
    if (!(await insertAcceptedInvite(database, userId, inviter.id))) {
      throw new ApiError('conflict', 'The member has already accepted an invite');
    }
    await publishEvent(transaction, { type: 'inviteAccepted', inviterId: inviter.id, userId });
    return toAuthor(config, inviter);
  });
}
