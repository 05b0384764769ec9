import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { prepareStatement, type Database } from '../../database/database.js';
import type { Viewer } from '../auth/viewer.js';
import { categoryIdSchema } from '../places/places.schemas.js';
import { isPlaceUnlocked } from '../visibility/visibility.repository.js';
import type { CellGrid, CellKeyRange } from './grid.js';
import type { MapCluster, MapPin } from './map.schemas.js';
import { hasProFilter, type PlaceFilters } from './placeFilters.js';
import { getLocationColumns, matchesFilters, OBFUSCATED_LOCATION } from './placeConditions.repository.js';

/** The highest zoom in `map_cell`. Above it, a viewport holds few enough places to scan them. */
export const MAX_AGGREGATED_ZOOM = 8;

export interface CellRow {
  cellX: number;
  cellY: number;
  placeCount: number;
  proOnlyCount: number;
  categoryCounts: MapCluster['categoryCounts'];
  /** The centroid. */
  lat: number;
  lng: number;
  /** Set if the cell holds exactly one place. */
  pin: Omit<MapPin, 'cellX' | 'cellY'> | null;
}

export interface AggregatedCellRow extends CellRow {
  latDeviation: number;
  lngDeviation: number;
}

export interface ScannedCellRow extends CellRow {
  west: number;
  south: number;
  east: number;
  north: number;
}

const categorySums = categoryIdSchema.options.map(
  id => `'${id}', sum(place_count) FILTER (WHERE category_id = '${id}')`,
);
const CATEGORY_COUNTS = raw(`json_strip_nulls(json_build_object(${categorySums.join()}))`);

/** Selects the place of a `cell` row that holds one, whose `mapKey` is then the cell's `map_key_xor`. */
function selectPinJson(viewer: Viewer, mapKey: Sql, filters: PlaceFilters): Sql {
  const { lat, lng } = getLocationColumns(viewer);
  const isUnlocked = isPlaceUnlocked(viewer);
  return sql`CASE WHEN cell.place_count = 1 THEN (
    SELECT json_build_object(
      'id', id, 'lat', ${lat}, 'lng', ${lng}, 'categoryId', category_id,
      'locked', NOT ${isUnlocked}, 'name', CASE WHEN ${isUnlocked} THEN name END)
    FROM place WHERE ${mapKey} = cell.map_key_xor AND ${matchesFilters(filters)}
  ) END`;
}

/** Reads precomputed totals, so the cost does not depend on the number of places. Takes free filters only. */
export function findAggregatedCells(
  database: Database,
  viewer: Viewer,
  { zoom, columns, rows }: CellGrid,
  filters: PlaceFilters,
): Promise<AggregatedCellRow[]> {
  const { categoryIds, conditions, minRating = 0 } = filters;
  const statement = sql`
    WITH cell AS (
      SELECT cell_x, cell_y, sum(place_count) AS place_count, sum(pro_only_count) AS pro_only_count,
        ${CATEGORY_COUNTS} AS category_counts, bit_xor(map_key_xor) AS map_key_xor,
        sum(lat_sum) AS lat_sum, sum(lng_sum) AS lng_sum,
        sum(lat_square_sum) AS lat_square_sum, sum(lng_square_sum) AS lng_square_sum
      FROM map_cell
      WHERE zoom = ${zoom} AND condition = ANY(${conditions?.length ? conditions : ['any']})
        AND min_rating = ${minRating} AND place_count > 0
        AND cell_x = ANY(${columns}) AND cell_y BETWEEN ${rows[0]} AND ${rows.at(-1)}
        ${categoryIds?.length ? sql`AND category_id = ANY(${categoryIds})` : empty}
      GROUP BY cell_x, cell_y
    )
    SELECT cell_x, cell_y, place_count, pro_only_count, category_counts,
      lat_sum::float8 / place_count / 1e6 AS lat, lng_sum::float8 / place_count / 1e6 AS lng,
      sqrt((place_count * lat_square_sum - lat_sum * lat_sum)::float8) / place_count / 1e6 AS lat_deviation,
      sqrt((place_count * lng_square_sum - lng_sum * lng_sum)::float8) / place_count / 1e6 AS lng_deviation,
      ${selectPinJson(viewer, OBFUSCATED_LOCATION.mapKey, filters)} AS pin
    FROM cell ORDER BY cell_x, cell_y`;
  return database.queryRows(prepareStatement(statement));
}

/** Aggregates the places in `ranges` from a covering index. Takes every filter. */
export function findScannedCells(
  database: Database,
  viewer: Viewer,
  ranges: CellKeyRange[],
  filters: PlaceFilters,
): Promise<ScannedCellRow[]> {
  const { mapKey, lat, lng } = getLocationColumns(viewer);
  const statement = sql`
    WITH cell AS (
      SELECT x AS cell_x, y AS cell_y, sum(place_count)::integer AS place_count,
        sum(pro_only_count) AS pro_only_count, ${CATEGORY_COUNTS} AS category_counts,
        bit_xor(map_key_xor) AS map_key_xor,
        sum(lat_sum) / sum(place_count) AS lat, sum(lng_sum) / sum(place_count) AS lng,
        min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
      FROM json_to_recordset(${JSON.stringify(ranges)}) AS range (x integer, y integer, start bigint, "end" bigint),
      LATERAL (
        SELECT category_id, count(*)::integer AS place_count, sum(pro_only::integer)::integer AS pro_only_count,
          bit_xor(${mapKey}) AS map_key_xor, sum(${lat}) AS lat_sum, sum(${lng}) AS lng_sum,
          min(${lng}) AS west, min(${lat}) AS south, max(${lng}) AS east, max(${lat}) AS north
        FROM place
        WHERE ${mapKey} >= range.start AND ${mapKey} < range.end AND ${matchesFilters(filters)}
        GROUP BY category_id
      ) AS category
      GROUP BY x, y
    )
    SELECT cell_x, cell_y, place_count, pro_only_count, category_counts, lat, lng, west, south, east, north,
      ${selectPinJson(viewer, mapKey, filters)} AS pin
    FROM cell ORDER BY cell_x, cell_y`;
  // The planner hashes excludedPlaceIds only if it sees their values.
  return database.queryRows(hasProFilter(filters) ? statement : prepareStatement(statement));
}
