import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { DomainEvent } from '../../events/domainEvent.js';
import { lockUser } from '../users/users.repository.js';
import { awardXp, findCountedCommentIds, setXpReversed, sumCommentXpOfToday } from './xp.repository.js';

export const PLACE_XP = 50;
export const PHOTO_XP = 10;
export const COMMENT_XP = 2;
const DAILY_COMMENT_XP_LIMIT = 20;

async function awardCommentXp(database: Database, userId: string, commentId: string): Promise<void> {
  await lockUser(database, userId);
  if ((await sumCommentXpOfToday(database, userId)) + COMMENT_XP <= DAILY_COMMENT_XP_LIMIT) {
    await awardXp(database, userId, 'comment', [commentId], COMMENT_XP);
  }
}

export async function applyXpRules({ database }: Context, event: DomainEvent): Promise<void> {
  if (event.type === 'placeApproved' && event.submitterId) {
    await awardXp(database, event.submitterId, 'place', [event.placeId], PLACE_XP);
    await awardXp(database, event.submitterId, 'photo', event.photoIds, PHOTO_XP);
  } else if (event.type === 'photosApproved' && event.submitterId) {
    await awardXp(database, event.submitterId, 'photo', event.photoIds, PHOTO_XP);
  } else if (event.type === 'commentCreated') {
    await awardCommentXp(database, event.userId, event.commentId);
  } else if (event.type === 'placeRemoved' || event.type === 'placeRestored') {
    const commentIds = await findCountedCommentIds(database, event.placeId);
    await setXpReversed(
      database,
      [event.placeId, ...event.photoIds, ...commentIds],
      event.type === 'placeRemoved',
    );
  } else if (event.type === 'photoRemoved' || event.type === 'photoRestored') {
    await setXpReversed(database, [event.photoId], event.type === 'photoRemoved');
  } else if (event.type === 'commentRemoved' || event.type === 'commentRestored') {
    await setXpReversed(database, [event.commentId], event.type === 'commentRemoved');
  }
}
