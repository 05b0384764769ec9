import sql, { join, type Sql } from 'sql-template-tag';
import type { Viewer } from '../auth/viewer.js';
import { EARTH_RADIUS_KILOMETERS, type BoundingBox } from './grid.js';
import type { PlaceFilters } from './placeFilters.js';

export interface LocationColumns {
  mapKey: Sql;
  lat: Sql;
  lng: Sql;
}

const EXACT_LOCATION: LocationColumns = {
  mapKey: sql`place.map_key`,
  lat: sql`place.lat`,
  lng: sql`place.lng`,
};

export const OBFUSCATED_LOCATION: LocationColumns = {
  mapKey: sql`place.obfuscated_map_key`,
  lat: sql`place.obfuscated_lat`,
  lng: sql`place.obfuscated_lng`,
};

/** The only location columns that a query for `viewer` may filter, sort or aggregate on. */
export function getLocationColumns(viewer: Viewer): LocationColumns {
  return viewer.hasFullAccess ? EXACT_LOCATION : OBFUSCATED_LOCATION;
}

export function isInBoundingBox({ lat, lng }: LocationColumns, [west, south, east, north]: BoundingBox): Sql {
  const operator = west > east ? sql`OR` : sql`AND`;
  return sql`${lat} BETWEEN ${south} AND ${north} AND (${lng} >= ${west} ${operator} ${lng} <= ${east})`;
}

// The spherical law of cosines needs only columns of the map index, whereas ST_DWithin reads the table.
function isInRadius({ lat, lng, kilometers }: NonNullable<PlaceFilters['radius']>): Sql {
  return sql`
    sind(${lat}) * sin(radians(place.lat))
      + cosd(${lat}) * cos(radians(place.lat)) * cos(radians(place.lng - ${lng}))
    >= ${Math.cos(kilometers / EARTH_RADIUS_KILOMETERS)}`;
}

/** Whether the `place` row in scope is on the map and passes `filters`. */
export function matchesFilters(filters: PlaceFilters): Sql {
  const { categoryIds, conditions, minRating, minYear, maxYear, minPhotoCount, radius, excludedPlaceIds } =
    filters;
  const predicates = [
    sql`place.status = 'approved'`,
    minYear !== undefined && sql`place.year_abandoned >= ${minYear}`,
    maxYear !== undefined && sql`place.year_abandoned <= ${maxYear}`,
    minPhotoCount && sql`place.photo_count >= ${minPhotoCount}`,
    categoryIds?.length && sql`place.category_id = ANY(${categoryIds})`,
    conditions?.length && sql`place.condition = ANY(${conditions})`,
    minRating && sql`place.rating_avg >= ${minRating}`,
    radius && isInRadius(radius),
    excludedPlaceIds?.length && sql`place.id <> ALL(${excludedPlaceIds})`,
  ];
  return join(
    predicates.filter(predicate => typeof predicate === 'object'),
    ' AND ',
  );
}
