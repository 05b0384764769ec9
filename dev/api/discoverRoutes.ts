import { Router } from 'express';
import type {
  DiscoverPhoto,
  GetFeaturedPairApiResponse,
  ListDiscoverItemsApiResponse,
  Place,
} from '../../src/api/generatedApi';
import type { Coordinates } from '../../src/services/geo';
import { getDistanceMeters } from '../../src/utils/geo/distance';
import type { ApiState } from './apiState';

function listPhotos(place: Place): DiscoverPhoto[] {
  return place.photos.map(photo => ({ ...photo, locked: false, placeId: place.id, place }));
}

function listNearestCovers(places: Place[], center: Coordinates, radiusMeters: number): DiscoverPhoto[] {
  return places
    .filter(place => getDistanceMeters(center, place) <= radiusMeters)
    .sort((first, second) => getDistanceMeters(center, first) - getDistanceMeters(center, second))
    .flatMap(place => listPhotos(place).slice(0, 1));
}

/** Lists free places only, ignores `sort` and features no pair. The cursor is an offset. */
export function createDiscoverRouter(state: ApiState): Router {
  return Router()
    .get('/discover', ({ query }, response) => {
      const { lat, lng, radius = 25, categoryId, cursor = 0, limit = 30 } = query;
      const center = { lat: Number(lat), lng: Number(lng) };
      const places = [...state.places.values()]
        .filter(place => place.status === 'approved' && !place.proOnly)
        .filter(place => categoryId === undefined || place.categoryId === categoryId);
      const photos =
        lat === undefined
          ? places.flatMap(listPhotos)
          : listNearestCovers(places, center, Number(radius) * 1000);
      const endIndex = Number(cursor) + Number(limit);
      response.json({
        items: photos.slice(Number(cursor), endIndex),
        nextCursor: endIndex < photos.length ? String(endIndex) : null,
      } satisfies ListDiscoverItemsApiResponse);
    })
    .get('/discover/featured', (_request, response) => {
      response.json({ pair: null } satisfies GetFeaturedPairApiResponse);
    });
}
