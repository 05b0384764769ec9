import type { Viewer } from '../auth/viewer.js';
import type { AggregatedCellRow, CellRow } from './cells.repository.js';
import { getCellBoundingBox, type BoundingBox } from './grid.js';
import type { MapCluster, MapMarkers } from './map.schemas.js';

/** Clusters are rounded to five decimals, about a metre, to keep replies small. */
const UNITS_PER_DEGREE = 1e5;
/** `map_cell` rounds coordinates to six decimals. */
const AGGREGATE_ERROR_DEGREES = 1e-6;
/** An exact location lies in the same zoom-13 tile as its obfuscated one. */
const MAX_OBFUSCATION_DEGREES = 360 / 2 ** 13;

export type BoundedCellRow = CellRow & { bbox: BoundingBox };

/**
 * A minimum cannot be maintained under deletion, so `map_cell` has none. By Samuelson's inequality, each of n
 * values lies within √(n - 1) standard deviations of their mean. The bound is exact for two places.
 */
export function getAggregatedBoundingBox(row: AggregatedCellRow, zoom: number, viewer: Viewer): BoundingBox {
  const margin =
    viewer.hasFullAccess && row.proOnlyCount > 0 ? MAX_OBFUSCATION_DEGREES : AGGREGATE_ERROR_DEGREES;
  const latOffset = row.latDeviation * Math.sqrt(row.placeCount - 1) + margin;
  const lngOffset = row.lngDeviation * Math.sqrt(row.placeCount - 1) + margin;
  const [west, south, east, north] = getCellBoundingBox({ x: row.cellX, y: row.cellY }, zoom);
  return [
    Math.max(west, row.lng - lngOffset),
    Math.max(south, row.lat - latOffset),
    Math.min(east, row.lng + lngOffset),
    Math.min(north, row.lat + latOffset),
  ];
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

function roundDown(degrees: number): number {
  const rounded = roundDegrees(degrees);
  return rounded <= degrees ? rounded : roundDegrees(rounded - 1 / UNITS_PER_DEGREE);
}

function roundUp(degrees: number): number {
  return -roundDown(-degrees);
}

function toCluster(row: BoundedCellRow, viewer: Viewer): MapCluster {
  const [west, south, east, north] = row.bbox;
  return {
    cellX: row.cellX,
    cellY: row.cellY,
    lat: roundDegrees(row.lat),
    lng: roundDegrees(row.lng),
    placeCount: row.placeCount,
    lockedCount: viewer.hasFullAccess ? 0 : row.proOnlyCount,
    categoryCounts: row.categoryCounts,
    bbox: [roundDown(west), roundDown(south), roundUp(east), roundUp(north)],
  };
}

export function toMapMarkers(rows: BoundedCellRow[], zoom: number, viewer: Viewer): MapMarkers {
  const proOnlyCount = rows.reduce((sum, row) => sum + row.proOnlyCount, 0);
  return {
    zoom,
    placeCount: rows.reduce((sum, row) => sum + row.placeCount, 0),
    lockedCount: viewer.hasFullAccess ? 0 : proOnlyCount,
    clusters: rows.filter(row => !row.pin).map(row => toCluster(row, viewer)),
    places: rows.flatMap(({ pin, cellX, cellY }) => (pin ? { ...pin, cellX, cellY } : [])),
  };
}
