import { Router } from 'express';
import type { MapFilters, MapMarkers, MapPin, Place } from '../../src/api/generatedApi';
import { CELL_ZOOM_OFFSET } from '../../src/components/map/markers/markerGrid';
import { containsCoordinates } from '../../src/utils/geo/bbox';
import { getTileAt } from '../../src/utils/geo/tiles';
import type { ApiState } from './apiState';

function toPin({ id, lat, lng, categoryId, name, proOnly }: Place, zoom: number): MapPin {
  const cell = getTileAt({ lat, lng }, zoom + CELL_ZOOM_OFFSET);
  return {
    id,
    lat,
    lng,
    categoryId,
    cellX: cell.x,
    cellY: cell.y,
    name: proOnly ? null : name,
    locked: proOnly,
  };
}

function matchesFilters(place: Place, { categoryIds = [], conditions = [], minRating }: MapFilters): boolean {
  return (
    (categoryIds.length === 0 || categoryIds.includes(place.categoryId)) &&
    (conditions.length === 0 || conditions.includes(place.condition)) &&
    (place.ratingAvg ?? 0) >= (minRating ?? 0)
  );
}

/** Answers as for a visitor, with the free filters and without clusters. */
export function createMapRouter(state: ApiState): Router {
  return Router().get('/places', ({ query }, response) => {
    const [west, south, east, north] = String(query.bbox).split(',').map(Number);
    const filters: MapFilters = JSON.parse(String(query.filters ?? '{}'));
    const zoom = Number(query.zoom ?? 0);
    const places = [...state.places.values()]
      .filter(place => place.status === 'approved' && matchesFilters(place, filters))
      .filter(place => containsCoordinates({ west, south, east, north }, place))
      .map(place => toPin(place, zoom));
    const lockedCount = places.filter(place => place.locked).length;
    response.json({
      zoom,
      placeCount: places.length,
      lockedCount,
      clusters: [],
      places,
    } satisfies MapMarkers);
  });
}
