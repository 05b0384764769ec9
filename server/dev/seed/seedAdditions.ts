import type { Context } from '../../src/context.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { getSeedId } from './seedIds.js';
import { getSeedMediaId } from './seedImages.js';
import { getPastDate } from './seedValues.js';

const PHOTO_SETS = [
  {
    place: FEATURED_PLACES.velmoor,
    member: SEED_MEMBERS.ines,
    ageDays: 3.1,
    // The last one shows another place, which gives the reviewer a photo to reject.
    imageNames: ['transport-station-hall-2', 'transport-station-hall-3', 'transport-shipwreck-1'],
  },
  {
    place: FEATURED_PLACES.marrowby,
    member: SEED_MEMBERS.jonas,
    ageDays: 0.7,
    imageNames: ['residential-spiral-staircase-2'],
  },
];

const UPDATES = [
  {
    place_id: FEATURED_PLACES.halvorn.id,
    user_id: SEED_MEMBERS.elise.id,
    changes: {
      condition: 'ruined',
      description:
        'Two cooling towers stand over a flooded ash pond. The third collapsed in a storm, and its ring of columns shows from the lake path.',
    },
    note: 'Seen from the lake path last Sunday. The local paper reported it too.',
    created_at: getPastDate(1.6),
  },
  {
    place_id: FEATURED_PLACES.norrick.id,
    user_id: SEED_MEMBERS.matteo.id,
    changes: { yearAbandoned: FEATURED_PLACES.norrick.yearAbandoned + 2 },
    note: 'Goods trains ran for two more years, according to the railway’s yearbook.',
    created_at: getPastDate(0.3),
  },
];

/** Seeds the pending photo sets and suggested updates. */
export async function seedAdditions(context: Context): Promise<void> {
  for (const { place, member, ageDays, imageNames } of PHOTO_SETS) {
    const id = getSeedId(`photoSubmission:${place.id}`);
    const columns = { place_id: place.id, user_id: member.id, created_at: getPastDate(ageDays) };
    await insertRows(context, 'photo_submission', [{ id, ...columns }]);
    await insertRows(
      context,
      'photo',
      imageNames.map((imageName, position) => ({
        ...columns,
        photo_submission_id: id,
        media_id: getSeedMediaId(imageName),
        position,
        taken_year: 2025,
      })),
    );
  }
  await insertRows(context, 'place_update', UPDATES);
}
