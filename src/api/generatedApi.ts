// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.updateMeRequest,
      }),
    }),
    getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetMeApiResponse = /** status 200 ok */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 ok */ Me;
export type UpdateMeApiArg = {
  updateMeRequest: UpdateMeRequest;
};
export type GetPlaceApiResponse = /** status 200 ok */ object;
export type GetPlaceApiArg = {
  id: string;
};
export type Me = {
  id: string;
  isPro: boolean;
  role: string;
  language: 'en' | 'de';
  proUntil?: string | null;
  anonymousProToken?: string | null;
};
export type UpdateMeRequest = {
  displayName?: string;
  language?: string;
};
export const {
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useGetPlaceQuery,
  useLazyGetPlaceQuery,
} = injectedRtkApi;
