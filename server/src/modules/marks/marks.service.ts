import type { Context } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { loadTimePage, type Page, type PageQuery } from '../../http/pagination.js';
import type { Member } from '../auth/viewer.js';
import type { ListedPlace } from '../places/places.schemas.js';
import { findLatestRatings } from '../ratings/ratings.repository.js';
import { getListedPlaces, requireApprovedPlace } from '../visibility/visibility.service.js';
import { countOtherMarks, deleteMark, findMarks, insertMark } from './marks.repository.js';
import type { MarkType, OwnPlaceFields } from './marks.schemas.js';

// The ids of all visited places must fit in the body of one map request.
export const MAX_MARK_COUNT = 5000;

export async function setPlaceMark(
  { database }: Context,
  member: Member,
  placeId: string,
  type: MarkType,
  isMarked: boolean,
): Promise<void> {
  const mark = { userId: member.userId, type, placeId };
  if (!isMarked) {
    return deleteMark(database, mark);
  }
  await requireApprovedPlace(database, member, placeId);
  if ((await countOtherMarks(database, mark)) >= MAX_MARK_COUNT) {
    throw new ApiError('conflict', `A member can have at most ${MAX_MARK_COUNT} ${type} places`);
  }
  await insertMark(database, mark);
}

export async function listMarkedPlaces(
  context: Context,
  member: Member,
  type: MarkType,
  query: PageQuery,
): Promise<Page<ListedPlace>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findMarks(context.database, member.userId, type, range),
    mark => [mark.createdAt, mark.placeId],
  );
  const placeIds = items.map(mark => mark.placeId);
  return { items: await getListedPlaces(context, member, placeIds), nextCursor };
}

export async function listMarkedPlaceIds(
  context: Context,
  member: Member,
  type: MarkType,
): Promise<string[]> {
  const marks = await findMarks(context.database, member.userId, type, { rowCount: MAX_MARK_COUNT });
  return marks.map(mark => mark.placeId);
}

export async function getOwnPlaceFields(context: Context, member: Member): Promise<OwnPlaceFields> {
  return {
    savedPlaceIds: await listMarkedPlaceIds(context, member, 'saved'),
    visitedPlaceIds: await listMarkedPlaceIds(context, member, 'visited'),
    ratings: await findLatestRatings(context.database, member.userId, MAX_MARK_COUNT),
  };
}
