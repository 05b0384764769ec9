import type { TagType } from '../baseApi';
import { pagedApi } from '../generatedPagedApi';

const queueQuery = { providesTags: ['ReviewQueue'] satisfies TagType[] };
// A refused decision invalidates these tags too, which loads the version that caused a conflict.
const decision = {
  invalidatesTags: [
    'ReviewQueue',
    'Place',
    'PlaceLists',
    'Discover',
    'Feed',
    'Comments',
    'Member',
  ] satisfies TagType[],
};

pagedApi.enhanceEndpoints({
  endpoints: {
    getMemberRecord: queueQuery,
    getReportReview: queueQuery,
    getReviewCounts: queueQuery,
    getSubmissionReview: queueQuery,
    listAuditEntriesPages: queueQuery,
    listReviewItemsPages: queueQuery,
    approvePlace: decision,
    approveUpdate: decision,
    decidePhotos: decision,
    decideReport: decision,
    rejectPlace: decision,
    rejectUpdate: decision,
    removePlace: decision,
    revisePlace: decision,
    setSuspension: decision,
  },
});
