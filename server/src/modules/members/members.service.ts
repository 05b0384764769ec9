import type { Context } from '../../context.js';
import { getCreationKey, loadTimePage, type Page, type PageQuery } from '../../http/pagination.js';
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
  const [latestPhoto] = await findMemberPhotos(database, viewer, userId, { rowCount: 1 });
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
  query: PageQuery,
): Promise<Page<ListedPlace>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findMemberPlaces(context.database, viewer, userId, range),
    getCreationKey,
  );
  const placeIds = items.map(row => row.id);
  return { items: await getListedPlaces(context, viewer, placeIds), nextCursor };
}

export async function listMemberPhotos(
  { database, config }: Context,
  viewer: Viewer,
  userId: string,
  query: PageQuery,
): Promise<Page<MemberPhoto>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findMemberPhotos(database, viewer, userId, range),
    row => [row.approvedAt, row.id],
  );
  return { items: items.map(row => ({ ...row, ...toImage(config, row.media) })), nextCursor };
}
