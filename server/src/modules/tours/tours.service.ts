import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { getCreationKey, loadTimePage, type Page } from '../../http/pagination.js';
import type { Member } from '../auth/viewer.js';
import { toAuthor, type AuthorRow } from '../users/author.js';
import { getListedPlaces, getListedPlacesById } from '../visibility/visibility.service.js';
import { countTours, findTour, findToursOfUser, type TourRow } from './tours.repository.js';
import type { Tour, TourCounts, TourListQuery, TourSummary } from './tours.schemas.js';

export const FREE_TOUR_LIMIT = 3;
const SUMMARY_PLACE_COUNT = 3;
const SUMMARY_MEMBER_COUNT = 4;

export function getTourMembers(tour: TourRow): AuthorRow[] {
  return [tour.owner, ...tour.joinedMembers];
}

/** A tour exists only for its owner and the members who joined it. */
export async function requireTour(database: Database, member: Member, tourId: string): Promise<TourRow> {
  const tour = await findTour(database, tourId);
  if (!tour || !getTourMembers(tour).some(tourMember => tourMember.id === member.userId)) {
    throw new ApiError('not_found', `tourId ${tourId} does not exist for this user`);
  }
  return tour;
}

export async function getTour(context: Context, member: Member, tourId: string): Promise<Tour> {
  const tour = await requireTour(context.database, member, tourId);
  return {
    ...tour,
    places: await getListedPlaces(context, member, tour.placeIds),
    members: getTourMembers(tour).map(tourMember => toAuthor(context.config, tourMember)),
  };
}

export async function listTours(
  context: Context,
  member: Member,
  query: TourListQuery,
): Promise<Page<TourSummary>> {
  const { items: tours, nextCursor } = await loadTimePage(
    query,
    range => findToursOfUser(context.database, member.userId, query.role, range),
    getCreationKey,
  );
  const getFirstPlaceIds = (tour: TourRow): string[] => tour.placeIds.slice(0, SUMMARY_PLACE_COUNT);
  const placesById = await getListedPlacesById(context, member, tours.flatMap(getFirstPlaceIds));
  const items = tours.map(tour => {
    const members = getTourMembers(tour);
    return {
      ...tour,
      firstPlaces: getFirstPlaceIds(tour).flatMap(placeId => placesById.get(placeId) ?? []),
      memberCount: members.length,
      firstMembers: members
        .slice(0, SUMMARY_MEMBER_COUNT)
        .map(tourMember => toAuthor(context.config, tourMember)),
    };
  });
  return { items, nextCursor };
}

export async function getTourCounts(context: Context, member: Member): Promise<TourCounts> {
  return { ...(await countTours(context.database, member.userId)), freeTourLimit: FREE_TOUR_LIMIT };
}
