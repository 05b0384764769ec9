import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { Place, PlaceSummary } from './places.schemas.js';

export interface PlaceDetailRow extends Omit<Place, keyof PlaceSummary | 'author' | 'photos'> {
  id: string;
  author: AuthorRow | null;
}

/** Applies no visibility rule. `userId` selects the own rating and marks. */
export function findPlaceDetails(
  database: Database,
  placeIds: string[],
  userId: string | null,
): Promise<PlaceDetailRow[]> {
  const ownRows = sql`place_id = place.id AND user_id = ${userId}`;
  return database.queryRows(sql`
    SELECT id, description, description_lang, history, history_lang, source_credit, version, submitted_by,
      reject_reason, reject_note, created_at, updated_at,
      ${selectAuthorJson(sql`place.submitted_by`)} AS author,
      (SELECT stars FROM rating WHERE ${ownRows}) AS own_stars,
      EXISTS (SELECT FROM place_mark WHERE ${ownRows} AND type = 'saved') AS is_saved,
      EXISTS (SELECT FROM place_mark WHERE ${ownRows} AND type = 'visited') AS is_visited,
      (SELECT coalesce(json_agg(
          json_build_object('condition', condition, 'recordedAt', recorded_at) ORDER BY recorded_at DESC, id DESC
        ), '[]')
       FROM condition_record WHERE place_id = place.id) AS condition_history
    FROM place WHERE id = ANY(${placeIds})`);
}
