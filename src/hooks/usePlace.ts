import { usePlaceQuery, type PlaceQuery } from '../offline/regions/usePlaceQuery';

/** Requests a place on each mount, and returns its saved copy until the server answers. */
export function usePlace(placeId: string): PlaceQuery {
  return usePlaceQuery(placeId, { refetchOnMountOrArgChange: true });
}
