// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const limits = {
  SignInCodeInput: { email: { maxLength: 254 } },
  VerifyCodeInput: { email: { maxLength: 254 }, code: { minLength: 6, maxLength: 6 } },
  MapQuery: { excludedPlaceIds: { maxItems: 5000 }, zoom: { minimum: 0, maximum: 22 } },
  MapFilters: {
    categoryIds: { maxItems: 9 },
    conditions: { maxItems: 4 },
    minYear: { minimum: 0, maximum: 9999 },
    maxYear: { minimum: 0, maximum: 9999 },
    minPhotoCount: { minimum: 1, maximum: 10000 },
    radius: {
      lat: { minimum: -90, maximum: 90 },
      lng: { minimum: -180, maximum: 180 },
      kilometers: { maximum: 20000 },
    },
  },
  MapListQuery: {
    excludedPlaceIds: { maxItems: 5000 },
    cursor: { maxLength: 500 },
    limit: { minimum: 1, maximum: 100 },
  },
  MapArea: { excludedPlaceIds: { maxItems: 5000 } },
  RatingInput: { stars: { minimum: 1, maximum: 5 } },
  UserChanges: { displayName: { minLength: 3, maxLength: 30 } },
  MapCluster: { bbox: { minItems: 4, maxItems: 4 } },
} as const;
