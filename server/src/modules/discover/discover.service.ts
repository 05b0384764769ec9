import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { decodeCursor, encodeCursor, timeCursorSchema, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import type { Viewer } from '../auth/viewer.js';
import { toPhoto } from '../places/photo.js';
import { findPhotosByIds } from '../places/photos.repository.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import {
  findBestRatedCovers,
  findNearestCovers,
  findNewestPhotos,
  type DiscoverRow,
  type RowSelection,
  type SortKey,
} from './discover.repository.js';
import type { DiscoverItem, DiscoverQuery } from './discover.schemas.js';
import { mergeRows, START_POSITION, UNLOCKED_RUN_LENGTH, type ListPosition } from './mergeRows.js';

interface Ordering {
  keySchema: z.ZodType<SortKey>;
  findRows(database: Database, selection: RowSelection): Promise<DiscoverRow[]>;
}

function getOrdering({ sort, lat, lng, radius }: DiscoverQuery): Ordering {
  if (lat !== undefined && lng !== undefined) {
    const radiusMeters = radius * 1000;
    return {
      keySchema: z.tuple([z.number().max(radiusMeters), idSchema]),
      findRows: (database, selection) => findNearestCovers(database, selection, { lat, lng, radiusMeters }),
    };
  }
  return sort === 'rating'
    ? { keySchema: z.tuple([z.number().min(0).max(5), z.int32(), idSchema]), findRows: findBestRatedCovers }
    : { keySchema: z.tuple([z.int32(), ...timeCursorSchema.def.items]), findRows: findNewestPhotos };
}

function decodePosition({ keySchema }: Ordering, cursor?: string): ListPosition {
  const positionSchema = z.object({
    unlockedKey: keySchema.nullable(),
    lockedKey: keySchema.nullable(),
    runLength: z.int().min(0).max(UNLOCKED_RUN_LENGTH),
  });
  return decodeCursor(positionSchema, cursor) ?? START_POSITION;
}

async function loadItems(context: Context, viewer: Viewer, rows: DiscoverRow[]): Promise<DiscoverItem[]> {
  const [photos, placesById] = await Promise.all([
    findPhotosByIds(
      context.database,
      rows.map(row => row.photoId),
    ),
    getListedPlacesById(
      context,
      viewer,
      rows.map(row => row.placeId),
    ),
  ]);
  const photosById = new Map(photos.map(photo => [photo.id, photo]));
  return rows.flatMap(({ photoId, placeId }): DiscoverItem | [] => {
    const photo = photosById.get(photoId);
    const place = placesById.get(placeId);
    if (!photo || !place) {
      return [];
    }
    return place.locked
      ? { id: photoId, locked: true, placeId, blurhash: photo.media.blurhash }
      : { ...toPhoto(context.config, photo), locked: false, placeId, place };
  });
}

export async function listDiscoverItems(
  context: Context,
  viewer: Viewer,
  query: DiscoverQuery,
): Promise<Page<DiscoverItem>> {
  const { categoryId, limit } = query;
  const ordering = getOrdering(query);
  const position = decodePosition(ordering, query.cursor);
  const findRows = (selection: RowSelection): Promise<DiscoverRow[]> =>
    ordering.findRows(context.database, { ...selection, categoryId });

  const [unlockedRows, lockedRows] = await Promise.all([
    findRows({
      access: viewer.hasFullAccess ? 'all' : 'free',
      afterKey: position.unlockedKey,
      rowCount: limit + 1,
    }),
    viewer.hasFullAccess
      ? []
      : findRows({
          access: 'locked',
          afterKey: position.lockedKey,
          rowCount: Math.ceil(limit / UNLOCKED_RUN_LENGTH),
        }),
  ]);
  const { rows, nextPosition } = mergeRows(unlockedRows, lockedRows, position, limit);
  return {
    items: await loadItems(context, viewer, rows),
    nextCursor: nextPosition && encodeCursor(nextPosition),
  };
}
