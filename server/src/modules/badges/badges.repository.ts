import sql, { type Sql } from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { Metric } from './badgeRules.js';
import type { BadgeId } from './badges.schemas.js';

// Bounds the cost of the badges that compare a member's photos with each other.
const RECENT_PHOTO_COUNT = 1000;

export interface EarnedBadge {
  id: string;
  badgeId: BadgeId;
  isSeen: boolean;
  earnedAt: string;
}

/** One row per unit of progress. */
function selectMetricRows(metric: Metric, userId: string): Sql {
  const photos = sql`(
    SELECT place_id, taken_year FROM photo WHERE user_id = ${userId} AND status = 'approved'
    ORDER BY created_at DESC LIMIT ${RECENT_PHOTO_COUNT}) photo`;
  const rowsByMetric: Record<Metric, Sql> = {
    places: sql`SELECT FROM place WHERE submitted_by = ${userId} AND status = 'approved'`,
    photos: sql`SELECT FROM ${photos}`,
    yearsOfOnePlace: sql`SELECT DISTINCT dense_rank() OVER (PARTITION BY place_id ORDER BY taken_year) FROM ${photos}`,
    countries: sql`SELECT DISTINCT country_code FROM ${photos} JOIN place ON place.id = place_id WHERE country_code IS NOT NULL`,
    categories: sql`SELECT DISTINCT category_id FROM ${photos} JOIN place ON place.id = place_id`,
    comments: sql`SELECT FROM comment WHERE user_id = ${userId} AND deleted_at IS NULL AND NOT hidden`,
    ratings: sql`SELECT FROM rating WHERE user_id = ${userId}`,
    updates: sql`SELECT FROM place_update WHERE user_id = ${userId} AND status = 'approved'`,
    challenges: sql`SELECT FROM xp_entry WHERE user_id = ${userId} AND source_type = 'challenge' AND NOT is_reversed`,
  };
  return rowsByMetric[metric];
}

export async function countProgress(
  database: Database,
  userId: string,
  metric: Metric,
  maxCount: number,
): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM (${selectMetricRows(metric, userId)} LIMIT ${maxCount}) progress`,
  );
  return count;
}

export function findEarnedBadges(database: Database, userId: string): Promise<EarnedBadge[]> {
  return database.queryRows(sql`
    SELECT id, badge_id, is_seen, earned_at FROM user_badge WHERE user_id = ${userId} ORDER BY earned_at, badge_id`);
}

/** Returns the badges that the member did not have yet. */
export function insertBadges(
  database: Database,
  userId: string,
  badgeIds: BadgeId[],
): Promise<EarnedBadge[]> {
  return database.queryRows(sql`
    INSERT INTO user_badge (user_id, badge_id) SELECT ${userId}, unnest(${badgeIds}::text[])
    ON CONFLICT DO NOTHING RETURNING id, badge_id, is_seen, earned_at`);
}

export async function updateBadgesSeen(
  database: Database,
  userId: string,
  badgeIds: BadgeId[],
): Promise<void> {
  await database.queryRows(sql`
    UPDATE user_badge SET is_seen = true WHERE user_id = ${userId} AND badge_id = ANY(${badgeIds})`);
}
