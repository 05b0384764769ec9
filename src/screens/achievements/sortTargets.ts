import type { Coordinates } from '../../services/geo';
import { getDistanceMeters } from '../../utils/geo/distance';

/** Sorts nearest first on the device, so the position is never sent. Without one, the order is kept. */
export function sortTargets<Target extends { place: Coordinates }>(
  targets: Target[],
  position: Coordinates | null,
): Target[] {
  if (!position) {
    return targets;
  }
  return [...targets].sort(
    (first, second) => getDistanceMeters(position, first.place) - getDistanceMeters(position, second.place),
  );
}
