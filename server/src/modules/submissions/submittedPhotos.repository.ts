import sql, { type Sql } from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { SubmissionRow } from './submissions.repository.js';
import type { PhotoInput } from './submissions.schemas.js';

export type PhotoOwner = Pick<SubmissionRow, 'type' | 'id' | 'placeId'>;

function belongsToSubmission({ type, id, placeId }: PhotoOwner): Sql {
  return type === 'place'
    ? sql`place_id = ${placeId} AND photo_submission_id IS NULL`
    : sql`photo_submission_id = ${id}`;
}

/** Appends `photos` to those of the place, in order. */
export async function insertPhotos(
  database: Database,
  { type, id, placeId }: PhotoOwner,
  userId: string,
  photos: PhotoInput[],
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO photo (place_id, user_id, photo_submission_id, media_id, taken_year, position)
    SELECT ${placeId}, ${userId}, ${type === 'photos' ? id : null}, media_id, taken_year,
      ordinal + (SELECT coalesce(max(position), 0) FROM photo WHERE place_id = ${placeId})
    FROM unnest(${photos.map(photo => photo.mediaId)}::uuid[], ${photos.map(photo => photo.takenYear)}::integer[])
      WITH ORDINALITY AS input (media_id, taken_year, ordinal)`);
}

export async function deleteSubmittedPhotos(database: Database, submission: PhotoOwner): Promise<void> {
  await database.queryRows(sql`DELETE FROM photo WHERE ${belongsToSubmission(submission)}`);
}

/** Approves every photo of `submission` except `rejectedPhotoIds`. */
export function decideSubmittedPhotos(
  database: Database,
  submission: PhotoOwner,
  rejectedPhotoIds: string[],
): Promise<{ id: string; status: 'approved' | 'rejected' }[]> {
  const isRejected = sql`id = ANY(${rejectedPhotoIds})`;
  return database.queryRows(sql`
    UPDATE photo
    SET status = CASE WHEN ${isRejected} THEN 'rejected' ELSE 'approved' END,
      approved_at = CASE WHEN ${isRejected} THEN NULL ELSE now() END
    WHERE ${belongsToSubmission(submission)}
    RETURNING id, status`);
}

export async function countUnrejectedPhotos(database: Database, placeId: string): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM photo WHERE place_id = ${placeId} AND status <> 'rejected'`,
  );
  return count;
}
