// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const limits = { UpdateMeRequest: { displayName: { minLength: 3, maxLength: 30 } } } as const;
