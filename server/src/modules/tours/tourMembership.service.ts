import { runTransaction, type Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { MINUTE_SECONDS } from '../../utils/duration.js';
import type { Member } from '../auth/viewer.js';
import {
  deleteTourMember,
  findTour,
  findTourIdByCode,
  insertTourMember,
  lockTour,
} from './tours.repository.js';
import type { Tour } from './tours.schemas.js';
import { getTour, getTourMembers, requireTour } from './tours.service.js';

const MAX_TOUR_MEMBER_COUNT = 100;
const WRONG_CODES_PER_MEMBER: RateLimit = {
  name: 'wrongTourCodes',
  maxCount: 10,
  windowSeconds: 15 * MINUTE_SECONDS,
};

async function requireTourIdByCode(
  { database, rateLimiter }: Context,
  member: Member,
  code: string,
): Promise<string> {
  await rateLimiter.consumeLimit(WRONG_CODES_PER_MEMBER, member.userId);
  const tourId = await findTourIdByCode(database, code);
  if (!tourId) {
    throw new ApiError('not_found', 'Tour not found', { fields: { code: 'matches no tour' } });
  }
  await rateLimiter.refundLimit(WRONG_CODES_PER_MEMBER, member.userId);
  return tourId;
}

/** Joining again, or joining one's own tour, changes nothing. */
export async function joinTour(context: Context, member: Member, code: string): Promise<Tour> {
  const { userId } = member;
  const tourId = await requireTourIdByCode(context, member, code);
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockTour(database, tourId);
    const tour = await findTour(database, tourId);
    if (tour && !getTourMembers(tour).some(tourMember => tourMember.id === userId)) {
      if (getTourMembers(tour).length >= MAX_TOUR_MEMBER_COUNT) {
        throw createFieldError('code', `belongs to a tour with ${MAX_TOUR_MEMBER_COUNT} members`, 'conflict');
      }
      await insertTourMember(database, tourId, userId);
      await publishEvent(transaction, { type: 'tourJoined', tourId, ownerId: tour.ownerId, userId });
    }
    return getTour(transaction, member, tourId);
  });
}

export async function leaveTour({ database }: Context, member: Member, tourId: string): Promise<void> {
  const tour = await requireTour(database, member, tourId);
  if (tour.ownerId === member.userId) {
    throw new ApiError('conflict', `The owner cannot leave tourId ${tourId}, only delete it`);
  }
  await deleteTourMember(database, tourId, member.userId);
}
