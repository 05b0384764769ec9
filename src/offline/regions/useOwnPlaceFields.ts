import { useGetOwnPlaceFieldsQuery, type OwnPlaceFields, type Place } from '../../api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { useCachedQuery } from '../cache/useCachedQuery';
import { selectRegions } from './regionsSlice';

/** A region is downloaded anonymously, so the member's ratings and marks are cached apart from it. */
export function useOwnPlaceFields(isNeeded = true): OwnPlaceFields | undefined {
  const hasRegions = useAppSelector(state => selectRegions(state).length > 0);
  const query = useGetOwnPlaceFieldsQuery(undefined, { skip: !isNeeded || !hasRegions });
  return useCachedQuery('ownPlaceFields', query).data;
}

export function addOwnFields(place: Place, ownFields: OwnPlaceFields): Place {
  return {
    ...place,
    ownStars: ownFields.ratings.find(rating => rating.placeId === place.id)?.stars ?? null,
    isSaved: ownFields.savedPlaceIds.includes(place.id),
    isVisited: ownFields.visitedPlaceIds.includes(place.id),
  };
}
