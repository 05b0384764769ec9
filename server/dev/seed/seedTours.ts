import type { Context } from '../../src/context.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { SEED_MEMBERS } from './data/members.js';
import { SEED_TOURS } from './data/tours.js';
import { insertRows } from './insertRows.js';
import { getSeedId } from './seedIds.js';
import { getPastDate } from './seedValues.js';

export async function seedTours(context: Context): Promise<void> {
  for (const [key, tour] of Object.entries(SEED_TOURS)) {
    const tourId = getSeedId(`tour:${key}`);
    await insertRows(context, 'tour', [
      {
        id: tourId,
        owner_id: SEED_MEMBERS[tour.owner].id,
        title: tour.title,
        theme: tour.theme,
        invite_code: tour.inviteCode,
        created_at: getPastDate(tour.ageDays),
      },
    ]);
    const placeRows = tour.places.map((placeKey, index) => ({
      tour_id: tourId,
      place_id: FEATURED_PLACES[placeKey].id,
      position: index + 1,
    }));
    const memberRows = tour.members.map((memberKey, index) => ({
      tour_id: tourId,
      user_id: SEED_MEMBERS[memberKey].id,
      joined_at: getPastDate(tour.ageDays - index - 1),
    }));
    await insertRows(context, 'tour_place', placeRows);
    await insertRows(context, 'tour_member', memberRows);
  }
}
