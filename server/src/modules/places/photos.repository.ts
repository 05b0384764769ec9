import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import { isPhotoHidden, selectMediaJson } from '../media/mediaReference.repository.js';
import type { MediaRow } from '../media/mediaUrls.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { Photo } from './places.schemas.js';

export interface PhotoRow extends Pick<Photo, 'id' | 'takenYear' | 'status' | 'createdAt'> {
  placeId: string;
  photoSubmissionId: string | null;
  /** Itself or with its place. */
  isHidden: boolean;
  media: MediaRow;
  author: AuthorRow;
}

function findPhotos(database: Database, condition: Sql): Promise<PhotoRow[]> {
  return database.queryRows(sql`
    SELECT id, place_id, photo_submission_id, taken_year, status, created_at, ${isPhotoHidden} AS is_hidden,
      ${selectMediaJson(sql`photo.media_id`)} AS media, ${selectAuthorJson(sql`photo.user_id`)} AS author
    FROM photo WHERE ${condition} ORDER BY position, id`);
}

/** The approved photos, and for a place that is not approved, those that were submitted with it. */
export function findPlacePhotos(database: Database, placeIds: string[]): Promise<PhotoRow[]> {
  return findPhotos(
    database,
    sql`place_id = ANY(${placeIds}) AND (status = 'approved' OR (status = 'pending' AND photo_submission_id IS NULL))`,
  );
}

export function findSubmissionPhotos(database: Database, photoSubmissionIds: string[]): Promise<PhotoRow[]> {
  return findPhotos(database, sql`photo_submission_id = ANY(${photoSubmissionIds})`);
}

export function findPhotosByIds(database: Database, photoIds: string[]): Promise<PhotoRow[]> {
  return findPhotos(database, sql`id = ANY(${photoIds})`);
}
