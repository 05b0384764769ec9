/** The server treats a place within this distance as a possible duplicate. */
export const DUPLICATE_RADIUS_METERS = 100;
