import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import type { Member } from '../auth/viewer.js';
import { requireApprovedPlace } from '../visibility/visibility.service.js';
import { getRatingSummary, upsertRating } from './ratings.repository.js';
import type { RatingSummary } from './ratings.schemas.js';

export function ratePlace(
  context: Context,
  member: Member,
  placeId: string,
  stars: number,
): Promise<RatingSummary> {
  return runTransaction(context, async transaction => {
    await requireApprovedPlace(transaction.database, member, placeId);
    await upsertRating(transaction.database, placeId, member.userId, stars);
    await publishEvent(transaction, { type: 'placeRated', placeId, userId: member.userId });
    return getRatingSummary(transaction.database, placeId);
  });
}
