import type { Context } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import type { ListedPlace } from '../places/places.schemas.js';
import { getListedPlaces } from '../visibility/visibility.service.js';
import { countPlacesByYear, findAreaPlaces, type AreaSelection } from './area.repository.js';
import { findAggregatedCells, findScannedCells, MAX_AGGREGATED_ZOOM } from './cells.repository.js';
import { getAggregatedBoundingBox, toMapMarkers, type BoundedCellRow } from './clusters.js';
import {
  getCellGrid,
  getCircleBoundingBox,
  intersectKeyRanges,
  listKeyRanges,
  MAX_ZOOM,
  type BoundingBox,
  type CellGrid,
  type CellKeyRange,
} from './grid.js';
import {
  mapCursorSchema,
  type MapArea,
  type MapListQuery,
  type MapMarkers,
  type MapQuery,
  type YearHistogram,
} from './map.schemas.js';
import { authorizeFilters, hasProFilter, type PlaceFilters } from './placeFilters.js';

/** The cells of 40 tiles, which cover a tablet. */
const MAX_CELL_COUNT = 640;
/** The cells of a phone's screen. */
const DEFAULT_CELL_COUNT = 128;
/** More cells follow the edge of an area more closely, and each costs an index lookup. */
const COVERING_CELL_COUNT = 256;

const FIRST_BUCKET_YEAR = 1895;
const YEARS_PER_BUCKET = 5;

function getCoveringGrid(bbox: BoundingBox): CellGrid {
  return getCellGrid(bbox, MAX_ZOOM, COVERING_CELL_COUNT);
}

/** The key ranges of `grid`, without the parts that are far outside the radius filter. */
function listScanRanges(grid: CellGrid, { radius }: PlaceFilters): CellKeyRange[] {
  const ranges = listKeyRanges(grid);
  if (!radius) {
    return ranges;
  }
  const circleBbox = getCircleBoundingBox(radius.lat, radius.lng, radius.kilometers);
  return intersectKeyRanges(ranges, listKeyRanges(getCoveringGrid(circleBbox)));
}

export function selectArea(bbox: BoundingBox, filters: PlaceFilters): AreaSelection {
  return { bbox, filters, ranges: listScanRanges(getCoveringGrid(bbox), filters) };
}

async function listOccupiedCells(
  { database }: Context,
  viewer: Viewer,
  grid: CellGrid,
  filters: PlaceFilters,
): Promise<BoundedCellRow[]> {
  if (grid.zoom <= MAX_AGGREGATED_ZOOM && !hasProFilter(filters)) {
    const rows = await findAggregatedCells(database, viewer, grid, filters);
    return rows.map(row => ({ ...row, bbox: getAggregatedBoundingBox(row, grid.zoom, viewer) }));
  }
  const rows = await findScannedCells(database, viewer, listScanRanges(grid, filters), filters);
  return rows.map(row => ({ ...row, bbox: [row.west, row.south, row.east, row.north] }));
}

export async function getMapMarkers(context: Context, viewer: Viewer, query: MapQuery): Promise<MapMarkers> {
  const filters = authorizeFilters(viewer, query);
  const grid =
    query.zoom === undefined
      ? getCellGrid(query.bbox, MAX_ZOOM, DEFAULT_CELL_COUNT)
      : getCellGrid(query.bbox, Math.floor(query.zoom), MAX_CELL_COUNT);
  return toMapMarkers(await listOccupiedCells(context, viewer, grid, filters), grid.zoom, viewer);
}

export async function listMapPlaces(
  context: Context,
  viewer: Viewer,
  query: MapListQuery,
): Promise<Page<ListedPlace>> {
  const area = selectArea(query.bbox, authorizeFilters(viewer, query));
  const cursor = decodeCursor(mapCursorSchema, query.cursor);
  const rows = await findAreaPlaces(context.database, viewer, area, query.limit + 1, cursor);
  const { items, nextCursor } = createPage(rows, query.limit, row => [row.mapKey, row.id]);
  const placeIds = items.map(row => row.id);
  return { items: await getListedPlaces(context, viewer, placeIds), nextCursor };
}

function getBucketIndex(year: number): number {
  return Math.max(0, Math.floor((year - FIRST_BUCKET_YEAR) / YEARS_PER_BUCKET));
}

export async function getYearHistogram(
  context: Context,
  viewer: Viewer,
  query: MapArea,
): Promise<YearHistogram> {
  if (!viewer.hasFullAccess) {
    throw new ApiError('pro_required', 'The year histogram needs Pro');
  }
  const filters = { ...authorizeFilters(viewer, query), minYear: undefined, maxYear: undefined };
  const totals = await countPlacesByYear(context.database, viewer, selectArea(query.bbox, filters));
  const bucketCount = getBucketIndex(new Date().getUTCFullYear()) + 1;
  const buckets = Array.from({ length: bucketCount }, (_, index) => ({
    startYear: FIRST_BUCKET_YEAR + index * YEARS_PER_BUCKET,
    placeCount: totals
      .filter(total => getBucketIndex(total.year) === index)
      .reduce((sum, total) => sum + total.placeCount, 0),
  }));
  return { buckets };
}
