import type { BoundingBox } from '../../../services/geo';
import type { MapViewport } from '../../../services/mapView';
import { normalizeBbox } from '../../../utils/geo/bbox';
import { countTiles, getTileRange, getTileRangeBbox, type TileRange } from '../../../utils/geo/tiles';

/** The server returns one marker per cell. A cell is a tile of the zoom two levels higher. */
export const CELL_ZOOM_OFFSET = 2;
/** The server answers at a lower zoom above 640 cells, and a tile has 16. */
const MAX_TILE_COUNT = 40;
/** Markers just outside the viewport take part in the layout, so that those inside do not change on a pan. */
const MARGIN_CELL_COUNT = 2;
/** The server includes each cell that a box touches, so a box ends this many points inside its edge cells. */
const EDGE_INSET = 0.01;
/** A native camera set to zoom 10 may report 9.9999. */
export const ZOOM_TOLERANCE = 0.01;

export interface MarkerGrid {
  zoom: number;
  /** The whole tiles to load. */
  tileRange: TileRange;
  /** The whole cells on screen. Unlike the viewport, its centre does not reveal the device position. */
  visibleBbox: BoundingBox;
}

export function getRequestBbox(range: TileRange): BoundingBox {
  return getTileRangeBbox(range, EDGE_INSET);
}

function getSurroundingTiles(cells: TileRange): TileRange {
  const z = cells.z - CELL_ZOOM_OFFSET;
  const lastIndex = 2 ** z - 1;
  const getTileIndex = (cellIndex: number): number => Math.floor(cellIndex / 2 ** CELL_ZOOM_OFFSET);
  const firstColumn = getTileIndex(cells.minX - MARGIN_CELL_COUNT);
  const columnSpan = getTileIndex(cells.maxX + MARGIN_CELL_COUNT) - firstColumn;
  const minX = columnSpan >= lastIndex ? 0 : (firstColumn + 2 ** z) % 2 ** z;
  return {
    z,
    minX,
    maxX: minX + Math.min(columnSpan, lastIndex),
    minY: Math.max(getTileIndex(cells.minY - MARGIN_CELL_COUNT), 0),
    maxY: Math.min(getTileIndex(cells.maxY + MARGIN_CELL_COUNT), lastIndex),
  };
}

function createGrid(bbox: BoundingBox, zoom: number): MarkerGrid {
  const cells = getTileRange(bbox, zoom + CELL_ZOOM_OFFSET);
  const tileRange = getSurroundingTiles(cells);
  return countTiles(tileRange) > MAX_TILE_COUNT
    ? createGrid(bbox, zoom - 1)
    : { zoom, tileRange, visibleBbox: getRequestBbox(cells) };
}

/** Markers are regrouped only at whole zoom levels. */
export function getMarkerZoom(cameraZoom: number): number {
  return Math.max(0, Math.floor(cameraZoom + ZOOM_TOLERANCE));
}

export function getMarkerGrid({ camera, bbox }: MapViewport): MarkerGrid {
  return createGrid(normalizeBbox(bbox), getMarkerZoom(camera.zoom));
}
