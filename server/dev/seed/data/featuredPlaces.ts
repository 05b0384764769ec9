import { DISTANT_PLACES } from './distantPlaces.js';
import { NEARBY_PLACES } from './nearbyPlaces.js';

export const FEATURED_PLACES = { ...NEARBY_PLACES, ...DISTANT_PLACES };

export type FeaturedPlaceKey = keyof typeof FEATURED_PLACES;
