import { useEffect, useState } from 'react';
import { useListDuplicatePlacesQuery } from '../../../api/generatedApi';
import { DUPLICATE_RADIUS_METERS } from '../../../components/place/duplicateRadius';
import { useCache } from '../../../offline/cache/useCache';
import type { Coordinates } from '../../../services/geo';
import { findCachedPlaces, type NearbyPlaceItem } from '../findCachedPlaces';

/** Returns the approved places near `pin`: from the cache, until the server has answered. */
export function useNearbyPlaces({ lat, lng }: Coordinates): NearbyPlaceItem[] {
  const cache = useCache();
  const { currentData } = useListDuplicatePlacesQuery({ lat, lng });
  const [cachedPlaces, setCachedPlaces] = useState<NearbyPlaceItem[]>([]);

  useEffect(() => {
    findCachedPlaces(cache, { lat, lng }, DUPLICATE_RADIUS_METERS).then(setCachedPlaces);
  }, [cache, lat, lng]);

  return (
    currentData?.items.map(place => ({ ...place, thumbnailUrl: place.cover?.thumbnailUrl })) ?? cachedPlaces
  );
}
