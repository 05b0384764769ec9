import type { ListedPlace, PlaceSummary } from '../../api/generatedApi';
import { getDistanceMeters } from '../../utils/geo/distance';

export interface TourLeg {
  from: PlaceSummary;
  to: PlaceSummary;
  distanceMeters: number;
}

/** Joins neighbouring places. A locked place has no leg, because its coordinates are obfuscated. */
export function getTourLegs(places: ListedPlace[]): TourLeg[] {
  return places.slice(1).flatMap((to, index) => {
    const from = places[index];
    return from.locked || to.locked ? [] : [{ from, to, distanceMeters: getDistanceMeters(from, to) }];
  });
}
