import sql, { type Sql } from 'sql-template-tag';
import { createAssignments } from '../../database/assignments.js';
import { queryFirstRow, queryOneRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { Tour, TourCounts, TourInput, TourListQuery } from './tours.schemas.js';

export interface TourRow extends Omit<Tour, 'places' | 'members'> {
  /** The places that are on the map, in order. */
  placeIds: string[];
  owner: AuthorRow;
  joinedMembers: AuthorRow[];
}

const selectTours = sql`
  SELECT id, owner_id, title, theme, invite_code, created_at, ${selectAuthorJson(sql`tour.owner_id`)} AS owner,
    ARRAY(
      SELECT place_id FROM tour_place JOIN place ON place.id = place_id
      WHERE tour_id = tour.id AND place.status = 'approved' ORDER BY position
    ) AS place_ids,
    ARRAY(
      SELECT ${selectAuthorJson(sql`tour_member.user_id`)} FROM tour_member WHERE tour_id = tour.id ORDER BY joined_at
    ) AS joined_members
  FROM tour`;

function selectTourIds(userId: string, role?: TourListQuery['role']): Sql {
  const ownIds = sql`SELECT id FROM tour WHERE owner_id = ${userId}`;
  const joinedIds = sql`SELECT tour_id FROM tour_member WHERE user_id = ${userId}`;
  return role ? { owner: ownIds, member: joinedIds }[role] : sql`${ownIds} UNION ALL ${joinedIds}`;
}

export function findTour(database: Database, tourId: string): Promise<TourRow | undefined> {
  return queryFirstRow(database, sql`${selectTours} WHERE id = ${tourId}`);
}

export function findToursOfUser(
  database: Database,
  userId: string,
  role: TourListQuery['role'],
  range: TimeRange,
): Promise<TourRow[]> {
  return database.queryRows(sql`
    ${selectTours}
    WHERE id = ANY(ARRAY(${selectTourIds(userId, role)}))
      ${selectNewestFirst(range)}`);
}

export function countTours(database: Database, userId: string): Promise<Omit<TourCounts, 'freeTourLimit'>> {
  return queryOneRow(
    database,
    sql`
      SELECT (SELECT count(*) FROM (${selectTourIds(userId, 'owner')}) own) AS own_count,
        (SELECT count(*) FROM (${selectTourIds(userId, 'member')}) joined) AS joined_count`,
  );
}

export async function lockTour(database: Database, tourId: string): Promise<void> {
  await database.queryRows(sql`SELECT FROM tour WHERE id = ${tourId} FOR UPDATE`);
}

export async function findTourIdByCode(database: Database, inviteCode: string): Promise<string | undefined> {
  return (
    await queryFirstRow<{ id: string }>(database, sql`SELECT id FROM tour WHERE invite_code = ${inviteCode}`)
  )?.id;
}

export function insertTour(
  database: Database,
  ownerId: string,
  { title, theme }: TourInput,
  inviteCode: string,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`INSERT INTO tour (owner_id, title, theme, invite_code) VALUES (${ownerId}, ${title}, ${theme}, ${inviteCode}) RETURNING id`,
  );
}

export async function updateTour(
  database: Database,
  tourId: string,
  columns: Partial<TourInput & { inviteCode: string }>,
): Promise<void> {
  if (Object.keys(columns).length > 0) {
    await database.queryRows(sql`UPDATE tour SET ${createAssignments(columns)} WHERE id = ${tourId}`);
  }
}

export async function deleteTourRow(database: Database, tourId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM tour WHERE id = ${tourId}`);
}

export async function insertTourMember(database: Database, tourId: string, userId: string): Promise<void> {
  await database.queryRows(sql`INSERT INTO tour_member (tour_id, user_id) VALUES (${tourId}, ${userId})`);
}

export async function deleteTourMember(database: Database, tourId: string, userId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM tour_member WHERE tour_id = ${tourId} AND user_id = ${userId}`);
}

export async function replaceTourPlaces(
  database: Database,
  tourId: string,
  placeIds: string[],
): Promise<void> {
  await database.queryRows(sql`DELETE FROM tour_place WHERE tour_id = ${tourId}`);
  await database.queryRows(sql`
    INSERT INTO tour_place (tour_id, place_id, position)
    SELECT ${tourId}, place_id, position FROM unnest(${placeIds}::uuid[]) WITH ORDINALITY AS input (place_id, position)`);
}
