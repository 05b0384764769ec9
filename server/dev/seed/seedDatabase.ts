import sql from 'sql-template-tag';
import { runTransaction, type Context } from '../../src/context.js';
import { SEED_MEMBERS } from './data/members.js';
import { seedAchievements } from './seedAchievements.js';
import { seedAdditions } from './seedAdditions.js';
import { seedComments, seedFrenchPlace } from './seedComments.js';
import { seedFeaturedPlaces } from './seedFeaturedPlaces.js';
import { seedFeed } from './seedFeed.js';
import { seedGeneratedPlaces } from './seedGeneratedPlaces.js';
import { seedImages } from './seedImages.js';
import { seedMembers } from './seedMembers.js';
import { seedNotifications } from './seedNotifications.js';
import { seedRatings } from './seedRatings.js';
import { seedReports } from './seedReports.js';
import { seedSubmissions } from './seedSubmissions.js';
import { seedTours } from './seedTours.js';

type SeedStep = (context: Context) => Promise<void>;

const SEED_STEPS: SeedStep[] = [
  seedMembers,
  seedImages,
  seedFeaturedPlaces,
  seedGeneratedPlaces,
  seedRatings,
  seedSubmissions,
  seedTours,
  seedFrenchPlace,
  seedComments,
  seedFeed,
  seedAdditions,
  seedReports,
  seedAchievements,
  // Last, because it reads the rows of the other steps.
  seedNotifications,
];

/** Fills the database in one transaction, unless it is already seeded. */
export async function seedDatabase(context: Context): Promise<void> {
  const seededRows = await context.database.queryRows(
    sql`SELECT FROM app_user WHERE id = ${SEED_MEMBERS.archive.id}`,
  );
  if (seededRows.length > 0) {
    return;
  }
  await runTransaction(context, async transaction => {
    for (const runStep of SEED_STEPS) {
      await runStep(transaction);
    }
  });
  // The map's index-only scans need a visibility map.
  await context.database.queryRows(sql`VACUUM ANALYZE`);
}
