import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: {
    getSubmissionCounts: { providesTags: ['Submissions'] },
    listSubmissionsPages: { providesTags: ['Submissions'] },
  },
});
