import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: { getSubscription: { providesTags: ['Subscription'] } },
});
