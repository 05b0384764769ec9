import sql, { empty, join, type Sql } from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { TimeRange } from '../../database/keyset.js';
import { DUPLICATE_RADIUS_METERS } from '../submissions/duplicates.repository.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { ReviewCounts, ReviewItem, ReviewItemType } from './review.schemas.js';

export interface ReviewItemRow extends Pick<
  ReviewItem,
  'type' | 'id' | 'isEdited' | 'hasDuplicate' | 'createdAt'
> {
  placeId: string | null;
  author: AuthorRow | null;
  /** The text that the member wrote, for screening. */
  submittedText: string | null;
}

const SELECT_BY_TYPE: Record<ReviewItemType, Sql> = {
  place: sql`
    SELECT id, id AS place_id, submitted_by AS user_id, created_at, concat_ws(' ', name, description, history) AS text
    FROM place WHERE status = 'pending'`,
  photos: sql`SELECT id, place_id, user_id, created_at, NULL AS text FROM photo_submission WHERE status = 'pending'`,
  update: sql`SELECT id, place_id, user_id, created_at, changes::text AS text FROM place_update WHERE status = 'pending'`,
  report: sql`SELECT id, place_id, user_id, created_at, NULL AS text FROM report_case WHERE status = 'open'`,
};

function selectOldestItems(type: ReviewItemType, reviewerId: string, { cursor, rowCount }: TimeRange): Sql {
  return sql`(
    SELECT ${type}::text AS type, * FROM (${SELECT_BY_TYPE[type]}) item
    WHERE user_id IS DISTINCT FROM ${reviewerId}
      ${cursor ? sql`AND (created_at, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY created_at, id LIMIT ${rowCount})`;
}

export function findReviewItems(
  database: Database,
  reviewerId: string,
  types: ReviewItemType[],
  range: TimeRange,
): Promise<ReviewItemRow[]> {
  const oldestOfEachType = types.map(type => selectOldestItems(type, reviewerId, range));
  return database.queryRows(sql`
    SELECT item.type, item.id, item.place_id, item.created_at, item.text AS submitted_text,
      ${selectAuthorJson(sql`item.user_id`)} AS author,
      coalesce(place.version > 1, false) AS is_edited,
      EXISTS (
        SELECT FROM place other
        WHERE ST_DWithin(other.location, place.location, ${DUPLICATE_RADIUS_METERS})
          AND other.id <> place.id AND other.status IN ('approved', 'pending')
      ) AS has_duplicate
    FROM (SELECT * FROM (${join(oldestOfEachType, ' UNION ALL ')}) merged ORDER BY created_at, id LIMIT ${range.rowCount}) item
    LEFT JOIN place ON place.id = item.id
    ORDER BY item.created_at, item.id`);
}

export function countReviewItems(
  database: Database,
  reviewerId: string,
  maxCount: number,
): Promise<ReviewCounts> {
  const countItems = (type: ReviewItemType): Sql =>
    sql`(SELECT count(*) FROM ${selectOldestItems(type, reviewerId, { rowCount: maxCount })} counted)`;
  return queryOneRow(
    database,
    sql`
      SELECT ${countItems('place')} AS place, ${countItems('photos')} AS photos,
        ${countItems('update')} AS update, ${countItems('report')} AS report`,
  );
}
