import sql, { raw, type Sql } from 'sql-template-tag';
import { queryFirstRow, queryOneRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { PlaceStatus } from '../places/places.schemas.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { Submission, SubmissionCounts, SubmissionType, UpdateInput } from './submissions.schemas.js';

export interface SubmissionRow extends Omit<Submission, 'place' | 'photos' | 'reviewer'> {
  placeId: string;
  userId: string | null;
  reviewer: AuthorRow | null;
}

export interface Decision {
  reviewerId: string;
  reason?: string;
  note?: string | null;
}

const TABLE_BY_TYPE: Record<SubmissionType, Sql> = {
  place: raw('place'),
  photos: raw('photo_submission'),
  update: raw('place_update'),
};

// The photos that came with a place have no photo_submission_id.
const selectEarnedXp = sql`(
  SELECT coalesce(sum(amount), 0) FROM xp_entry
  WHERE xp_entry.user_id = submission.user_id AND NOT is_reversed AND source_id = ANY(submission.id || ARRAY(
    SELECT photo.id FROM photo
    WHERE photo.place_id = submission.place_id AND coalesce(photo_submission_id, photo.place_id) = submission.id)))`;

const selectSubmissions = sql`
  SELECT type, id, place_id, user_id, status, changes, note, reviewed_at, reject_reason, reject_note, created_at,
    ${selectAuthorJson(sql`submission.reviewed_by`)} AS reviewer, ${selectEarnedXp} AS xp
  FROM submission`;

export function findSubmission(database: Database, submissionId: string): Promise<SubmissionRow | undefined> {
  return queryFirstRow(database, sql`${selectSubmissions} WHERE id = ${submissionId}`);
}

/** Every change to a submission locks its place first, which serialises them without deadlocks. */
export async function findSubmissionForUpdate(
  database: Database,
  submissionId: string,
): Promise<SubmissionRow | undefined> {
  await database.queryRows(sql`
    SELECT FROM place WHERE id = (SELECT place_id FROM submission WHERE id = ${submissionId}) FOR NO KEY UPDATE`);
  return findSubmission(database, submissionId);
}

export function findOwnSubmissions(
  database: Database,
  userId: string,
  range: TimeRange,
): Promise<SubmissionRow[]> {
  return database.queryRows(sql`
    ${selectSubmissions}
    WHERE user_id = ${userId} AND status <> 'removed'
      ${selectNewestFirst(range)}`);
}

export function countOwnSubmissions(database: Database, userId: string): Promise<SubmissionCounts> {
  return queryOneRow(
    database,
    sql`
      SELECT count(*) FILTER (WHERE status = 'pending') AS pending_count, count(*) AS total_count
      FROM submission WHERE user_id = ${userId} AND status <> 'removed'`,
  );
}

/** Without a `decision`, the earlier one is cleared. */
export async function updateSubmissionStatus(
  database: Database,
  { type, id }: Pick<SubmissionRow, 'type' | 'id'>,
  status: PlaceStatus,
  decision?: Decision,
): Promise<void> {
  await database.queryRows(sql`
    UPDATE ${TABLE_BY_TYPE[type]}
    SET status = ${status}, reviewed_by = ${decision?.reviewerId}, reviewed_at = ${decision && new Date()},
      reject_reason = ${decision?.reason}, reject_note = ${decision?.note || null}
    WHERE id = ${id}`);
}

export function insertPhotoSubmission(
  database: Database,
  placeId: string,
  userId: string,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`INSERT INTO photo_submission (place_id, user_id) VALUES (${placeId}, ${userId}) RETURNING id`,
  );
}

export function insertPlaceUpdate(
  database: Database,
  placeId: string,
  userId: string,
  { changes, note }: UpdateInput,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO place_update (place_id, user_id, changes, note)
      VALUES (${placeId}, ${userId}, ${JSON.stringify(changes)}, ${note || null}) RETURNING id`,
  );
}
