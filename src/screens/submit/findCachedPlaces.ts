import type { CategoryId, Place } from '../../api/generatedApi';
import { isPin } from '../../components/map/markers/marker';
import { readMarkersWithin } from '../../components/map/markers/markerCache';
import { PLACE_KEY_PREFIX } from '../../offline/cache/cacheKeys';
import type { Cache } from '../../offline/cache/createCache';
import type { Coordinates } from '../../services/geo';
import { getCircleBbox, getDistanceMeters } from '../../utils/geo/distance';

export interface NearbyPlaceItem extends Coordinates {
  id: string;
  name: string;
  categoryId: CategoryId;
  thumbnailUrl?: string;
}

async function readViewedPlaces(cache: Cache): Promise<NearbyPlaceItem[]> {
  const keys = await cache.getKeys(PLACE_KEY_PREFIX);
  const items = await Promise.all(keys.map(key => cache.getItem<Place>(key)));
  return items.flatMap(item =>
    item?.value.status === 'approved' ? { ...item.value, thumbnailUrl: item.value.cover?.thumbnailUrl } : [],
  );
}

/** Searches the cached map pins and viewed places. A locked pin has no name and no exact position. */
export async function findCachedPlaces(
  cache: Cache,
  center: Coordinates,
  radiusMeters: number,
): Promise<NearbyPlaceItem[]> {
  const markers = await readMarkersWithin(cache, getCircleBbox(center, radiusMeters));
  const pins = markers.filter(isPin).flatMap(pin => (pin.name ? { ...pin, name: pin.name } : []));
  const placesById = new Map([...pins, ...(await readViewedPlaces(cache))].map(place => [place.id, place]));
  return [...placesById.values()].filter(place => getDistanceMeters(center, place) <= radiusMeters);
}
