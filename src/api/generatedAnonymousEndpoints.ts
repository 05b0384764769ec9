// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const ANONYMOUS_ENDPOINTS: readonly string[] = [
  'listDiscoverItems',
  'listDiscoverItemsPages',
  'getMap',
  'queryMap',
  'listMapPlaces',
  'getYearHistogram',
  'getRegionEstimate',
  'listRegionPlaces',
  'listRegionPlacesPages',
  'listDuplicatePlaces',
  'getTile',
];
