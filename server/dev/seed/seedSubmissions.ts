import type { Context } from '../../src/context.js';
import { getCountryCode } from '../../src/modules/places/countryCode.js';
import { SEED_MEMBERS } from './data/members.js';
import { SEED_SUBMISSIONS, type SeedSubmission } from './data/submissions.js';
import { insertRows } from './insertRows.js';
import { getSeedId } from './seedIds.js';
import { storeSeedImage } from './seedImages.js';
import { getPastDate } from './seedValues.js';

export async function seedSubmissions(context: Context): Promise<void> {
  const submissions: SeedSubmission[] = Object.values(SEED_SUBMISSIONS);
  await insertRows(context, 'place', submissions.map(createPlaceRow));
  for (const submission of submissions) {
    await insertPhotos(context, submission);
  }
}

function createPlaceRow(submission: SeedSubmission): object {
  const { rejection, ageDays } = submission;
  return {
    id: submission.id,
    name: submission.name,
    category_id: submission.categoryId,
    condition: 'decaying',
    lat: submission.lat,
    lng: submission.lng,
    country_code: getCountryCode(submission),
    description: submission.description,
    year_abandoned: submission.yearAbandoned,
    status: rejection ? 'rejected' : 'pending',
    submitted_by: SEED_MEMBERS[submission.submitter].id,
    reviewed_by: rejection && SEED_MEMBERS.ruben.id,
    reviewed_at: rejection && getPastDate(ageDays - 1),
    reject_reason: rejection?.reason,
    reject_note: rejection?.note,
    created_at: getPastDate(ageDays),
    updated_at: getPastDate(ageDays),
  };
}

/** A submitter can attach only their own uploads when editing, so these photos get media of their own. */
async function insertPhotos(context: Context, submission: SeedSubmission): Promise<void> {
  const userId = SEED_MEMBERS[submission.submitter].id;
  for (const [position, imageName] of submission.imageNames.entries()) {
    const mediaId = getSeedId(`media:${submission.id}:${position}`);
    const media = await storeSeedImage(context, imageName, mediaId);
    await insertRows(context, 'media', [{ ...media, user_id: userId }]);
    await insertRows(context, 'photo', [
      {
        place_id: submission.id,
        user_id: userId,
        media_id: mediaId,
        position,
        taken_year: 2025 + position,
        created_at: getPastDate(submission.ageDays),
      },
    ]);
  }
}
