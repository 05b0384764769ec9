// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import * as Api from './generatedApi';
import { CURSOR_PAGING } from './paging';

export const pagedApi = Api.api.injectEndpoints({
  endpoints: build => ({
    listMarkedPlacesPages: build.infiniteQuery<
      Api.ListMarkedPlacesApiResponse,
      Omit<Api.ListMarkedPlacesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { type, ...params }, pageParam }) => ({
        url: `/me/marks/${encodeURIComponent(type)}`,
        params: { ...params, cursor: pageParam },
      }),
    }),
  }),
});

export const { useListMarkedPlacesPagesInfiniteQuery } = pagedApi;
