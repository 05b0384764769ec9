import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: {
    getPlace: { providesTags: (_place, _error, { id }) => [{ type: 'Place', id }] },
  },
});
