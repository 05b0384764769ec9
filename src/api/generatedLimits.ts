// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const limits = {
  SignInCodeInput: { email: { maxLength: 254 } },
  VerifyCodeInput: { email: { maxLength: 254 }, code: { minLength: 6, maxLength: 6 } },
  RatingInput: { stars: { minimum: 1, maximum: 5 } },
  UserChanges: { displayName: { minLength: 3, maxLength: 30 } },
} as const;
