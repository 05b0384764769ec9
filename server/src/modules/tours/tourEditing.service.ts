import { runTransaction, type Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import { createInviteCode } from '../../utils/tokens.js';
import type { Member } from '../auth/viewer.js';
import { lockUser } from '../users/users.repository.js';
import { requireApprovedPlace } from '../visibility/visibility.service.js';
import {
  countTours,
  deleteTourRow,
  findTourIdByCode,
  insertTour,
  lockTour,
  replaceTourPlaces,
  updateTour,
  type TourRow,
} from './tours.repository.js';
import { MAX_TOUR_PLACE_COUNT, TOUR_CODE_LENGTH, type Tour, type TourInput } from './tours.schemas.js';
import { FREE_TOUR_LIMIT, getTour, requireTour } from './tours.service.js';

const TOURS_PER_MEMBER: RateLimit = { name: 'toursPerMember', maxCount: 100, windowSeconds: DAY_SECONDS };

async function createUnusedCode(database: Database): Promise<string> {
  const code = createInviteCode(TOUR_CODE_LENGTH);
  return (await findTourIdByCode(database, code)) ? createUnusedCode(database) : code;
}

async function lockOwnTour(database: Database, member: Member, tourId: string): Promise<TourRow> {
  await lockTour(database, tourId);
  const tour = await requireTour(database, member, tourId);
  if (tour.ownerId !== member.userId) {
    throw new ApiError('forbidden', `Only the owner can change tourId ${tourId}`);
  }
  return tour;
}

function editOwnTour(
  context: Context,
  member: Member,
  tourId: string,
  applyEdit: (database: Database, tour: TourRow) => Promise<void>,
): Promise<Tour> {
  return runTransaction(context, async transaction => {
    await applyEdit(transaction.database, await lockOwnTour(transaction.database, member, tourId));
    return getTour(transaction, member, tourId);
  });
}

export async function createTour(context: Context, member: Member, input: TourInput): Promise<Tour> {
  await context.rateLimiter.consumeLimit(TOURS_PER_MEMBER, member.userId);
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockUser(database, member.userId);
    if (!member.hasFullAccess && (await countTours(database, member.userId)).ownCount >= FREE_TOUR_LIMIT) {
      throw new ApiError('pro_required', `A free member can own at most ${FREE_TOUR_LIMIT} tours`);
    }
    const { id } = await insertTour(database, member.userId, input, await createUnusedCode(database));
    return getTour(transaction, member, id);
  });
}

export function changeTour(
  context: Context,
  member: Member,
  tourId: string,
  changes: Partial<TourInput>,
): Promise<Tour> {
  return editOwnTour(context, member, tourId, database => updateTour(database, tourId, changes));
}

export function regenerateTourCode(context: Context, member: Member, tourId: string): Promise<Tour> {
  return editOwnTour(context, member, tourId, async database =>
    updateTour(database, tourId, { inviteCode: await createUnusedCode(database) }),
  );
}

export function addTourPlace(
  context: Context,
  member: Member,
  tourId: string,
  placeId: string,
): Promise<Tour> {
  return editOwnTour(context, member, tourId, async (database, tour) => {
    await requireApprovedPlace(database, member, placeId);
    const placeIds = [...new Set([...tour.placeIds, placeId])];
    if (placeIds.length > MAX_TOUR_PLACE_COUNT) {
      throw createFieldError(
        'placeId',
        `would exceed ${MAX_TOUR_PLACE_COUNT} places in this tour`,
        'conflict',
      );
    }
    await replaceTourPlaces(database, tourId, placeIds);
  });
}

export function removeTourPlace(
  context: Context,
  member: Member,
  tourId: string,
  placeId: string,
): Promise<Tour> {
  return editOwnTour(context, member, tourId, (database, tour) =>
    replaceTourPlaces(
      database,
      tourId,
      tour.placeIds.filter(tourPlaceId => tourPlaceId !== placeId),
    ),
  );
}

/** Tolerates a stale order: unknown ids are ignored, and places that it omits keep their order at the end. */
export function reorderTour(
  context: Context,
  member: Member,
  tourId: string,
  order: string[],
): Promise<Tour> {
  return editOwnTour(context, member, tourId, (database, tour) => {
    const knownIds = order.filter(placeId => tour.placeIds.includes(placeId));
    return replaceTourPlaces(database, tourId, [...new Set([...knownIds, ...tour.placeIds])]);
  });
}

export function deleteTour(context: Context, member: Member, tourId: string): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    await lockOwnTour(database, member, tourId);
    await deleteTourRow(database, tourId);
  });
}
