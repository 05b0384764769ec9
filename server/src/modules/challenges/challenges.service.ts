import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import type { Page } from '../../http/pagination.js';
import { VISITOR, type Member } from '../auth/viewer.js';
import { findListedPlaces } from '../visibility/visibility.repository.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import { findActiveChallenges, insertChallenge } from './challenges.repository.js';
import type { Challenge, ChallengeInput } from './challenges.schemas.js';

export async function listChallenges(context: Context, member: Member): Promise<Page<Challenge>> {
  const rows = await findActiveChallenges(context.database, member.userId);
  const placeIds = rows.flatMap(row => row.targets.map(target => target.placeId));
  const placesById = await getListedPlacesById(context, member, placeIds);
  const challenges = rows.map(row => ({
    ...row,
    targets: row.targets.flatMap(({ placeId, photoIds }) => {
      const place = placesById.get(placeId);
      return place ? { place, isCompleted: photoIds.length > 0 } : [];
    }),
  }));
  return { items: challenges.filter(challenge => challenge.targets.length > 0), nextCursor: null };
}

/** Returns the id of the new challenge. */
export async function createChallenge(database: Database, input: ChallengeInput): Promise<string> {
  const places = await findListedPlaces(database, VISITOR, input.targetPlaceIds);
  const unknownId = input.targetPlaceIds.find(placeId => !places.some(place => place.id === placeId));
  if (unknownId) {
    throw createFieldError('targetPlaceIds', `${unknownId} is not an approved place`);
  }
  return (await insertChallenge(database, input)).id;
}
