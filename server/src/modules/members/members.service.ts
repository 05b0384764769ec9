import type { Context } from '../../context.js';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import { findEarnedBadges } from '../badges/badges.repository.js';
import { toImage } from '../media/mediaUrls.js';
import type { ListedPlace } from '../places/places.schemas.js';
import { toAuthor } from '../users/author.js';
import { getLevelProgress } from '../users/level.js';
import { requireUser } from '../users/users.service.js';
import { getListedPlaces } from '../visibility/visibility.service.js';
import { countContributions, findMemberPhotos, findMemberPlaces } from './members.repository.js';
import type { MemberPhoto, MemberProfile } from './members.schemas.js';

export async function getMemberProfile(
  { database, config }: Context,
  viewer: Viewer,
  userId: string,
): Promise<MemberProfile> {
  const user = await requireUser(database, userId);
  const badges = await findEarnedBadges(database, userId);
  const [latestPhoto] = await findMemberPhotos(database, viewer, userId, 1);
  return {
    ...toAuthor(config, user),
    ...(await countContributions(database, userId)),
    level: getLevelProgress(user.xp).level,
    createdAt: user.createdAt,
    badgeIds: badges.map(badge => badge.badgeId),
    cover: latestPhoto ? toImage(config, latestPhoto.media) : null,
  };
}

export async function listMemberPlaces(
  context: Context,
  viewer: Viewer,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedPlace>> {
  const sortKey = decodeCursor(timeCursorSchema, cursor);
  const rows = await findMemberPlaces(context.database, viewer, userId, limit + 1, sortKey);
  const { items, nextCursor } = createPage(rows, limit, row => [row.createdAt, row.id]);
  const placeIds = items.map(row => row.id);
  return { items: await getListedPlaces(context, viewer, placeIds), nextCursor };
}

export async function listMemberPhotos(
  { database, config }: Context,
  viewer: Viewer,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberPhoto>> {
  const sortKey = decodeCursor(timeCursorSchema, cursor);
  const rows = await findMemberPhotos(database, viewer, userId, limit + 1, sortKey);
  const { items, nextCursor } = createPage(rows, limit, row => [row.approvedAt, row.id]);
  return { items: items.map(row => ({ ...row, ...toImage(config, row.media) })), nextCursor };
}
