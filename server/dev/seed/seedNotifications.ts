import sql from 'sql-template-tag';
import type { Context } from '../../src/context.js';
import { PHOTO_XP, PLACE_XP } from '../../src/modules/xp/xp.events.js';

const MAX_COUNT_PER_TYPE = 2;
const UNREAD_COUNT = 3;

/** Derives each member's latest notifications from the seeded replies, decisions, badges and tours. */
export async function seedNotifications({ database }: Context): Promise<void> {
  await database.queryRows(sql`
    WITH event (user_id, actor_id, type, target_id, place_id, details, created_at) AS (
      SELECT parent.user_id, reply.user_id, 'reply', reply.id, reply.place_id, '{}'::jsonb, reply.created_at
      FROM comment reply JOIN comment parent ON parent.id = reply.parent_id
      UNION ALL
      SELECT submitted_by, reviewed_by, status, id, id,
        jsonb_strip_nulls(jsonb_build_object(
          'submissionType', 'place', 'rejectReason', reject_reason, 'rejectNote', reject_note,
          'xp', CASE WHEN status = 'approved' THEN ${PLACE_XP} + ${PHOTO_XP} * (
            SELECT count(*) FROM photo WHERE place_id = place.id AND user_id = submitted_by) END)),
        reviewed_at
      FROM place WHERE status IN ('approved', 'rejected') AND reviewed_by IS NOT NULL
      UNION ALL
      SELECT user_id, NULL, 'badge', id, NULL, jsonb_build_object('badgeId', badge_id), earned_at FROM user_badge
      UNION ALL
      SELECT owner_id, user_id, 'tourJoin', tour.id, NULL, '{}', joined_at
      FROM tour JOIN tour_member ON tour_id = tour.id
    ), ranked_event AS (
      SELECT *, row_number() OVER (PARTITION BY user_id, type ORDER BY created_at DESC) AS type_rank
      FROM event WHERE user_id IS NOT NULL AND user_id IS DISTINCT FROM actor_id
    )
    INSERT INTO notification (user_id, actor_id, type, target_id, place_id, details, created_at, is_read)
    SELECT user_id, actor_id, type, target_id, place_id, details, created_at,
      row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC) > ${UNREAD_COUNT}
    FROM ranked_event WHERE type_rank <= ${MAX_COUNT_PER_TYPE}`);
}
