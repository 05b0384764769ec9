import type { Context } from '../../context.js';
import type { Page } from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import { getListedPlacesById } from '../visibility/visibility.service.js';
import { findUnlockedDuplicates, type PlaceDistance, type Position } from './duplicates.repository.js';
import type { NearbyPlace } from './submissions.schemas.js';

export async function loadNearbyPlaces(
  context: Context,
  viewer: Viewer,
  distances: PlaceDistance[],
): Promise<NearbyPlace[]> {
  const placeIds = distances.map(distance => distance.id);
  const placesById = await getListedPlacesById(context, viewer, placeIds);
  return distances.flatMap(({ id, distanceMeters }) => {
    const place = placesById.get(id);
    return place && !place.locked ? { ...place, distanceMeters } : [];
  });
}

export async function listDuplicatePlaces(
  context: Context,
  viewer: Viewer,
  position: Position,
): Promise<Page<NearbyPlace>> {
  const distances = await findUnlockedDuplicates(context.database, viewer, position);
  return { items: await loadNearbyPlaces(context, viewer, distances), nextCursor: null };
}
