// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import * as Api from './generatedApi';
import { CURSOR_PAGING } from './paging';

export const pagedApi = Api.api.injectEndpoints({
  endpoints: build => ({
    listBlockedMembersPages: build.infiniteQuery<
      Api.ListBlockedMembersApiResponse,
      Omit<Api.ListBlockedMembersApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/me/blocks`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listCommentsPages: build.infiniteQuery<
      Api.ListCommentsApiResponse,
      Omit<Api.ListCommentsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/places/${encodeURIComponent(id)}/comments`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listRepliesPages: build.infiniteQuery<
      Api.ListRepliesApiResponse,
      Omit<Api.ListRepliesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/comments/${encodeURIComponent(id)}/replies`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listDiscoverItemsPages: build.infiniteQuery<
      Api.ListDiscoverItemsApiResponse,
      Omit<Api.ListDiscoverItemsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/discover`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listFeedPages: build.infiniteQuery<
      Api.ListFeedApiResponse,
      Omit<Api.ListFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/feed`,
        params: { ...params, cursor: pageParam },
      }),
    }),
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
    listMemberPlacesPages: build.infiniteQuery<
      Api.ListMemberPlacesApiResponse,
      Omit<Api.ListMemberPlacesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/members/${encodeURIComponent(id)}/places`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listMemberPhotosPages: build.infiniteQuery<
      Api.ListMemberPhotosApiResponse,
      Omit<Api.ListMemberPhotosApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/members/${encodeURIComponent(id)}/photos`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listNotificationsPages: build.infiniteQuery<
      Api.ListNotificationsApiResponse,
      Omit<Api.ListNotificationsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/notifications`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listRegionPlacesPages: build.infiniteQuery<
      Api.ListRegionPlacesApiResponse,
      Omit<Api.ListRegionPlacesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/regions/places`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listReviewItemsPages: build.infiniteQuery<
      Api.ListReviewItemsApiResponse,
      Omit<Api.ListReviewItemsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/review/queue`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listAuditEntriesPages: build.infiniteQuery<
      Api.ListAuditEntriesApiResponse,
      Omit<Api.ListAuditEntriesApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/review/audit-log`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listSubmissionsPages: build.infiniteQuery<
      Api.ListSubmissionsApiResponse,
      Omit<Api.ListSubmissionsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/me/submissions`,
        params: { ...params, cursor: pageParam },
      }),
    }),
    listToursPages: build.infiniteQuery<
      Api.ListToursApiResponse,
      Omit<Api.ListToursApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/tours`,
        params: { ...params, cursor: pageParam },
      }),
    }),
  }),
});

export const {
  useListBlockedMembersPagesInfiniteQuery,
  useListCommentsPagesInfiniteQuery,
  useListRepliesPagesInfiniteQuery,
  useListDiscoverItemsPagesInfiniteQuery,
  useListFeedPagesInfiniteQuery,
  useListMarkedPlacesPagesInfiniteQuery,
  useListMemberPlacesPagesInfiniteQuery,
  useListMemberPhotosPagesInfiniteQuery,
  useListNotificationsPagesInfiniteQuery,
  useListRegionPlacesPagesInfiniteQuery,
  useListReviewItemsPagesInfiniteQuery,
  useListAuditEntriesPagesInfiniteQuery,
  useListSubmissionsPagesInfiniteQuery,
  useListToursPagesInfiniteQuery,
} = pagedApi;
