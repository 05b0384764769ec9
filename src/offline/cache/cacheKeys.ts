export const PLACE_KEY_PREFIX = 'place/';

export function getPlaceCacheKey(placeId: string): string {
  return PLACE_KEY_PREFIX + placeId;
}
