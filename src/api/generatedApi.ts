// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    exportData: build.query<ExportDataApiResponse, ExportDataApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userChanges,
      }),
    }),
    getAppleAppSiteAssociation: build.query<
      GetAppleAppSiteAssociationApiResponse,
      GetAppleAppSiteAssociationApiArg
    >({
      query: () => ({ url: `/.well-known/apple-app-site-association` }),
    }),
    getAndroidAssetLinks: build.query<GetAndroidAssetLinksApiResponse, GetAndroidAssetLinksApiArg>({
      query: () => ({ url: `/.well-known/assetlinks.json` }),
    }),
    getDeletionPage: build.query<GetDeletionPageApiResponse, GetDeletionPageApiArg>({
      query: () => ({ url: `/account/delete` }),
    }),
    submitDeletionCode: build.mutation<SubmitDeletionCodeApiResponse, SubmitDeletionCodeApiArg>({
      query: queryArg => ({
        url: `/account/delete`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    submitDeletionEmail: build.mutation<SubmitDeletionEmailApiResponse, SubmitDeletionEmailApiArg>({
      query: queryArg => ({
        url: `/account/delete/code`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    sendSignInCode: build.mutation<SendSignInCodeApiResponse, SendSignInCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.signInCodeInput,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifyCodeInput,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    listBadges: build.query<ListBadgesApiResponse, ListBadgesApiArg>({
      query: () => ({ url: `/me/badges` }),
    }),
    markBadgesSeen: build.mutation<MarkBadgesSeenApiResponse, MarkBadgesSeenApiArg>({
      query: queryArg => ({
        url: `/me/badges/seen`,
        method: 'POST',
        body: queryArg.seenBadges,
      }),
    }),
    getSubscription: build.query<GetSubscriptionApiResponse, GetSubscriptionApiArg>({
      query: () => ({ url: `/me/subscription` }),
    }),
    recordPurchase: build.mutation<RecordPurchaseApiResponse, RecordPurchaseApiArg>({
      query: queryArg => ({
        url: `/me/purchases`,
        method: 'POST',
        body: queryArg.purchaseInput,
      }),
    }),
    receiveAppleNotification: build.mutation<
      ReceiveAppleNotificationApiResponse,
      ReceiveAppleNotificationApiArg
    >({
      query: queryArg => ({
        url: `/billing/apple/notifications`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    receiveGoogleNotification: build.mutation<
      ReceiveGoogleNotificationApiResponse,
      ReceiveGoogleNotificationApiArg
    >({
      query: queryArg => ({
        url: `/billing/google/notifications`,
        method: 'POST',
        body: queryArg.body,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    listBlockedMembers: build.query<ListBlockedMembersApiResponse, ListBlockedMembersApiArg>({
      query: queryArg => ({
        url: `/me/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
      query: queryArg => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
      }),
    }),
    unblockMember: build.mutation<UnblockMemberApiResponse, UnblockMemberApiArg>({
      query: queryArg => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listChallenges: build.query<ListChallengesApiResponse, ListChallengesApiArg>({
      query: () => ({ url: `/challenges` }),
    }),
    createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
      query: queryArg => ({
        url: `/comments`,
        method: 'POST',
        body: queryArg.commentInput,
      }),
    }),
    deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
      query: queryArg => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          commentId: queryArg.commentId,
        },
      }),
    }),
    listReplies: build.query<ListRepliesApiResponse, ListRepliesApiArg>({
      query: queryArg => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}/replies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listDiscoverItems: build.query<ListDiscoverItemsApiResponse, ListDiscoverItemsApiArg>({
      query: queryArg => ({
        url: `/discover`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          sort: queryArg.sort,
          categoryId: queryArg.categoryId,
          lat: queryArg.lat,
          lng: queryArg.lng,
          radius: queryArg.radius,
        },
      }),
    }),
    getFeaturedPair: build.query<GetFeaturedPairApiResponse, GetFeaturedPairApiArg>({
      query: () => ({ url: `/discover/featured` }),
    }),
    listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
      query: queryArg => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          type: queryArg['type'],
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getPlaceLandingPage: build.query<GetPlaceLandingPageApiResponse, GetPlaceLandingPageApiArg>({
      query: queryArg => ({
        url: `/p/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getTourLandingPage: build.query<GetTourLandingPageApiResponse, GetTourLandingPageApiArg>({
      query: queryArg => ({
        url: `/t/${encodeURIComponent(String(queryArg.code))}`,
      }),
    }),
    getInviteLandingPage: build.query<GetInviteLandingPageApiResponse, GetInviteLandingPageApiArg>({
      query: queryArg => ({
        url: `/i/${encodeURIComponent(String(queryArg.code))}`,
      }),
    }),
    acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
      query: queryArg => ({
        url: `/me/invite`,
        method: 'POST',
        body: queryArg.inviteInput,
      }),
    }),
    getLegalPage: build.query<GetLegalPageApiResponse, GetLegalPageApiArg>({
      query: queryArg => ({
        url: `/legal/${encodeURIComponent(String(queryArg.document))}`,
      }),
    }),
    getMap: build.query<GetMapApiResponse, GetMapApiArg>({
      query: queryArg => ({
        url: `/places`,
        params: {
          bbox: queryArg.bbox,
          zoom: queryArg.zoom,
          filters: queryArg.filters,
        },
      }),
    }),
    submitPlace: build.mutation<SubmitPlaceApiResponse, SubmitPlaceApiArg>({
      query: queryArg => ({
        url: `/places`,
        method: 'POST',
        body: queryArg.placeInput,
      }),
    }),
    queryMap: build.query<QueryMapApiResponse, QueryMapApiArg>({
      query: queryArg => ({
        url: `/places/query`,
        method: 'POST',
        body: queryArg.mapQuery,
      }),
    }),
    listMapPlaces: build.query<ListMapPlacesApiResponse, ListMapPlacesApiArg>({
      query: queryArg => ({
        url: `/places/list`,
        method: 'POST',
        body: queryArg.mapListQuery,
      }),
    }),
    getYearHistogram: build.query<GetYearHistogramApiResponse, GetYearHistogramApiArg>({
      query: queryArg => ({
        url: `/places/years`,
        method: 'POST',
        body: queryArg.mapArea,
      }),
    }),
    setPlaceMark: build.mutation<SetPlaceMarkApiResponse, SetPlaceMarkApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/marks/${encodeURIComponent(String(queryArg['type']))}`,
        method: 'PUT',
        body: queryArg.markInput,
      }),
    }),
    listMarkedPlaces: build.query<ListMarkedPlacesApiResponse, ListMarkedPlacesApiArg>({
      query: queryArg => ({
        url: `/me/marks/${encodeURIComponent(String(queryArg['type']))}`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listVisitedPlaceIds: build.query<ListVisitedPlaceIdsApiResponse, ListVisitedPlaceIdsApiArg>({
      query: () => ({ url: `/me/visited-place-ids` }),
    }),
    getOwnPlaceFields: build.query<GetOwnPlaceFieldsApiResponse, GetOwnPlaceFieldsApiArg>({
      query: () => ({ url: `/me/place-fields` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
      query: queryArg => ({
        url: `/media/${encodeURIComponent(String(queryArg.key))}`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    getMemberProfile: build.query<GetMemberProfileApiResponse, GetMemberProfileApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listMemberPlaces: build.query<ListMemberPlacesApiResponse, ListMemberPlacesApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/places`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listMemberPhotos: build.query<ListMemberPhotosApiResponse, ListMemberPhotosApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/photos`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listUnreadNotifications: build.query<ListUnreadNotificationsApiResponse, ListUnreadNotificationsApiArg>({
      query: () => ({ url: `/me/unread-notifications` }),
    }),
    getNotification: build.query<GetNotificationApiResponse, GetNotificationApiArg>({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    readNotification: build.mutation<ReadNotificationApiResponse, ReadNotificationApiArg>({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
      }),
    }),
    dismissNotification: build.mutation<DismissNotificationApiResponse, DismissNotificationApiArg>({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.id))}/dismiss`,
        method: 'POST',
      }),
    }),
    readAllNotifications: build.mutation<ReadAllNotificationsApiResponse, ReadAllNotificationsApiArg>({
      query: queryArg => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.notificationRange,
      }),
    }),
    dismissAllNotifications: build.mutation<
      DismissAllNotificationsApiResponse,
      DismissAllNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications/dismiss`,
        method: 'POST',
        body: queryArg.notificationRange,
      }),
    }),
    getNotificationSettings: build.query<GetNotificationSettingsApiResponse, GetNotificationSettingsApiArg>({
      query: () => ({ url: `/me/notification-settings` }),
    }),
    setNotificationType: build.mutation<SetNotificationTypeApiResponse, SetNotificationTypeApiArg>({
      query: queryArg => ({
        url: `/me/notification-settings/${encodeURIComponent(String(queryArg['type']))}`,
        method: 'PUT',
        body: queryArg.notificationTypeSetting,
      }),
    }),
    getPageAsset: build.query<GetPageAssetApiResponse, GetPageAssetApiArg>({
      query: queryArg => ({
        url: `/pages/${encodeURIComponent(String(queryArg.fileName))}`,
      }),
    }),
    getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    editPlace: build.mutation<EditPlaceApiResponse, EditPlaceApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.placeEdit,
      }),
    }),
    getPlaceSummary: build.query<GetPlaceSummaryApiResponse, GetPlaceSummaryApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/summary`,
      }),
    }),
    registerPushDevice: build.mutation<RegisterPushDeviceApiResponse, RegisterPushDeviceApiArg>({
      query: queryArg => ({
        url: `/me/push-device`,
        method: 'PUT',
        body: queryArg.pushDevice,
      }),
    }),
    ratePlace: build.mutation<RatePlaceApiResponse, RatePlaceApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/ratings`,
        method: 'POST',
        body: queryArg.ratingInput,
      }),
    }),
    getRegionEstimate: build.query<GetRegionEstimateApiResponse, GetRegionEstimateApiArg>({
      query: queryArg => ({
        url: `/regions/estimate`,
        params: {
          bbox: queryArg.bbox,
        },
      }),
    }),
    listRegionPlaces: build.query<ListRegionPlacesApiResponse, ListRegionPlacesApiArg>({
      query: queryArg => ({
        url: `/regions/places`,
        params: {
          bbox: queryArg.bbox,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    submitReport: build.mutation<SubmitReportApiResponse, SubmitReportApiArg>({
      query: queryArg => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportInput,
      }),
    }),
    approvePlace: build.mutation<ApprovePlaceApiResponse, ApprovePlaceApiArg>({
      query: queryArg => ({
        url: `/review/places/${encodeURIComponent(String(queryArg.id))}/approve`,
        method: 'POST',
        body: queryArg.placeApproval,
      }),
    }),
    rejectPlace: build.mutation<RejectPlaceApiResponse, RejectPlaceApiArg>({
      query: queryArg => ({
        url: `/review/places/${encodeURIComponent(String(queryArg.id))}/reject`,
        method: 'POST',
        body: queryArg.placeRejection,
      }),
    }),
    revisePlace: build.mutation<RevisePlaceApiResponse, RevisePlaceApiArg>({
      query: queryArg => ({
        url: `/review/places/${encodeURIComponent(String(queryArg.id))}/revise`,
        method: 'POST',
        body: queryArg.placeRevision,
      }),
    }),
    removePlace: build.mutation<RemovePlaceApiResponse, RemovePlaceApiArg>({
      query: queryArg => ({
        url: `/review/places/${encodeURIComponent(String(queryArg.id))}/remove`,
        method: 'POST',
        body: queryArg.removal,
      }),
    }),
    decidePhotos: build.mutation<DecidePhotosApiResponse, DecidePhotosApiArg>({
      query: queryArg => ({
        url: `/review/photos/${encodeURIComponent(String(queryArg.id))}/decide`,
        method: 'POST',
        body: queryArg.photoDecision,
      }),
    }),
    approveUpdate: build.mutation<ApproveUpdateApiResponse, ApproveUpdateApiArg>({
      query: queryArg => ({
        url: `/review/updates/${encodeURIComponent(String(queryArg.id))}/approve`,
        method: 'POST',
        body: queryArg.updateApproval,
      }),
    }),
    rejectUpdate: build.mutation<RejectUpdateApiResponse, RejectUpdateApiArg>({
      query: queryArg => ({
        url: `/review/updates/${encodeURIComponent(String(queryArg.id))}/reject`,
        method: 'POST',
        body: queryArg.rejection,
      }),
    }),
    decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>({
      query: queryArg => ({
        url: `/review/reports/${encodeURIComponent(String(queryArg.id))}/decide`,
        method: 'POST',
        body: queryArg.reportDecision,
      }),
    }),
    setSuspension: build.mutation<SetSuspensionApiResponse, SetSuspensionApiArg>({
      query: queryArg => ({
        url: `/review/members/${encodeURIComponent(String(queryArg.id))}/suspension`,
        method: 'POST',
        body: queryArg.suspension,
      }),
    }),
    listReviewItems: build.query<ListReviewItemsApiResponse, ListReviewItemsApiArg>({
      query: queryArg => ({
        url: `/review/queue`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          type: queryArg['type'],
        },
      }),
    }),
    getReviewCounts: build.query<GetReviewCountsApiResponse, GetReviewCountsApiArg>({
      query: () => ({ url: `/review/counts` }),
    }),
    getSubmissionReview: build.query<GetSubmissionReviewApiResponse, GetSubmissionReviewApiArg>({
      query: queryArg => ({
        url: `/review/submissions/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getReportReview: build.query<GetReportReviewApiResponse, GetReportReviewApiArg>({
      query: queryArg => ({
        url: `/review/reports/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getMemberRecord: build.query<GetMemberRecordApiResponse, GetMemberRecordApiArg>({
      query: queryArg => ({
        url: `/review/members/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
      query: queryArg => ({
        url: `/review/audit-log`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: queryArg => ({
        url: `/places/search`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    listDuplicatePlaces: build.query<ListDuplicatePlacesApiResponse, ListDuplicatePlacesApiArg>({
      query: queryArg => ({
        url: `/places/duplicates`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    submitPhotos: build.mutation<SubmitPhotosApiResponse, SubmitPhotosApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/photos`,
        method: 'POST',
        body: queryArg.photosInput,
      }),
    }),
    submitUpdate: build.mutation<SubmitUpdateApiResponse, SubmitUpdateApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/updates`,
        method: 'POST',
        body: queryArg.updateInput,
      }),
    }),
    listSubmissions: build.query<ListSubmissionsApiResponse, ListSubmissionsApiArg>({
      query: queryArg => ({
        url: `/me/submissions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          submissionId: queryArg.submissionId,
        },
      }),
    }),
    getSubmissionCounts: build.query<GetSubmissionCountsApiResponse, GetSubmissionCountsApiArg>({
      query: () => ({ url: `/me/submissions/counts` }),
    }),
    withdrawSubmission: build.mutation<WithdrawSubmissionApiResponse, WithdrawSubmissionApiArg>({
      query: queryArg => ({
        url: `/submissions/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: 'POST',
      }),
    }),
    getTileStyles: build.query<GetTileStylesApiResponse, GetTileStylesApiArg>({
      query: () => ({ url: `/tiles` }),
    }),
    getTile: build.query<GetTileApiResponse, GetTileApiArg>({
      query: queryArg => ({
        url: `/tiles/${encodeURIComponent(String(queryArg.style))}/${encodeURIComponent(String(queryArg.z))}/${encodeURIComponent(String(queryArg.x))}/${encodeURIComponent(String(queryArg.y))}`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    listTours: build.query<ListToursApiResponse, ListToursApiArg>({
      query: queryArg => ({
        url: `/tours`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          role: queryArg.role,
        },
      }),
    }),
    createTour: build.mutation<CreateTourApiResponse, CreateTourApiArg>({
      query: queryArg => ({
        url: `/tours`,
        method: 'POST',
        body: queryArg.tourInput,
      }),
    }),
    getTourCounts: build.query<GetTourCountsApiResponse, GetTourCountsApiArg>({
      query: () => ({ url: `/tours/counts` }),
    }),
    getTour: build.query<GetTourApiResponse, GetTourApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteTour: build.mutation<DeleteTourApiResponse, DeleteTourApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    changeTour: build.mutation<ChangeTourApiResponse, ChangeTourApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.tourChanges,
      }),
    }),
    exportTour: build.query<ExportTourApiResponse, ExportTourApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}/gpx`,
      }),
    }),
    joinTour: build.mutation<JoinTourApiResponse, JoinTourApiArg>({
      query: queryArg => ({
        url: `/tours/join`,
        method: 'POST',
        body: queryArg.tourCodeInput,
      }),
    }),
    leaveTour: build.mutation<LeaveTourApiResponse, LeaveTourApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}/leave`,
        method: 'POST',
      }),
    }),
    regenerateTourCode: build.mutation<RegenerateTourCodeApiResponse, RegenerateTourCodeApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}/code`,
        method: 'POST',
      }),
    }),
    addTourPlace: build.mutation<AddTourPlaceApiResponse, AddTourPlaceApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}/places`,
        method: 'POST',
        body: queryArg.tourPlaceInput,
      }),
    }),
    removeTourPlace: build.mutation<RemoveTourPlaceApiResponse, RemoveTourPlaceApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}/places/${encodeURIComponent(String(queryArg.placeId))}`,
        method: 'DELETE',
      }),
    }),
    reorderTour: build.mutation<ReorderTourApiResponse, ReorderTourApiArg>({
      query: queryArg => ({
        url: `/tours/${encodeURIComponent(String(queryArg.id))}/order`,
        method: 'PUT',
        body: queryArg.tourOrder,
      }),
    }),
    getTranslation: build.query<GetTranslationApiResponse, GetTranslationApiArg>({
      query: queryArg => ({
        url: `/translations`,
        params: {
          sourceId: queryArg.sourceId,
          targetLang: queryArg.targetLang,
          field: queryArg.field,
        },
      }),
    }),
    listTranslations: build.query<ListTranslationsApiResponse, ListTranslationsApiArg>({
      query: queryArg => ({
        url: `/translations/batch`,
        params: {
          sourceIds: queryArg.sourceIds,
          targetLang: queryArg.targetLang,
          field: queryArg.field,
        },
      }),
    }),
    getLeaderboard: build.query<GetLeaderboardApiResponse, GetLeaderboardApiArg>({
      query: queryArg => ({
        url: `/leaderboard`,
        params: {
          period: queryArg.period,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type ExportDataApiResponse = /** status 200 Success */ DataExport;
export type ExportDataApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetMeApiResponse = /** status 200 Success */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Success */ User;
export type UpdateMeApiArg = {
  userChanges: UserChanges;
};
export type GetAppleAppSiteAssociationApiResponse = /** status 200 Success */ {
  [key: string]: unknown;
};
export type GetAppleAppSiteAssociationApiArg = void;
export type GetAndroidAssetLinksApiResponse = /** status 200 Success */ {
  [key: string]: unknown;
}[];
export type GetAndroidAssetLinksApiArg = void;
export type GetDeletionPageApiResponse = /** status 200 Success */ string;
export type GetDeletionPageApiArg = void;
export type SubmitDeletionCodeApiResponse = /** status 200 Success */ string;
export type SubmitDeletionCodeApiArg = {
  body: {
    email?: string;
    code?: string;
  };
};
export type SubmitDeletionEmailApiResponse = /** status 200 Success */ string;
export type SubmitDeletionEmailApiArg = {
  body: {
    email?: string;
  };
};
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  signInCodeInput: SignInCodeInput;
};
export type VerifySignInCodeApiResponse = /** status 200 Success */ Session;
export type VerifySignInCodeApiArg = {
  verifyCodeInput: VerifyCodeInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListBadgesApiResponse = /** status 200 Success */ {
  items: Badge[];
  nextCursor: string | null;
};
export type ListBadgesApiArg = void;
export type MarkBadgesSeenApiResponse = unknown;
export type MarkBadgesSeenApiArg = {
  seenBadges: SeenBadges;
};
export type GetSubscriptionApiResponse = /** status 200 Success */ CurrentSubscription;
export type GetSubscriptionApiArg = void;
export type RecordPurchaseApiResponse = /** status 200 Success */ User;
export type RecordPurchaseApiArg = {
  purchaseInput: PurchaseInput;
};
export type ReceiveAppleNotificationApiResponse = unknown;
export type ReceiveAppleNotificationApiArg = {
  body: {
    signedPayload: string;
  };
};
export type ReceiveGoogleNotificationApiResponse = unknown;
export type ReceiveGoogleNotificationApiArg = {
  token: string;
  body: {
    message: {
      data: string;
    };
  };
};
export type ListBlockedMembersApiResponse = /** status 200 Success */ {
  items: Author[];
  nextCursor: string | null;
};
export type ListBlockedMembersApiArg = {
  cursor?: string;
  limit?: number;
};
export type BlockMemberApiResponse = /** status 200 Success */ User;
export type BlockMemberApiArg = {
  id: string;
};
export type UnblockMemberApiResponse = /** status 200 Success */ User;
export type UnblockMemberApiArg = {
  id: string;
};
export type ListChallengesApiResponse = /** status 200 Success */ {
  items: Challenge[];
  nextCursor: string | null;
};
export type ListChallengesApiArg = void;
export type CreateCommentApiResponse = /** status 200 Success */ Comment;
export type CreateCommentApiArg = {
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ListCommentsApiResponse = /** status 200 Success */ {
  items: CommentThread[];
  nextCursor: string | null;
};
export type ListCommentsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  /** Moves this comment's thread to the start of the first page */
  commentId?: string;
};
export type ListRepliesApiResponse = /** status 200 Success */ {
  items: Comment[];
  nextCursor: string | null;
};
export type ListRepliesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListDiscoverItemsApiResponse = /** status 200 Success */ {
  items: DiscoverItem[];
  nextCursor: string | null;
};
export type ListDiscoverItemsApiArg = {
  cursor?: string;
  limit?: number;
  /** Ignored with lat and lng, which list the nearest first */
  sort?: DiscoverSort;
  categoryId?: CategoryId;
  lat?: number;
  lng?: number;
  /** In kilometres */
  radius?: number;
};
export type GetFeaturedPairApiResponse = /** status 200 Success */ {
  pair: FeaturedPair | null;
};
export type GetFeaturedPairApiArg = void;
export type ListFeedApiResponse = /** status 200 Success */ {
  items: FeedItem[];
  nextCursor: string | null;
};
export type ListFeedApiArg = {
  cursor?: string;
  limit?: number;
  type?: FeedItemType;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetPlaceLandingPageApiResponse = /** status 200 Success */ string;
export type GetPlaceLandingPageApiArg = {
  id: string;
};
export type GetTourLandingPageApiResponse = /** status 200 Success */ string;
export type GetTourLandingPageApiArg = {
  code: string;
};
export type GetInviteLandingPageApiResponse = /** status 200 Success */ string;
export type GetInviteLandingPageApiArg = {
  code: string;
};
export type AcceptInviteApiResponse = /** status 200 Success */ Author;
export type AcceptInviteApiArg = {
  inviteInput: InviteInput;
};
export type GetLegalPageApiResponse = /** status 200 Success */ string;
export type GetLegalPageApiArg = {
  document: 'terms' | 'privacy' | 'contact';
};
export type GetMapApiResponse = /** status 200 Success */ MapMarkers;
export type GetMapApiArg = {
  bbox: string;
  zoom?: number;
  filters?: string;
};
export type SubmitPlaceApiResponse = /** status 200 Success */ SavedPlace;
export type SubmitPlaceApiArg = {
  placeInput: PlaceInput;
};
export type QueryMapApiResponse = /** status 200 Success */ MapMarkers;
export type QueryMapApiArg = {
  mapQuery: MapQuery;
};
export type ListMapPlacesApiResponse = /** status 200 Success */ {
  items: ListedPlace[];
  nextCursor: string | null;
};
export type ListMapPlacesApiArg = {
  mapListQuery: MapListQuery;
};
export type GetYearHistogramApiResponse = /** status 200 Success */ YearHistogram;
export type GetYearHistogramApiArg = {
  mapArea: MapArea;
};
export type SetPlaceMarkApiResponse = unknown;
export type SetPlaceMarkApiArg = {
  id: string;
  type: MarkType;
  markInput: MarkInput;
};
export type ListMarkedPlacesApiResponse = /** status 200 Success */ {
  items: ListedPlace[];
  nextCursor: string | null;
};
export type ListMarkedPlacesApiArg = {
  type: MarkType;
  cursor?: string;
  limit?: number;
};
export type ListVisitedPlaceIdsApiResponse = /** status 200 Success */ {
  placeIds: string[];
};
export type ListVisitedPlaceIdsApiArg = void;
export type GetOwnPlaceFieldsApiResponse = /** status 200 Success */ OwnPlaceFields;
export type GetOwnPlaceFieldsApiArg = void;
export type UploadMediaApiResponse = /** status 200 Success */ Media;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type GetMediaFileApiResponse = /** status 200 Success */ string;
export type GetMediaFileApiArg = {
  key: string;
  /** Part of the URL of a hidden photo; valid for one to two hours */
  token?: string;
};
export type GetMemberProfileApiResponse = /** status 200 Success */ MemberProfile;
export type GetMemberProfileApiArg = {
  id: string;
};
export type ListMemberPlacesApiResponse = /** status 200 Success */ {
  items: ListedPlace[];
  nextCursor: string | null;
};
export type ListMemberPlacesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListMemberPhotosApiResponse = /** status 200 Success */ {
  items: MemberPhoto[];
  nextCursor: string | null;
};
export type ListMemberPhotosApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListUnreadNotificationsApiResponse = /** status 200 Success */ {
  items: UnreadNotification[];
};
export type ListUnreadNotificationsApiArg = void;
export type GetNotificationApiResponse = /** status 200 Success */ Notification;
export type GetNotificationApiArg = {
  id: string;
};
export type ReadNotificationApiResponse = unknown;
export type ReadNotificationApiArg = {
  id: string;
};
export type DismissNotificationApiResponse = unknown;
export type DismissNotificationApiArg = {
  id: string;
};
export type ReadAllNotificationsApiResponse = unknown;
export type ReadAllNotificationsApiArg = {
  notificationRange: NotificationRange;
};
export type DismissAllNotificationsApiResponse = unknown;
export type DismissAllNotificationsApiArg = {
  notificationRange: NotificationRange;
};
export type GetNotificationSettingsApiResponse = /** status 200 Success */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type SetNotificationTypeApiResponse = unknown;
export type SetNotificationTypeApiArg = {
  type: NotificationType;
  notificationTypeSetting: NotificationTypeSetting;
};
export type GetPageAssetApiResponse = /** status 200 Success */ string;
export type GetPageAssetApiArg = {
  fileName: 'page.css' | 'logo.svg' | 'preview.jpg';
};
export type GetPlaceApiResponse = /** status 200 Success */ Place;
export type GetPlaceApiArg = {
  id: string;
};
export type EditPlaceApiResponse = /** status 200 Success */ SavedPlace;
export type EditPlaceApiArg = {
  id: string;
  placeEdit: PlaceEdit;
};
export type GetPlaceSummaryApiResponse = /** status 200 Success */ ListedPlace;
export type GetPlaceSummaryApiArg = {
  id: string;
};
export type RegisterPushDeviceApiResponse = /** status 200 Success */ PushRegistration;
export type RegisterPushDeviceApiArg = {
  pushDevice: PushDevice;
};
export type RatePlaceApiResponse = /** status 200 Success */ RatingSummary;
export type RatePlaceApiArg = {
  id: string;
  ratingInput: RatingInput;
};
export type GetRegionEstimateApiResponse = /** status 200 Success */ RegionEstimate;
export type GetRegionEstimateApiArg = {
  bbox: string;
};
export type ListRegionPlacesApiResponse = /** status 200 Success */ {
  items: Place[];
  nextCursor: string | null;
};
export type ListRegionPlacesApiArg = {
  bbox: string;
  cursor?: string;
  limit?: number;
};
export type SubmitReportApiResponse = /** status 200 Success */ Report;
export type SubmitReportApiArg = {
  reportInput: ReportInput;
};
export type ApprovePlaceApiResponse = /** status 200 Success */ Place;
export type ApprovePlaceApiArg = {
  id: string;
  placeApproval: PlaceApproval;
};
export type RejectPlaceApiResponse = /** status 200 Success */ Place;
export type RejectPlaceApiArg = {
  id: string;
  placeRejection: PlaceRejection;
};
export type RevisePlaceApiResponse = /** status 200 Success */ Place;
export type RevisePlaceApiArg = {
  id: string;
  placeRevision: PlaceRevision;
};
export type RemovePlaceApiResponse = unknown;
export type RemovePlaceApiArg = {
  id: string;
  removal: Removal;
};
export type DecidePhotosApiResponse = unknown;
export type DecidePhotosApiArg = {
  id: string;
  photoDecision: PhotoDecision;
};
export type ApproveUpdateApiResponse = unknown;
export type ApproveUpdateApiArg = {
  id: string;
  updateApproval: UpdateApproval;
};
export type RejectUpdateApiResponse = unknown;
export type RejectUpdateApiArg = {
  id: string;
  rejection: Rejection;
};
export type DecideReportApiResponse = unknown;
export type DecideReportApiArg = {
  id: string;
  reportDecision: ReportDecision;
};
export type SetSuspensionApiResponse = unknown;
export type SetSuspensionApiArg = {
  id: string;
  suspension: Suspension;
};
export type ListReviewItemsApiResponse = /** status 200 Success */ {
  items: ReviewItem[];
  nextCursor: string | null;
};
export type ListReviewItemsApiArg = {
  cursor?: string;
  limit?: number;
  type?: ReviewItemType;
};
export type GetReviewCountsApiResponse = /** status 200 Success */ ReviewCounts;
export type GetReviewCountsApiArg = void;
export type GetSubmissionReviewApiResponse = /** status 200 Success */ SubmissionReview;
export type GetSubmissionReviewApiArg = {
  id: string;
};
export type GetReportReviewApiResponse = /** status 200 Success */ ReportReview;
export type GetReportReviewApiArg = {
  id: string;
};
export type GetMemberRecordApiResponse = /** status 200 Success */ MemberRecord;
export type GetMemberRecordApiArg = {
  id: string;
};
export type ListAuditEntriesApiResponse = /** status 200 Success */ {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type ListAuditEntriesApiArg = {
  cursor?: string;
  limit?: number;
};
export type SearchPlacesApiResponse = /** status 200 Success */ SearchResults;
export type SearchPlacesApiArg = {
  q: string;
};
export type ListDuplicatePlacesApiResponse = /** status 200 Success */ {
  items: NearbyPlace[];
  nextCursor: string | null;
};
export type ListDuplicatePlacesApiArg = {
  lat?: number;
  lng?: number;
};
export type SubmitPhotosApiResponse = /** status 200 Success */ Submission;
export type SubmitPhotosApiArg = {
  id: string;
  photosInput: PhotosInput;
};
export type SubmitUpdateApiResponse = /** status 200 Success */ Submission;
export type SubmitUpdateApiArg = {
  id: string;
  updateInput: UpdateInput;
};
export type ListSubmissionsApiResponse = /** status 200 Success */ {
  items: Submission[];
  nextCursor: string | null;
};
export type ListSubmissionsApiArg = {
  cursor?: string;
  limit?: number;
  /** Moves this submission to the start of the first page */
  submissionId?: string;
};
export type GetSubmissionCountsApiResponse = /** status 200 Success */ {
  pendingCount: number;
  totalCount: number;
};
export type GetSubmissionCountsApiArg = void;
export type WithdrawSubmissionApiResponse = unknown;
export type WithdrawSubmissionApiArg = {
  id: string;
};
export type GetTileStylesApiResponse = /** status 200 Success */ TileStyles;
export type GetTileStylesApiArg = void;
export type GetTileApiResponse = /** status 200 Success */ string;
export type GetTileApiArg = {
  style: 'light' | 'dark' | 'satellite';
  z: number;
  x: number;
  y: number;
  /** The anonymousProToken; required for the satellite style */
  token?: string;
};
export type ListToursApiResponse = /** status 200 Success */ {
  items: TourSummary[];
  nextCursor: string | null;
};
export type ListToursApiArg = {
  cursor?: string;
  limit?: number;
  /** Both by default */
  role?: 'owner' | 'member';
};
export type CreateTourApiResponse = /** status 200 Success */ Tour;
export type CreateTourApiArg = {
  tourInput: TourInput;
};
export type GetTourCountsApiResponse = /** status 200 Success */ TourCounts;
export type GetTourCountsApiArg = void;
export type GetTourApiResponse = /** status 200 Success */ Tour;
export type GetTourApiArg = {
  id: string;
};
export type DeleteTourApiResponse = unknown;
export type DeleteTourApiArg = {
  id: string;
};
export type ChangeTourApiResponse = /** status 200 Success */ Tour;
export type ChangeTourApiArg = {
  id: string;
  tourChanges: TourChanges;
};
export type ExportTourApiResponse = /** status 200 Success */ string;
export type ExportTourApiArg = {
  id: string;
};
export type JoinTourApiResponse = /** status 200 Success */ Tour;
export type JoinTourApiArg = {
  tourCodeInput: TourCodeInput;
};
export type LeaveTourApiResponse = unknown;
export type LeaveTourApiArg = {
  id: string;
};
export type RegenerateTourCodeApiResponse = /** status 200 Success */ Tour;
export type RegenerateTourCodeApiArg = {
  id: string;
};
export type AddTourPlaceApiResponse = /** status 200 Success */ Tour;
export type AddTourPlaceApiArg = {
  id: string;
  tourPlaceInput: TourPlaceInput;
};
export type RemoveTourPlaceApiResponse = /** status 200 Success */ Tour;
export type RemoveTourPlaceApiArg = {
  id: string;
  placeId: string;
};
export type ReorderTourApiResponse = /** status 200 Success */ Tour;
export type ReorderTourApiArg = {
  id: string;
  tourOrder: TourOrder;
};
export type GetTranslationApiResponse = /** status 200 Success */ Translation;
export type GetTranslationApiArg = {
  /** A comment or a place */
  sourceId: string;
  targetLang: Language;
  /** Defaults to a comment's body or a place's description */
  field?: TranslatedField;
};
export type ListTranslationsApiResponse = /** status 200 Success */ {
  items: Translation[];
};
export type ListTranslationsApiArg = {
  /** Up to 20 comma-separated ids */
  sourceIds: string;
  targetLang: Language;
  field: TranslatedField;
};
export type GetLeaderboardApiResponse = /** status 200 Success */ Leaderboard;
export type GetLeaderboardApiArg = {
  /** A week starts on Monday, UTC */
  period?: 'weekly' | 'allTime';
};
export type DataExport = {
  exportedAt: string;
  /** The keys of `sections` that exceed the row limit */
  truncatedSections: string[];
  sections: {
    [key: string]: {
      [key: string]: unknown;
    }[];
  };
};
export type ErrorCode =
  | 'validation'
  | 'unauthorized'
  | 'pro_required'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'rate_limited'
  | 'internal'
  | 'unavailable';
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
    /** The cause, by dotted field path */
    fields?: {
      [key: string]: string;
    };
  };
};
export type Language = 'en' | 'de' | 'fr' | 'es' | 'it' | 'pt' | 'nl' | 'pl' | 'cs' | 'ru' | 'ja';
export type Role = 'member' | 'reviewer';
export type User = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  email: string;
  language: Language;
  role: Role;
  xp: number;
  level: number;
  levelStartXp: number;
  nextLevelXp: number;
  isPro: boolean;
  proUntil: string | null;
  /** For Pro members and reviewers */
  anonymousProToken?: string;
  anonymousProTokenExpiresAt?: string;
  inviteCode: string;
  blockedUserIds: string[];
  /** False until a new member has chosen a name and accepted the terms */
  termsAccepted: boolean;
  isSuspended: boolean;
  createdAt: string;
};
export type UserChanges = {
  displayName?: string;
  language?: Language;
  termsAccepted?: true;
  avatarMediaId?: string | null;
};
export type SignInCodeInput = {
  email: string;
  /** The language of the mail, and of a new account */
  language?: Language;
};
export type Session = {
  token: string;
  user: User;
};
export type VerifyCodeInput = {
  email: string;
  /** The language of the mail, and of a new account */
  language?: Language;
  code: string;
};
export type BadgeId =
  | 'firstFind'
  | 'timeKeeper'
  | 'chronicler'
  | 'farAfield'
  | 'firstLight'
  | 'surveyor'
  | 'cartographer'
  | 'archivist'
  | 'collector'
  | 'storyteller'
  | 'critic'
  | 'factChecker'
  | 'challenger'
  | 'guide'
  | 'companion'
  | 'ambassador';
export type Badge = {
  id: BadgeId;
  progress: number;
  target: number;
  earnedAt: string | null;
  /** Earned, and not yet shown to the member */
  isNew: boolean;
};
export type SeenBadges = {
  badgeIds: BadgeId[];
};
export type Subscription = {
  store: 'apple' | 'google' | 'manual';
  /** null for a manual grant */
  planId: string | null;
  period: ('monthly' | 'yearly') | null;
  status: 'renewing' | 'ending' | 'grace' | 'onHold' | 'ended';
  /** When it renews, ends or ended, or when its grace period ends */
  periodEndsAt: string;
};
export type CurrentSubscription = {
  subscription: Subscription | null;
};
export type PurchaseInput = {
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token */
  receipt: string;
};
export type Author = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
};
export type CategoryId =
  | 'industrial'
  | 'medical'
  | 'military'
  | 'transport'
  | 'religious'
  | 'residential'
  | 'leisure'
  | 'civic'
  | 'other';
export type Condition = 'intact' | 'decaying' | 'ruined' | 'demolished';
export type PlaceStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'hidden' | 'removed';
export type ImageSource = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
};
export type PlaceSummary = {
  id: string;
  locked: false;
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  lat: number;
  lng: number;
  countryCode: string | null;
  yearAbandoned: number | null;
  proOnly: boolean;
  status: PlaceStatus;
  ratingAvg: number | null;
  ratingCount: number;
  commentCount: number;
  photoCount: number;
  firstPhotoYear: number | null;
  lastPhotoYear: number | null;
  cover: ImageSource | null;
};
export type LockedPlace = {
  id: string;
  locked: true;
  /** Obfuscated */
  lat: number;
  /** Obfuscated */
  lng: number;
  blurhash: string | null;
};
export type ListedPlace = PlaceSummary | LockedPlace;
export type Challenge = {
  id: string;
  /** By language code; en is always present */
  title: {
    [key: string]: string;
  };
  xpReward: number;
  endsAt: string;
  targets: {
    place: ListedPlace;
    isCompleted: boolean;
  }[];
};
export type CommentKind = 'comment' | 'question';
export type Comment = {
  id: string;
  placeId: string;
  parentId: string | null;
  userId: string | null;
  /** Null in a placeholder */
  author: Author | null;
  kind: CommentKind;
  /** Empty in a placeholder */
  body: string;
  lang: Language;
  hidden: boolean;
  isDeleted: boolean;
  createdAt: string;
};
export type CommentInput = {
  placeId: string;
  body: string;
  /** A reply to a reply joins that reply's thread */
  parentId?: string | null;
  /** A reply is never a question */
  kind?: CommentKind;
};
export type CommentThread = {
  id: string;
  placeId: string;
  parentId: string | null;
  userId: string | null;
  /** Null in a placeholder */
  author: Author | null;
  kind: CommentKind;
  /** Empty in a placeholder */
  body: string;
  lang: Language;
  hidden: boolean;
  isDeleted: boolean;
  createdAt: string;
  replyCount: number;
  /** The latest replies and the requested commentId, oldest first */
  replies: Comment[];
};
export type PhotoStatus = 'pending' | 'approved' | 'rejected' | 'hidden';
export type DiscoverPhoto = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
  id: string;
  mediaId: string;
  takenYear: number;
  status: PhotoStatus;
  author: Author;
  createdAt: string;
  locked: false;
  placeId: string;
  place: PlaceSummary;
};
export type LockedPhoto = {
  id: string;
  locked: true;
  placeId: string;
  blurhash: string;
};
export type DiscoverItem = DiscoverPhoto | LockedPhoto;
export type DiscoverSort = 'newest' | 'rating';
export type Photo = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
  id: string;
  mediaId: string;
  takenYear: number;
  status: PhotoStatus;
  author: Author;
  createdAt: string;
};
export type FeaturedPair = {
  place: PlaceSummary;
  thenPhoto: Photo;
  nowPhoto: Photo;
};
export type FeedItemType = 'comment' | 'question' | 'place' | 'photos';
export type FeedItem = {
  id: string;
  type: FeedItemType;
  author: Author;
  place: PlaceSummary;
  /** Set for a comment or a question */
  comment: Comment | null;
  /** The first three of photoCount */
  photos: Photo[];
  photoCount: number;
  createdAt: string;
};
export type InviteInput = {
  code: string;
};
export type MapCluster = {
  cellX: number;
  cellY: number;
  lat: number;
  lng: number;
  /** Includes the locked places */
  placeCount: number;
  lockedCount: number;
  categoryCounts: {
    [key: string]: number;
  };
  /** West, south, east and north of an area that holds every member */
  bbox: number[];
};
export type MapPin = {
  cellX: number;
  cellY: number;
  lat: number;
  lng: number;
  id: string;
  categoryId: CategoryId;
  /** A locked pin has an obfuscated position and no name */
  locked: boolean;
  name: string | null;
};
export type MapMarkers = {
  /** Each marker stands for one cell, which is a tile of zoom + 2 */
  zoom: number;
  placeCount: number;
  lockedCount: number;
  clusters: MapCluster[];
  places: MapPin[];
};
export type SavedPlace = {
  id: string;
  locked: false;
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  lat: number;
  lng: number;
  countryCode: string | null;
  yearAbandoned: number | null;
  proOnly: boolean;
  status: PlaceStatus;
  ratingAvg: number | null;
  ratingCount: number;
  commentCount: number;
  photoCount: number;
  firstPhotoYear: number | null;
  lastPhotoYear: number | null;
  cover: ImageSource | null;
  description: string;
  descriptionLang: Language;
  history: string | null;
  historyLang: Language | null;
  sourceCredit: string | null;
  version: number;
  submittedBy: string | null;
  author: Author | null;
  /** A RejectPreset or free text */
  rejectReason: string | null;
  rejectNote: string | null;
  /** The cover first, then in the order of submission */
  photos: Photo[];
  /** Newest first */
  conditionHistory: {
    condition: Condition;
    recordedAt: string;
  }[];
  ownStars: number | null;
  isSaved: boolean;
  isVisited: boolean;
  createdAt: string;
  updatedAt: string;
  /** A locked place is within 100 m of the new position */
  hasHiddenDuplicate: boolean;
};
export type PhotoInput = {
  mediaId: string;
  takenYear: number;
};
export type PlaceInput = {
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  description: string;
  history?: string | null;
  yearAbandoned?: number | null;
  lat: number;
  lng: number;
  photos: PhotoInput[];
};
export type MapFilters = {
  categoryIds?: CategoryId[];
  conditions?: Condition[];
  minRating?: 3 | 4 | 4.5;
  /** Pro */
  minYear?: number;
  /** Pro */
  maxYear?: number;
  /** Pro */
  minPhotoCount?: number;
  /** Pro */
  radius?: {
    lat: number;
    lng: number;
    kilometers: number;
  };
};
export type MapQuery = {
  /** west,south,east,north. A west greater than east crosses the antimeridian */
  bbox: string;
  filters?: MapFilters;
  /** Pro: the "not visited" filter */
  excludedPlaceIds?: string[];
  /** Rounded down, and lowered if bbox has too many cells. The default follows from bbox */
  zoom?: number;
};
export type MapListQuery = {
  /** west,south,east,north. A west greater than east crosses the antimeridian */
  bbox: string;
  filters?: MapFilters;
  /** Pro: the "not visited" filter */
  excludedPlaceIds?: string[];
  cursor?: string;
  limit?: number;
};
export type YearHistogram = {
  /** Five years each, up to today. The first holds every year before 1900 */
  buckets: {
    startYear: number;
    placeCount: number;
  }[];
};
export type MapArea = {
  /** west,south,east,north. A west greater than east crosses the antimeridian */
  bbox: string;
  filters?: MapFilters;
  /** Pro: the "not visited" filter */
  excludedPlaceIds?: string[];
};
export type MarkType = 'saved' | 'visited';
export type MarkInput = {
  isMarked: boolean;
};
export type OwnPlaceFields = {
  savedPlaceIds: string[];
  visitedPlaceIds: string[];
  ratings: {
    placeId: string;
    stars: number;
  }[];
};
export type Media = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
  id: string;
};
export type MemberProfile = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  level: number;
  createdAt: string;
  placeCount: number;
  photoCount: number;
  badgeIds: BadgeId[];
  /** The latest approved photo that the viewer may see */
  cover: ImageSource | null;
};
export type MemberPhoto = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
  id: string;
  placeId: string;
  placeName: string;
  takenYear: number;
};
export type NotificationType = 'reply' | 'approved' | 'rejected' | 'badge' | 'tourJoin';
export type SubmissionType = 'place' | 'photos' | 'update';
export type Notification = {
  id: string;
  type: NotificationType;
  /** Null for a badge and for a deleted account */
  actor: Author | null;
  targetId: string;
  isTargetGone: boolean;
  /** For a tour, its first place */
  place: ListedPlace | null;
  replyExcerpt: string | null;
  /** Null without a replyExcerpt */
  replyLang: Language | null;
  tourTitle: string | null;
  submissionType?: SubmissionType;
  xp?: number;
  rejectReason?: string;
  rejectNote?: string | null;
  badgeId?: BadgeId;
  isRead: boolean;
  dismissed: boolean;
  createdAt: string;
};
export type UnreadNotification = {
  id: string;
  actorId: string | null;
  createdAt: string;
};
export type NotificationRange = {
  /** The createdAt of the newest notification that was shown */
  until: string;
};
export type NotificationSettings = {
  disabledTypes: NotificationType[];
};
export type NotificationTypeSetting = {
  isEnabled: boolean;
};
export type Place = {
  id: string;
  locked: false;
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  lat: number;
  lng: number;
  countryCode: string | null;
  yearAbandoned: number | null;
  proOnly: boolean;
  status: PlaceStatus;
  ratingAvg: number | null;
  ratingCount: number;
  commentCount: number;
  photoCount: number;
  firstPhotoYear: number | null;
  lastPhotoYear: number | null;
  cover: ImageSource | null;
  description: string;
  descriptionLang: Language;
  history: string | null;
  historyLang: Language | null;
  sourceCredit: string | null;
  version: number;
  submittedBy: string | null;
  author: Author | null;
  /** A RejectPreset or free text */
  rejectReason: string | null;
  rejectNote: string | null;
  /** The cover first, then in the order of submission */
  photos: Photo[];
  /** Newest first */
  conditionHistory: {
    condition: Condition;
    recordedAt: string;
  }[];
  ownStars: number | null;
  isSaved: boolean;
  isVisited: boolean;
  createdAt: string;
  updatedAt: string;
};
export type PlaceEdit = {
  name?: string;
  categoryId?: CategoryId;
  condition?: Condition;
  description?: string;
  history?: string | null;
  yearAbandoned?: number | null;
  lat?: number;
  lng?: number;
  photos?: PhotoInput[];
  /** The version that the client last read */
  version: number;
};
export type PushRegistration = {
  /** False if the server has no APNs key */
  hasRemotePush: boolean;
};
export type PushDevice = {
  apnsToken: string;
};
export type RatingSummary = {
  ratingAvg: number | null;
  ratingCount: number;
};
export type RatingInput = {
  stars: number;
};
export type RegionEstimate = {
  /** The longer side of bbox */
  sideKilometers: number;
  placeCount: number;
  /** The places as JSON, and the thumbnails of their photos */
  placeBytes: number;
  tileBytes: number;
  maxZoom: number;
  /** style/z/x/y of each tile to download */
  tileKeys: string[];
};
export type ReportTargetType = 'place' | 'photo' | 'comment' | 'member';
export type ReportReason =
  | 'entry_instructions'
  | 'owner_request'
  | 'not_abandoned'
  | 'wrong_facts'
  | 'wrong_place'
  | 'copyright'
  | 'spam'
  | 'offensive'
  | 'other';
export type Report = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  note?: string | null;
  id: string;
  status: 'open';
};
export type ReportInput = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  note?: string | null;
};
export type PlaceChanges = {
  name?: string;
  categoryId?: CategoryId;
  condition?: Condition;
  description?: string;
  history?: string | null;
  yearAbandoned?: number | null;
  lat?: number;
  lng?: number;
};
export type PlaceApproval = {
  /** The version that the client last read */
  version: number;
  proOnly?: boolean;
  changes?: PlaceChanges;
  rejectedPhotoIds?: string[];
};
export type RejectPreset =
  | 'duplicate'
  | 'entry_instructions'
  | 'not_abandoned'
  | 'unusable_photos'
  | 'wrong_place'
  | 'unverified'
  | 'other';
export type PlaceRejection = {
  reason: RejectPreset | string;
  note?: string | null;
  /** The version that the client last read */
  version: number;
};
export type PlaceRevision = {
  /** The version that the client last read */
  version: number;
  proOnly?: boolean;
  changes?: PlaceChanges;
};
export type Removal = {
  note?: string | null;
};
export type PhotoDecision = {
  rejectedPhotoIds?: string[];
  reason?: RejectPreset | string;
  note?: string | null;
};
export type UpdateApproval = {
  /** The version that the client last read */
  version: number;
};
export type Rejection = {
  reason: RejectPreset | string;
  note?: string | null;
};
export type ReportDecision = {
  note?: string | null;
  /** dismiss leaves the content visible; uphold hides it, or suspends a member; restore shows hidden content again; remove deletes a photo or place */
  action: 'dismiss' | 'uphold' | 'restore' | 'remove';
};
export type Suspension = {
  note?: string | null;
  isSuspended: boolean;
};
export type ReviewItemType = 'place' | 'photos' | 'update' | 'report';
export type ReportCase = {
  id: string;
  status: 'open' | 'closed';
  targetType: ReportTargetType;
  targetId: string;
  isHidden: boolean;
  comment: {
    body: string;
  } | null;
  photo: Photo | null;
  reportCount: number;
  /** The first 20. An automatic flag has no reporter */
  reports: {
    reason: ReportReason;
    note: string | null;
    reporter: Author | null;
  }[];
  createdAt: string;
};
export type ReviewItem = {
  type: ReviewItemType;
  id: string;
  place: PlaceSummary | null;
  /** The submitter, or the author of the reported content */
  author: Author | null;
  cover: ImageSource | null;
  photoCount: number;
  isEdited: boolean;
  hasDuplicate: boolean;
  hasEntryInstructions: boolean;
  report: ReportCase | null;
  createdAt: string;
};
export type ReviewCounts = {
  [key: string]: number;
};
export type FactChangesOutput = {
  name?: string;
  categoryId?: CategoryId;
  condition?: Condition;
  description?: string;
  history?: string | null;
  yearAbandoned?: number | null;
};
export type Submission = {
  type: SubmissionType;
  /** For the type place, the id of the place */
  id: string;
  status: PlaceStatus;
  place: ListedPlace;
  /** For the type photos, each with its own status */
  photos: Photo[];
  /** For the type update */
  changes: FactChangesOutput | null;
  note: string | null;
  /** What the approval earned the submitter, photos included */
  xp: number;
  reviewer: Author | null;
  reviewedAt: string | null;
  /** A RejectPreset or free text */
  rejectReason: string | null;
  rejectNote: string | null;
  createdAt: string;
};
export type NearbyPlace = {
  id: string;
  locked: false;
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  lat: number;
  lng: number;
  countryCode: string | null;
  yearAbandoned: number | null;
  proOnly: boolean;
  status: PlaceStatus;
  ratingAvg: number | null;
  ratingCount: number;
  commentCount: number;
  photoCount: number;
  firstPhotoYear: number | null;
  lastPhotoYear: number | null;
  cover: ImageSource | null;
  distanceMeters: number;
};
export type MemberRecord = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  approvedCount: number;
  rejectedCount: number;
  reportCount: number;
  isSuspended: boolean;
  createdAt: string;
};
export type SubmissionReview = {
  submission: Submission;
  place: Place;
  /** Approved and pending places within 2 km, nearest first */
  nearbyPlaces: NearbyPlace[];
  submitter: MemberRecord | null;
};
export type ReportReview = {
  report: ReportCase;
  place: Place | null;
  author: MemberRecord | null;
};
export type AuditAction =
  | 'approvePlace'
  | 'rejectPlace'
  | 'revisePlace'
  | 'removePlace'
  | 'decidePhotos'
  | 'approveUpdate'
  | 'rejectUpdate'
  | 'dismissReport'
  | 'upholdReport'
  | 'restoreContent'
  | 'removeContent'
  | 'suspendMember'
  | 'reinstateMember';
export type AuditEntry = {
  id: string;
  action: AuditAction;
  reviewer: Author | null;
  targetId: string;
  placeId: string | null;
  placeName: string | null;
  /** The target, if it is a member */
  member: Author | null;
  reportCaseId: string | null;
  /** Whether the target is hidden now */
  isHidden: boolean;
  /** The request body of the decision */
  details: {
    [key: string]: unknown;
  };
  createdAt: string;
};
export type SearchResults = {
  items: PlaceSummary[];
  nextCursor: null;
};
export type PhotosInput = {
  photos: PhotoInput[];
};
export type FactChanges = {
  name?: string;
  categoryId?: CategoryId;
  condition?: Condition;
  description?: string;
  history?: string | null;
  yearAbandoned?: number | null;
};
export type UpdateInput = {
  changes: FactChanges;
  note?: string | null;
};
export type TileStyle = {
  /** The highest zoom that adds detail */
  maxNativeZoom: number;
  /** The highest zoom that is served; lines and labels stay sharp up to it */
  maxZoom: number;
  attribution: string;
  /** Typical size of a tile of inhabited land, indexed by zoom */
  averageTileBytes: number[];
};
export type TileStyles = {
  light: TileStyle;
  dark: TileStyle;
  satellite: TileStyle;
};
export type TourSummary = {
  id: string;
  ownerId: string;
  title: string;
  theme: string;
  inviteCode: string;
  createdAt: string;
  placeIds: string[];
  firstPlaces: ListedPlace[];
  /** Includes the owner */
  memberCount: number;
  firstMembers: Author[];
};
export type Tour = {
  id: string;
  ownerId: string;
  title: string;
  theme: string;
  inviteCode: string;
  places: ListedPlace[];
  /** The owner first */
  members: Author[];
  createdAt: string;
};
export type TourInput = {
  title: string;
  theme: string;
};
export type TourCounts = {
  ownCount: number;
  joinedCount: number;
  freeTourLimit: number;
};
export type TourChanges = {
  title?: string;
  theme?: string;
};
export type TourCodeInput = {
  code: string;
};
export type TourPlaceInput = {
  placeId: string;
};
export type TourOrder = {
  placeIds: string[];
};
export type Translation = {
  sourceId: string;
  sourceLang: Language;
  /** The original unless isTranslated */
  text: string;
  isTranslated: boolean;
};
export type TranslatedField = 'body' | 'description' | 'history';
export type LeaderboardEntry = {
  rank: number;
  user: Author;
  level: number;
  /** Gained in the period */
  xp: number;
};
export type Leaderboard = {
  items: LeaderboardEntry[];
  nextCursor: null;
  /** The lowest rank that is counted */
  maxRank: number;
  own: {
    xp: number;
    /** Null without XP in the period, and below maxRank */
    rank: number | null;
    /** The gap to the next higher rank */
    xpBehind: number | null;
  };
};
export const {
  useExportDataQuery,
  useLazyExportDataQuery,
  useDeleteAccountMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useGetAppleAppSiteAssociationQuery,
  useLazyGetAppleAppSiteAssociationQuery,
  useGetAndroidAssetLinksQuery,
  useLazyGetAndroidAssetLinksQuery,
  useGetDeletionPageQuery,
  useLazyGetDeletionPageQuery,
  useSubmitDeletionCodeMutation,
  useSubmitDeletionEmailMutation,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useListBadgesQuery,
  useLazyListBadgesQuery,
  useMarkBadgesSeenMutation,
  useGetSubscriptionQuery,
  useLazyGetSubscriptionQuery,
  useRecordPurchaseMutation,
  useReceiveAppleNotificationMutation,
  useReceiveGoogleNotificationMutation,
  useListBlockedMembersQuery,
  useLazyListBlockedMembersQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
  useListChallengesQuery,
  useLazyListChallengesQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useListCommentsQuery,
  useLazyListCommentsQuery,
  useListRepliesQuery,
  useLazyListRepliesQuery,
  useListDiscoverItemsQuery,
  useLazyListDiscoverItemsQuery,
  useGetFeaturedPairQuery,
  useLazyGetFeaturedPairQuery,
  useListFeedQuery,
  useLazyListFeedQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetPlaceLandingPageQuery,
  useLazyGetPlaceLandingPageQuery,
  useGetTourLandingPageQuery,
  useLazyGetTourLandingPageQuery,
  useGetInviteLandingPageQuery,
  useLazyGetInviteLandingPageQuery,
  useAcceptInviteMutation,
  useGetLegalPageQuery,
  useLazyGetLegalPageQuery,
  useGetMapQuery,
  useLazyGetMapQuery,
  useSubmitPlaceMutation,
  useQueryMapQuery,
  useLazyQueryMapQuery,
  useListMapPlacesQuery,
  useLazyListMapPlacesQuery,
  useGetYearHistogramQuery,
  useLazyGetYearHistogramQuery,
  useSetPlaceMarkMutation,
  useListMarkedPlacesQuery,
  useLazyListMarkedPlacesQuery,
  useListVisitedPlaceIdsQuery,
  useLazyListVisitedPlaceIdsQuery,
  useGetOwnPlaceFieldsQuery,
  useLazyGetOwnPlaceFieldsQuery,
  useUploadMediaMutation,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useGetMemberProfileQuery,
  useLazyGetMemberProfileQuery,
  useListMemberPlacesQuery,
  useLazyListMemberPlacesQuery,
  useListMemberPhotosQuery,
  useLazyListMemberPhotosQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useListUnreadNotificationsQuery,
  useLazyListUnreadNotificationsQuery,
  useGetNotificationQuery,
  useLazyGetNotificationQuery,
  useReadNotificationMutation,
  useDismissNotificationMutation,
  useReadAllNotificationsMutation,
  useDismissAllNotificationsMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useSetNotificationTypeMutation,
  useGetPageAssetQuery,
  useLazyGetPageAssetQuery,
  useGetPlaceQuery,
  useLazyGetPlaceQuery,
  useEditPlaceMutation,
  useGetPlaceSummaryQuery,
  useLazyGetPlaceSummaryQuery,
  useRegisterPushDeviceMutation,
  useRatePlaceMutation,
  useGetRegionEstimateQuery,
  useLazyGetRegionEstimateQuery,
  useListRegionPlacesQuery,
  useLazyListRegionPlacesQuery,
  useSubmitReportMutation,
  useApprovePlaceMutation,
  useRejectPlaceMutation,
  useRevisePlaceMutation,
  useRemovePlaceMutation,
  useDecidePhotosMutation,
  useApproveUpdateMutation,
  useRejectUpdateMutation,
  useDecideReportMutation,
  useSetSuspensionMutation,
  useListReviewItemsQuery,
  useLazyListReviewItemsQuery,
  useGetReviewCountsQuery,
  useLazyGetReviewCountsQuery,
  useGetSubmissionReviewQuery,
  useLazyGetSubmissionReviewQuery,
  useGetReportReviewQuery,
  useLazyGetReportReviewQuery,
  useGetMemberRecordQuery,
  useLazyGetMemberRecordQuery,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useListDuplicatePlacesQuery,
  useLazyListDuplicatePlacesQuery,
  useSubmitPhotosMutation,
  useSubmitUpdateMutation,
  useListSubmissionsQuery,
  useLazyListSubmissionsQuery,
  useGetSubmissionCountsQuery,
  useLazyGetSubmissionCountsQuery,
  useWithdrawSubmissionMutation,
  useGetTileStylesQuery,
  useLazyGetTileStylesQuery,
  useGetTileQuery,
  useLazyGetTileQuery,
  useListToursQuery,
  useLazyListToursQuery,
  useCreateTourMutation,
  useGetTourCountsQuery,
  useLazyGetTourCountsQuery,
  useGetTourQuery,
  useLazyGetTourQuery,
  useDeleteTourMutation,
  useChangeTourMutation,
  useExportTourQuery,
  useLazyExportTourQuery,
  useJoinTourMutation,
  useLeaveTourMutation,
  useRegenerateTourCodeMutation,
  useAddTourPlaceMutation,
  useRemoveTourPlaceMutation,
  useReorderTourMutation,
  useGetTranslationQuery,
  useLazyGetTranslationQuery,
  useListTranslationsQuery,
  useLazyListTranslationsQuery,
  useGetLeaderboardQuery,
  useLazyGetLeaderboardQuery,
} = injectedRtkApi;
