import sql, { empty, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { Viewer } from '../auth/viewer.js';
import type { BoundingBox, KeyRange } from './grid.js';
import type { MapCursor } from './map.schemas.js';
import type { PlaceFilters } from './placeFilters.js';
import { getLocationColumns, isInBoundingBox, matchesFilters } from './placeConditions.repository.js';

export interface AreaSelection {
  bbox: BoundingBox;
  /** Cover `bbox`, and may extend beyond it. */
  ranges: KeyRange[];
  filters: PlaceFilters;
}

/** Ordering by `range.ordinality` is ordering by key, and lets a `LIMIT` stop before the later ranges. */
function selectRanges(ranges: KeyRange[]): Sql {
  const sortedRanges = ranges.toSorted((left, right) => left.start - right.start);
  return sql`ROWS FROM (json_to_recordset(${JSON.stringify(sortedRanges)}) AS (start bigint, "end" bigint))
    WITH ORDINALITY AS range`;
}

function isSelected(viewer: Viewer, { bbox, filters }: AreaSelection): Sql {
  const location = getLocationColumns(viewer);
  return sql`${location.mapKey} >= range.start AND ${location.mapKey} < range.end
    AND ${isInBoundingBox(location, bbox)} AND ${matchesFilters(filters)}`;
}

export function findAreaPlaces(
  database: Database,
  viewer: Viewer,
  area: AreaSelection,
  rowCount: number,
  cursor?: MapCursor,
): Promise<{ mapKey: number; id: string }[]> {
  const { mapKey } = getLocationColumns(viewer);
  // Starting the ranges at the cursor keeps the index scan from passing over the earlier pages.
  const ranges = area.ranges
    .map(({ start, end }) => ({ start: Math.max(start, cursor?.[0] ?? 0), end }))
    .filter(({ start, end }) => start < end);
  return database.queryRows(sql`
    SELECT member.* FROM ${selectRanges(ranges)}, LATERAL (
      SELECT ${mapKey} AS map_key, id FROM place
      WHERE ${isSelected(viewer, area)} ${cursor ? sql`AND (${mapKey} > ${cursor[0]} OR id > ${cursor[1]})` : empty}
      ORDER BY 1, 2 LIMIT ${rowCount}
    ) AS member
    ORDER BY range.ordinality, map_key, id LIMIT ${rowCount}`);
}

export function countPlacesByYear(
  database: Database,
  viewer: Viewer,
  area: AreaSelection,
): Promise<{ year: number; placeCount: number }[]> {
  // `OFFSET 0` keeps the planner from flattening the subquery, so each range is one index scan.
  return database.queryRows(sql`
    SELECT year, count(*) AS place_count FROM ${selectRanges(area.ranges)}, LATERAL (
      SELECT year_abandoned AS year FROM place
      WHERE year_abandoned IS NOT NULL AND ${isSelected(viewer, area)} OFFSET 0
    ) AS member
    GROUP BY year`);
}
