import type { Context } from '../../context.js';
import { getCreationKey, loadTimePage, type Page } from '../../http/pagination.js';
import type { Member } from '../auth/viewer.js';
import { toImage } from '../media/mediaUrls.js';
import { findSubmissionPhotos } from '../places/photos.repository.js';
import { hasEntryInstructions } from '../screening/entryInstructions.js';
import { toAuthor } from '../users/author.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import { findReportCases } from './moderation.repository.js';
import {
  reviewItemSchema,
  type ReviewCounts,
  type ReviewItem,
  type ReviewQueueQuery,
} from './review.schemas.js';
import { loadReportCase } from './reviewDetail.service.js';
import { countReviewItems, findReviewItems, type ReviewItemRow } from './reviewQueue.repository.js';

// An import can leave any number of places pending, and an exact count would slow with it.
export const MAX_REVIEW_COUNT = 1000;

async function loadReviewItems(
  context: Context,
  reviewer: Member,
  rows: ReviewItemRow[],
): Promise<ReviewItem[]> {
  const { database, config } = context;
  const itemIds = rows.map(row => row.id);
  const placesById = await getListedPlacesById(
    context,
    reviewer,
    rows.flatMap(row => row.placeId ?? []),
  );
  const photos = await findSubmissionPhotos(database, itemIds);
  const reports = await Promise.all(
    (await findReportCases(database, itemIds)).map(row => loadReportCase(context, row)),
  );
  return rows.map(row => {
    const listedPlace = placesById.get(row.placeId ?? '');
    const place = listedPlace && !listedPlace.locked ? listedPlace : null;
    const images = photos
      .filter(photo => photo.photoSubmissionId === row.id)
      .map(photo => toImage(config, photo.media, photo.isHidden));
    const report = reports.find(reportCase => reportCase.id === row.id) ?? null;
    return {
      ...row,
      place,
      report,
      author: row.author && toAuthor(config, row.author),
      cover: images[0] ?? report?.photo ?? place?.cover ?? null,
      photoCount: row.type === 'place' && place ? place.photoCount : images.length,
      hasEntryInstructions: hasEntryInstructions(row.submittedText, report?.comment?.body),
    };
  });
}

export async function listReviewItems(
  context: Context,
  reviewer: Member,
  query: ReviewQueueQuery,
): Promise<Page<ReviewItem>> {
  const types = query.type ? [query.type] : reviewItemSchema.shape.type.options;
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findReviewItems(context.database, reviewer.userId, types, range),
    getCreationKey,
  );
  return { items: await loadReviewItems(context, reviewer, items), nextCursor };
}

export function getReviewCounts(context: Context, reviewer: Member): Promise<ReviewCounts> {
  return countReviewItems(context.database, reviewer.userId, MAX_REVIEW_COUNT);
}
