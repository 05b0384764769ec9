import sql from 'sql-template-tag';
import type { Context } from '../../src/context.js';
import { getBadges } from '../../src/modules/badges/badges.service.js';
import { COMMENT_XP, PHOTO_XP, PLACE_XP } from '../../src/modules/xp/xp.events.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { getPastDate, pickInteger } from './seedValues.js';

const { velmoor, stOrla, norrick, brackwater, aldenmere, marrowby, lunaris } = FEATURED_PLACES;

const CHALLENGES = [
  {
    title: { en: 'Winter light', de: 'Winterlicht', fr: 'Lumière d’hiver', es: 'Luz de invierno' },
    target_place_ids: [norrick.id, stOrla.id, velmoor.id],
    xp_reward: 150,
    remainingDays: 6.5,
  },
  {
    title: {
      en: 'Above the treeline',
      de: 'Über den Baumwipfeln',
      fr: 'Au-dessus des arbres',
      es: 'Sobre los árboles',
    },
    target_place_ids: [marrowby.id, aldenmere.id, brackwater.id, lunaris.id],
    xp_reward: 300,
    remainingDays: 27.5,
  },
];

/** The XP of the last 30 days is dated in this week, so that the weekly leaderboard is filled on a Monday too. */
async function seedXp({ database }: Context): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO xp_entry (user_id, source_type, source_id, amount, created_at)
    SELECT user_id, source_type, id, amount,
      CASE WHEN earned_at > now() - interval '30 days' THEN greatest(earned_at, date_trunc('week', now(), 'UTC')) ELSE earned_at END
    FROM (
      SELECT submitted_by AS user_id, 'place' AS source_type, id, ${PLACE_XP}::int AS amount, created_at AS earned_at
      FROM place WHERE status = 'approved'
      UNION ALL SELECT user_id, 'photo', id, ${PHOTO_XP}::int, approved_at FROM photo WHERE status = 'approved'
      UNION ALL SELECT user_id, 'comment', id, ${COMMENT_XP}::int, created_at FROM comment WHERE NOT hidden
    ) source
    WHERE user_id <> ${SEED_MEMBERS.archive.id}`);
}

async function seedBadges(context: Context): Promise<void> {
  for (const member of Object.values(SEED_MEMBERS).filter(({ id }) => id !== SEED_MEMBERS.archive.id)) {
    const badges = await getBadges(context.database, member.id);
    const rows = badges
      .filter(badge => !badge.earnedAt && badge.progress >= badge.target)
      .map(badge => ({
        user_id: member.id,
        badge_id: badge.id,
        is_seen: true,
        earned_at: getPastDate(pickInteger(`${member.id}:${badge.id}`, 2, 200)),
      }));
    await insertRows(context, 'user_badge', rows);
  }
}

async function seedEventBadges({ database }: Context): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO user_badge (user_id, badge_id, is_seen, earned_at)
    SELECT user_id, 'companion', true, joined_at FROM tour_member
    UNION ALL SELECT owner_id, 'guide', true, joined_at FROM tour_member JOIN tour ON tour.id = tour_id
    UNION ALL SELECT inviter_id, 'ambassador', true, created_at FROM accepted_invite
    ON CONFLICT DO NOTHING`);
}

export async function seedAchievements(context: Context): Promise<void> {
  await seedXp(context);
  await seedBadges(context);
  await seedEventBadges(context);
  await insertRows(
    context,
    'challenge',
    CHALLENGES.map(({ remainingDays, ...columns }) => ({
      ...columns,
      starts_at: getPastDate(10),
      ends_at: getPastDate(-remainingDays),
    })),
  );
}
