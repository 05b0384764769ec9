import type { Context } from '../../context.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import { findAreaPlaces } from '../map/area.repository.js';
import { EARTH_RADIUS_KILOMETERS, type BoundingBox } from '../map/grid.js';
import { mapCursorSchema } from '../map/map.schemas.js';
import { selectArea } from '../map/map.service.js';
import { readMediaFile } from '../media/mediaFiles.js';
import { getMediaKey } from '../media/mediaUrls.js';
import type { Place } from '../places/places.schemas.js';
import { loadPlaceDetails } from '../places/places.service.js';
import { findListedPlaces } from '../visibility/visibility.repository.js';
import { findPhotoMediaIds } from './regions.repository.js';
import {
  MAX_PLACE_COUNT,
  MAX_SIDE_KILOMETERS,
  type RegionEstimate,
  type RegionPlacesQuery,
} from './regions.schemas.js';
import { listRegionTiles } from './regionTiles.js';
import { estimateBytes } from './sampling.js';

const TILE_SAMPLE_SIZE = 16;
const PLACE_SAMPLE_SIZE = 50;
const PHOTO_SAMPLE_SIZE = 24;
const KILOMETERS_PER_DEGREE = (EARTH_RADIUS_KILOMETERS * Math.PI) / 180;

/** The width is measured through the centre. */
function getSideKilometers([west, south, east, north]: BoundingBox): number {
  const lngSpan = east - west + (west > east ? 360 : 0);
  const widthDegrees = lngSpan * Math.cos(((south + north) / 2) * (Math.PI / 180));
  return Math.round(Math.max(widthDegrees, north - south) * KILOMETERS_PER_DEGREE);
}

function authorizeRegion(viewer: Viewer, bbox: BoundingBox): void {
  if (!viewer.hasFullAccess) {
    throw new ApiError('pro_required', 'Offline regions need Pro');
  }
  if (getSideKilometers(bbox) > MAX_SIDE_KILOMETERS) {
    throw createFieldError('bbox', `must not exceed ${MAX_SIDE_KILOMETERS} km on a side`);
  }
}

async function listPlaceIds({ database }: Context, viewer: Viewer, bbox: BoundingBox): Promise<string[]> {
  const rows = await findAreaPlaces(database, viewer, selectArea(bbox, {}), MAX_PLACE_COUNT + 1);
  if (rows.length > MAX_PLACE_COUNT) {
    throw createFieldError('bbox', `must not hold more than ${MAX_PLACE_COUNT} places`);
  }
  return rows.map(row => row.id);
}

async function loadPlaces(context: Context, viewer: Viewer, placeIds: string[]): Promise<Place[]> {
  return loadPlaceDetails(context, viewer, await findListedPlaces(context.database, viewer, placeIds));
}

async function sumFileBytes(files: Promise<Buffer | null>[]): Promise<number> {
  return (await Promise.all(files)).reduce((sum, file) => sum + (file?.length ?? 0), 0);
}

/** Sizes differ tenfold between sea and city, so each part is extrapolated from real files of the region. */
export async function getRegionEstimate(
  context: Context,
  viewer: Viewer,
  bbox: BoundingBox,
): Promise<RegionEstimate> {
  authorizeRegion(viewer, bbox);
  const placeIds = await listPlaceIds(context, viewer, bbox);
  const mediaIds = await findPhotoMediaIds(context.database, placeIds);
  const tiles = listRegionTiles(bbox, context.tiles.styles.light.maxNativeZoom);
  const [tileBytes, textBytes, photoBytes] = await Promise.all([
    estimateBytes(tiles, TILE_SAMPLE_SIZE, sample =>
      sumFileBytes(sample.map(tile => context.tiles.loadTile(tile))),
    ),
    estimateBytes(placeIds, PLACE_SAMPLE_SIZE, async sample =>
      Buffer.byteLength(JSON.stringify(await loadPlaces(context, viewer, sample))),
    ),
    estimateBytes(mediaIds, PHOTO_SAMPLE_SIZE, sample =>
      sumFileBytes(sample.map(id => readMediaFile(context.mediaStorage, getMediaKey(id, 'thumbnail')))),
    ),
  ]);
  return {
    sideKilometers: getSideKilometers(bbox),
    placeCount: placeIds.length,
    placeBytes: textBytes + photoBytes,
    tileBytes,
    maxZoom: Math.max(0, ...tiles.map(tile => tile.z)),
    tileKeys: tiles.map(({ style, z, x, y }) => `${style}/${z}/${x}/${y}`),
  };
}

export async function listRegionPlaces(
  context: Context,
  viewer: Viewer,
  { bbox, limit, ...query }: RegionPlacesQuery,
): Promise<Page<Place>> {
  authorizeRegion(viewer, bbox);
  const cursor = decodeCursor(mapCursorSchema, query.cursor);
  if (!cursor) {
    // Refuses a region that holds too many places before any of it is sent.
    await listPlaceIds(context, viewer, bbox);
  }
  const rows = await findAreaPlaces(context.database, viewer, selectArea(bbox, {}), limit + 1, cursor);
  const { items, nextCursor } = createPage(rows, limit, row => [row.mapKey, row.id]);
  const placeIds = items.map(row => row.id);
  return { items: await loadPlaces(context, viewer, placeIds), nextCursor };
}
