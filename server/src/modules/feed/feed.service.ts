import type { Context } from '../../context.js';
import { getCreationKey, loadTimePage, type Page } from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import { toComment } from '../comments/comment.js';
import { findComments } from '../comments/comments.repository.js';
import { toPhoto } from '../places/photo.js';
import { findPhotosByIds } from '../places/photos.repository.js';
import { toAuthor } from '../users/author.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import { findFeedItems, type FeedItemRow } from './feed.repository.js';
import type { FeedItem, FeedQuery } from './feed.schemas.js';

const PREVIEW_PHOTO_COUNT = 3;

async function loadItems(context: Context, viewer: Viewer, rows: FeedItemRow[]): Promise<FeedItem[]> {
  const { database, config } = context;
  const placeIds = rows.map(row => row.placeId);
  const itemIds = rows.map(row => row.id);
  const photoIds = rows.flatMap(row => row.photoIds.slice(0, PREVIEW_PHOTO_COUNT));
  const placesById = await getListedPlacesById(context, viewer, placeIds);
  const comments = await findComments(database, viewer, itemIds);
  const photos = await findPhotosByIds(database, photoIds);

  return rows.flatMap(row => {
    const place = placesById.get(row.placeId);
    if (!place || place.locked) {
      return [];
    }
    const comment = comments.find(({ id }) => id === row.id);
    return {
      ...row,
      place,
      author: toAuthor(config, row.author),
      comment: comment ? toComment(config, comment) : null,
      photos: photos.filter(({ id }) => row.photoIds.includes(id)).map(photo => toPhoto(config, photo)),
      photoCount: row.photoIds.length,
    };
  });
}

export async function listFeed(context: Context, viewer: Viewer, query: FeedQuery): Promise<Page<FeedItem>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findFeedItems(context.database, viewer, query.type, range),
    getCreationKey,
  );
  return { items: await loadItems(context, viewer, items), nextCursor };
}
