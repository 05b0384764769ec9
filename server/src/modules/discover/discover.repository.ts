import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import { categoryIdSchema, type CategoryId } from '../places/places.schemas.js';

/** The values that order a row, as JSON. */
export type SortKey = (string | number)[];

export interface DiscoverRow {
  photoId: string;
  placeId: string;
  sortKey: SortKey;
}

export interface RowSelection {
  /** `locked` selects the Pro-only places for a viewer who may not see them. */
  access: 'all' | 'free' | 'locked';
  categoryId?: CategoryId;
  /** The rows follow the one with this key. */
  afterKey: SortKey | null;
  rowCount: number;
}

export interface Circle {
  lat: number;
  lng: number;
  radiusMeters: number;
}

const PRO_ONLY_VALUES = { all: [false, true], free: [false], locked: [true] };

const isPhotographed = sql`status = 'approved' AND photo_count > 0`;
const joinCover = sql`
  CROSS JOIN LATERAL (
    SELECT id AS photo_id FROM photo WHERE place_id = candidate.id AND status = 'approved' ORDER BY position, id LIMIT 1
  ) AS cover`;

/** One index range per category and tier. Merging their first rows serves every filter from one index. */
function selectIndexRanges({ access, categoryId }: RowSelection): Sql {
  const categoryIds = categoryId ? [categoryId] : categoryIdSchema.options;
  return sql`
    unnest(${categoryIds}::text[]) AS range_category_id
    CROSS JOIN unnest(${PRO_ONLY_VALUES[access]}::boolean[]) AS range_pro_only`;
}

/** Every photo, by `discover_priority` and then newest first. */
export function findNewestPhotos(database: Database, selection: RowSelection): Promise<DiscoverRow[]> {
  const { afterKey, rowCount } = selection;
  const order = sql`ORDER BY discover_priority DESC, approved_at DESC, id DESC LIMIT ${rowCount}`;
  return database.queryRows(sql`
    SELECT id AS photo_id, place_id,
      json_build_array(discover_priority, to_char(approved_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), id)
        AS sort_key
    FROM (
      SELECT range_photo.* FROM ${selectIndexRanges(selection)}
      CROSS JOIN LATERAL (
        SELECT id, place_id, discover_priority, approved_at FROM photo
        WHERE discover_category_id = range_category_id AND discover_pro_only = range_pro_only
          ${afterKey ? sql`AND (discover_priority, approved_at, id) < (${join(afterKey)})` : empty}
        ${order}
      ) AS range_photo
      ${order}
    ) AS candidate
    ${order}`);
}

/** The cover of each place, best rated first. */
export function findBestRatedCovers(database: Database, selection: RowSelection): Promise<DiscoverRow[]> {
  const { afterKey, rowCount } = selection;
  const order = sql`ORDER BY rating DESC, rating_count DESC, id DESC LIMIT ${rowCount}`;
  return database.queryRows(sql`
    SELECT photo_id, id AS place_id, json_build_array(rating, rating_count, id) AS sort_key
    FROM (
      SELECT range_place.* FROM ${selectIndexRanges(selection)}
      CROSS JOIN LATERAL (
        SELECT id, coalesce(rating_avg, 0) AS rating, rating_count FROM place
        WHERE ${isPhotographed} AND category_id = range_category_id AND pro_only = range_pro_only
          ${afterKey ? sql`AND (coalesce(rating_avg, 0), rating_count, id) < (${join(afterKey)})` : empty}
        ${order}
      ) AS range_place
      ${order}
    ) AS candidate
    ${joinCover}
    ${order}`);
}

/** The cover of each place in `circle`, nearest first. A locked place counts at its obfuscated location. */
export function findNearestCovers(
  database: Database,
  { access, categoryId, afterKey, rowCount }: RowSelection,
  { lat, lng, radiusMeters }: Circle,
): Promise<DiscoverRow[]> {
  const center = sql`ST_Point(${lng}, ${lat}, 4326)::geography`;
  const location =
    access === 'locked' ? sql`ST_Point(obfuscated_lng, obfuscated_lat, 4326)::geography` : sql`location`;
  // The inner query walks the index outwards and stops at `rowCount`. A radius or an id order inside it would
  // let the planner sort the whole circle. WITH TIES keeps equal distances together for the outer order.
  return database.queryRows(sql`
    SELECT photo_id, id AS place_id, json_build_array(distance, id) AS sort_key
    FROM (
      SELECT id, ${location} <-> ${center} AS distance FROM place
      WHERE ${isPhotographed}
        ${access === 'all' ? empty : sql`AND pro_only = ${access === 'locked'}`}
        ${categoryId ? sql`AND category_id = ${categoryId}` : empty}
        ${afterKey ? sql`AND (${location} <-> ${center}, id) > (${join(afterKey)})` : empty}
      ORDER BY distance FETCH FIRST ${rowCount} ROWS WITH TIES
    ) AS candidate
    ${joinCover}
    WHERE distance <= ${radiusMeters}
    ORDER BY distance, id LIMIT ${rowCount}`);
}

/** The best-rated free places that have photos from two different years. */
export async function findComparablePlaceIds(database: Database, rowCount: number): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM place WHERE status = 'approved' AND NOT pro_only AND first_photo_year < last_photo_year
    ORDER BY coalesce(rating_avg, 0) DESC, rating_count DESC, id DESC LIMIT ${rowCount}`);
  return rows.map(row => row.id);
}
