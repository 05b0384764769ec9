import type { Coordinates } from '../services/geo';
import { getDistanceMeters } from '../utils/geo/distance';
import { useDeviceLocation } from './useDeviceLocation';
import { useFormatters } from './useFormatters';

/** Returns the formatted distance from the device to `target`, or `null` without a position. */
export function useDistanceText(target: Coordinates): string | null {
  const { position } = useDeviceLocation();
  const { formatDistance } = useFormatters();
  return position && formatDistance(getDistanceMeters(position, target));
}
