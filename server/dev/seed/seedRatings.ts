import sql from 'sql-template-tag';
import type { Context } from '../../src/context.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { pickInteger } from './seedValues.js';

const { mara, nadia, ruben, archive } = SEED_MEMBERS;
// The test logins have rated nothing, so that rating can be tried on any place.
const RATER_IDS = Object.values(SEED_MEMBERS)
  .filter(member => ![mara, nadia, ruben, archive].includes(member))
  .map(member => member.id);

export async function seedRatings(context: Context): Promise<void> {
  const places = await context.database.queryRows<{ id: string }>(
    sql`SELECT id FROM place WHERE status = 'approved' ORDER BY id`,
  );
  const targetRatings = new Map(Object.values(FEATURED_PLACES).map(place => [place.id, place.targetRating]));
  const ratings = places.flatMap(({ id }) => {
    const targetRating = targetRatings.get(id);
    return targetRating ? createFeaturedRatings(id, targetRating) : createSparseRatings(id);
  });
  await insertRows(context, 'rating', ratings);
}

function createFeaturedRatings(placeId: string, targetRating: number): object[] {
  const fiveStarCount = Math.round((targetRating - 4) * RATER_IDS.length);
  return RATER_IDS.map((userId, index) => ({
    place_id: placeId,
    user_id: userId,
    stars: index < fiveStarCount ? 5 : 4,
  }));
}

function createSparseRatings(placeId: string): object[] {
  return RATER_IDS.filter(userId => pickInteger(`${placeId}:${userId}`, 1, 10) === 1).map(userId => ({
    place_id: placeId,
    user_id: userId,
    stars: pickInteger(`${userId}:${placeId}`, 3, 5),
  }));
}
