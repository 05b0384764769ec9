/** The map is divided into cells of 64 points: at each zoom, the tiles of zoom + 2. */

export type BoundingBox = [west: number, south: number, east: number, north: number];

export interface Cell {
  x: number;
  y: number;
}

/** The cells that a bounding box touches. `columns` wraps around at the antimeridian. */
export interface CellGrid {
  zoom: number;
  columns: number[];
  rows: number[];
}

/** The Morton keys from `start` up to but excluding `end`. */
export interface KeyRange {
  start: number;
  end: number;
}

export type CellKeyRange = Cell & KeyRange;

export const MAX_ZOOM = 22;
export const EARTH_RADIUS_KILOMETERS = 6371.0088;

const MAX_MERCATOR_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

function countColumns(zoom: number): number {
  return 4 * 2 ** zoom;
}

function getCell(lat: number, lng: number, zoom: number): Cell {
  const columnCount = countColumns(zoom);
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const mercatorY = 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return {
    x: Math.min(Math.floor(((lng + 180) / 360) * columnCount), columnCount - 1),
    y: Math.floor(mercatorY * columnCount),
  };
}

/** The first and last rows extend to the poles, because they hold the places beyond Web Mercator's range. */
export function getCellBoundingBox({ x, y }: Cell, zoom: number): BoundingBox {
  const columnCount = countColumns(zoom);
  const getLng = (column: number): number => (column / columnCount) * 360 - 180;
  const getLat = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / columnCount))) / RADIANS_PER_DEGREE;
  return [getLng(x), y === columnCount - 1 ? -90 : getLat(y + 1), getLng(x + 1), y === 0 ? 90 : getLat(y)];
}

/** Returns the cells of `bbox` at the highest zoom, up to `maxZoom`, that has at most `maxCellCount` of them. */
export function getCellGrid(bbox: BoundingBox, maxZoom: number, maxCellCount: number): CellGrid {
  const [west, south, east, north] = bbox;
  for (let zoom = maxZoom; ; zoom -= 1) {
    const first = getCell(north, west, zoom);
    const last = getCell(south, east, zoom);
    const columnCount = countColumns(zoom);
    const width = Math.min(last.x - first.x + 1 + (west > east ? columnCount : 0), columnCount);
    const height = last.y - first.y + 1;
    if (zoom === 0 || width * height <= maxCellCount) {
      return {
        zoom,
        columns: Array.from({ length: width }, (_, index) => (first.x + index) % columnCount),
        rows: Array.from({ length: height }, (_, index) => first.y + index),
      };
    }
  }
}

function getKeyRange(x: number, y: number, zoom: number): CellKeyRange {
  // Reading a binary number in base 4 spreads its bits, which interleaves x and y.
  const mortonCode = parseInt(x.toString(2), 4) + 2 * parseInt(y.toString(2), 4);
  const keyCount = 4 ** (MAX_ZOOM - zoom);
  return { x, y, start: mortonCode * keyCount, end: (mortonCode + 1) * keyCount };
}

export function listKeyRanges({ zoom, columns, rows }: CellGrid): CellKeyRange[] {
  return columns.flatMap(x => rows.map(y => getKeyRange(x, y, zoom)));
}

/** Returns the parts of `ranges` that lie in one of `limits`. */
export function intersectKeyRanges(ranges: CellKeyRange[], limits: KeyRange[]): CellKeyRange[] {
  return ranges.flatMap(range =>
    limits
      .filter(limit => limit.start < range.end && limit.end > range.start)
      .map(limit => ({
        ...range,
        start: Math.max(range.start, limit.start),
        end: Math.min(range.end, limit.end),
      })),
  );
}

export function getCircleBoundingBox(lat: number, lng: number, kilometers: number): BoundingBox {
  const angle = kilometers / EARTH_RADIUS_KILOMETERS;
  const south = lat - angle / RADIANS_PER_DEGREE;
  const north = lat + angle / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) {
    return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  }
  const lngOffset = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const wrapLng = (value: number): number => ((value + 540) % 360) - 180;
  return [wrapLng(lng - lngOffset), south, wrapLng(lng + lngOffset), north];
}
