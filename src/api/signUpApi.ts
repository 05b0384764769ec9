import { api, type User, type UserChanges } from './generatedApi';

export const { useCompleteSignUpMutation } = api.injectEndpoints({
  endpoints: build => ({
    // The app starts the session only after this succeeds, so the token is not in the store yet.
    completeSignUp: build.mutation<User, { token: string; userChanges: UserChanges }>({
      query: ({ token, userChanges }) => ({
        url: '/me',
        method: 'PATCH',
        headers: { Authorization: `Bearer ${token}` },
        body: userChanges,
      }),
    }),
  }),
});
