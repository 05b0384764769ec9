import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: {
    listDiscoverItemsPages: { providesTags: ['Discover'] },
    getFeaturedPair: { providesTags: ['Discover'] },
  },
});
