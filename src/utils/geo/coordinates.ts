import type { Coordinates } from '../../services/geo';

/** Nine decimals remove floating-point noise and resolve 0.1 mm. */
const EXACT_DECIMAL_COUNT = 9;
/** Two decimals resolve about 1 km, which does not identify an address. */
const ANONYMOUS_DECIMAL_COUNT = 2;
const DISPLAY_DECIMAL_COUNT = 5;

function roundDegrees(degrees: number, decimalCount: number): number {
  // Adding 0 converts -0 to 0.
  return Number(degrees.toFixed(decimalCount)) + 0;
}

/** Maps any longitude into -180..180. Values already in that range are returned unchanged. */
export function wrapLongitude(lng: number): number {
  if (Math.abs(lng) <= 180) {
    return lng;
  }
  return roundDegrees(lng - 360 * Math.round(lng / 360), EXACT_DECIMAL_COUNT);
}

export function wrapCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

/** The default precision is the one at which a device position may leave the device. */
export function roundCoordinates(
  { lat, lng }: Coordinates,
  decimalCount = ANONYMOUS_DECIMAL_COUNT,
): Coordinates {
  return { lat: roundDegrees(lat, decimalCount), lng: roundDegrees(wrapLongitude(lng), decimalCount) };
}

/** Uses a decimal point in every locale, because that is the form that other map apps accept. */
export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates, DISPLAY_DECIMAL_COUNT);
  return `${lat.toFixed(DISPLAY_DECIMAL_COUNT)}, ${lng.toFixed(DISPLAY_DECIMAL_COUNT)}`;
}
