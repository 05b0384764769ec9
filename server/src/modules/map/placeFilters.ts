import { ApiError } from '../../http/apiError.js';
import type { Viewer } from '../auth/viewer.js';
import type { MapArea, MapFilters } from './map.schemas.js';

/** `MapFilters` together with the "not visited" filter. */
export type PlaceFilters = MapFilters & Pick<MapArea, 'excludedPlaceIds'>;

export function hasProFilter({
  minYear,
  maxYear,
  minPhotoCount,
  radius,
  excludedPlaceIds,
}: PlaceFilters): boolean {
  return (minYear ?? maxYear ?? minPhotoCount ?? radius ?? excludedPlaceIds?.[0]) !== undefined;
}

export function authorizeFilters(viewer: Viewer, area: MapArea): PlaceFilters {
  const filters = { ...area.filters, excludedPlaceIds: area.excludedPlaceIds };
  if (hasProFilter(filters) && !viewer.hasFullAccess) {
    throw new ApiError(
      'pro_required',
      'minYear, maxYear, minPhotoCount, radius and excludedPlaceIds need Pro',
    );
  }
  return filters;
}
