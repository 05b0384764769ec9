import sql from 'sql-template-tag';
import type { Context } from '../../src/context.js';
import { insertCommentItem } from '../../src/modules/feed/feed.repository.js';
import { SEED_THREADS } from './data/comments.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { getSeedCommentId } from './seedComments.js';

export async function seedFeed({ database }: Context): Promise<void> {
  const placeIds = Object.values(FEATURED_PLACES).map(place => place.id);
  for (const threadKey of Object.keys(SEED_THREADS)) {
    await insertCommentItem(database, getSeedCommentId(threadKey));
  }
  // One find is dated just now, so that the first screen shows each type of item.
  await database.queryRows(sql`
    INSERT INTO feed_item (id, type, place_id, user_id, pro_only, created_at)
    SELECT id, 'place', id, submitted_by, pro_only,
      CASE WHEN id = ${FEATURED_PLACES.greyholt.id} THEN now() - interval '18 minutes' ELSE reviewed_at END
    FROM place WHERE id = ANY(${placeIds})`);
  await database.queryRows(sql`
    INSERT INTO feed_item (id, type, place_id, user_id, photo_ids, pro_only, created_at)
    SELECT photo.id, 'photos', place_id, user_id, ARRAY[photo.id], pro_only, approved_at
    FROM photo JOIN place ON place.id = place_id
    WHERE place_id = ANY(${placeIds}) AND photo.status = 'approved' AND user_id <> submitted_by`);
}
