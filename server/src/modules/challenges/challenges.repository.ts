import sql, { type Sql } from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { Challenge, ChallengeInput } from './challenges.schemas.js';

const MAX_ACTIVE_COUNT = 20;

export interface ChallengeRow extends Omit<Challenge, 'targets'> {
  /** The targets that are still on the map, with the member's approved photos from the challenge's period. */
  targets: { placeId: string; photoIds: string[] }[];
}

function selectChallenges(userId: string): Sql {
  return sql`
    SELECT id, title, xp_reward, ends_at, ARRAY(
      SELECT json_build_object('placeId', place.id, 'photoIds', ARRAY(
        SELECT photo.id FROM photo
        WHERE place_id = place.id AND user_id = ${userId} AND photo.status = 'approved'
          AND photo.created_at BETWEEN starts_at AND ends_at))
      FROM place WHERE place.id = ANY(target_place_ids) AND place.status = 'approved'
      ORDER BY array_position(target_place_ids, place.id)
    ) AS targets
    FROM challenge`;
}

export function findActiveChallenges(database: Database, userId: string): Promise<ChallengeRow[]> {
  return database.queryRows(sql`
    ${selectChallenges(userId)} WHERE ends_at > now() ORDER BY ends_at, id LIMIT ${MAX_ACTIVE_COUNT}`);
}

/** Includes ended challenges, because a photo that was sent in time can be approved later. */
export function findChallengesOfPlace(
  database: Database,
  userId: string,
  placeId: string,
): Promise<ChallengeRow[]> {
  return database.queryRows(
    sql`${selectChallenges(userId)} WHERE target_place_ids @> ARRAY[${placeId}::uuid]`,
  );
}

/** The members who have completed a target of a challenge that also targets `placeId`. */
export async function findParticipantIds(database: Database, placeId: string): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(sql`
    SELECT DISTINCT user_id FROM challenge JOIN photo ON place_id = ANY(target_place_ids)
    WHERE target_place_ids @> ARRAY[${placeId}::uuid] AND status = 'approved'
      AND photo.created_at BETWEEN starts_at AND ends_at
    ORDER BY user_id`);
  return rows.map(row => row.userId);
}

export function insertChallenge(database: Database, challenge: ChallengeInput): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO challenge (title, target_place_ids, xp_reward, ends_at)
      VALUES (${JSON.stringify(challenge.title)}, ${challenge.targetPlaceIds}, ${challenge.xpReward}, ${challenge.endsAt})
      RETURNING id`,
  );
}
