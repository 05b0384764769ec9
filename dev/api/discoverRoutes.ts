import { Router } from 'express';
import type {
  DiscoverPhoto,
  GetFeaturedPairApiResponse,
  ListDiscoverItemsApiResponse,
} from '../../src/api/generatedApi';
import { getDistanceMeters } from '../../src/utils/geo/distance';
import type { ApiState } from './apiState';

/** Lists the photos of free places in insertion order, and features no pair. The cursor is an offset. */
export function createDiscoverRouter(state: ApiState): Router {
  return Router()
    .get('/discover', ({ query }, response) => {
      const { lat, lng, radius = 25, categoryId, cursor = 0, limit = 30 } = query;
      const center = { lat: Number(lat), lng: Number(lng) };
      const photos = [...state.places.values()]
        .filter(place => place.status === 'approved' && !place.proOnly)
        .filter(place => categoryId === undefined || place.categoryId === categoryId)
        .filter(place => lat === undefined || getDistanceMeters(center, place) <= Number(radius) * 1000)
        .flatMap(place =>
          place.photos.map((photo): DiscoverPhoto => ({ ...photo, locked: false, placeId: place.id, place })),
        );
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
