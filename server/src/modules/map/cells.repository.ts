import sql, { empty, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { Viewer } from '../auth/viewer.js';
import { isPlaceUnlocked } from '../visibility/visibility.repository.js';
import type { CellGrid, CellKeyRange } from './grid.js';
import type { MapCluster, MapPin, PlaceFilters } from './map.schemas.js';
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
  return database.queryRows(sql`
    WITH category AS (
      SELECT cell_x, cell_y, category_id, sum(place_count)::integer AS place_count,
        sum(pro_only_count)::integer AS pro_only_count, bit_xor(map_key_xor) AS map_key_xor,
        sum(lat_sum::float8) AS lat_sum, sum(lng_sum::float8) AS lng_sum,
        sum(lat_square_sum) AS lat_square_sum, sum(lng_square_sum) AS lng_square_sum
      FROM map_cell
      WHERE zoom = ${zoom} AND condition = ANY(${conditions?.length ? conditions : ['any']})
        AND min_rating = ${minRating} AND place_count > 0
        AND cell_x = ANY(${columns}) AND cell_y BETWEEN ${rows[0]} AND ${rows.at(-1)}
        ${categoryIds?.length ? sql`AND category_id = ANY(${categoryIds})` : empty}
      GROUP BY cell_x, cell_y, category_id
    ), cell AS (
      SELECT cell_x, cell_y, sum(place_count) AS place_count, sum(pro_only_count) AS pro_only_count,
        json_object_agg(category_id, place_count) AS category_counts, bit_xor(map_key_xor) AS map_key_xor,
        sum(lat_sum)::bigint::numeric AS lat_sum, sum(lng_sum)::bigint::numeric AS lng_sum,
        sum(lat_square_sum) AS lat_square_sum, sum(lng_square_sum) AS lng_square_sum
      FROM category GROUP BY cell_x, cell_y
    )
    SELECT cell_x, cell_y, place_count, pro_only_count, category_counts,
      lat_sum::float8 / place_count / 1e6 AS lat, lng_sum::float8 / place_count / 1e6 AS lng,
      sqrt((place_count * lat_square_sum - lat_sum * lat_sum)::float8) / place_count / 1e6 AS lat_deviation,
      sqrt((place_count * lng_square_sum - lng_sum * lng_sum)::float8) / place_count / 1e6 AS lng_deviation,
      ${selectPinJson(viewer, OBFUSCATED_LOCATION.mapKey, filters)} AS pin
    FROM cell ORDER BY cell_x, cell_y`);
}

/** Aggregates the places in `ranges` from a covering index. Takes every filter. */
export function findScannedCells(
  database: Database,
  viewer: Viewer,
  ranges: CellKeyRange[],
  filters: PlaceFilters,
): Promise<ScannedCellRow[]> {
  const { mapKey, lat, lng } = getLocationColumns(viewer);
  return database.queryRows(sql`
    WITH category AS (
      SELECT x AS cell_x, y AS cell_y, category_id, count(*)::integer AS place_count,
        count(*) FILTER (WHERE pro_only)::integer AS pro_only_count, bit_xor(map_key) AS map_key_xor,
        sum(lat) AS lat_sum, sum(lng) AS lng_sum,
        min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
      FROM json_to_recordset(${JSON.stringify(ranges)}) AS range (x integer, y integer, start bigint, "end" bigint),
      LATERAL (
        SELECT category_id, pro_only, ${mapKey} AS map_key, ${lat} AS lat, ${lng} AS lng FROM place
        WHERE ${mapKey} >= range.start AND ${mapKey} < range.end AND ${matchesFilters(filters)}
        -- Without this fence, a selective filter makes the planner compare every place with every range.
        OFFSET 0
      ) AS member
      GROUP BY x, y, category_id
    ), cell AS (
      SELECT cell_x, cell_y, sum(place_count) AS place_count, sum(pro_only_count) AS pro_only_count,
        json_object_agg(category_id, place_count) AS category_counts, bit_xor(map_key_xor) AS map_key_xor,
        sum(lat_sum) / sum(place_count) AS lat, sum(lng_sum) / sum(place_count) AS lng,
        min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
      FROM category GROUP BY cell_x, cell_y
    )
    SELECT cell_x, cell_y, place_count, pro_only_count, category_counts, lat, lng, west, south, east, north,
      ${selectPinJson(viewer, mapKey, filters)} AS pin
    FROM cell ORDER BY cell_x, cell_y`);
}
