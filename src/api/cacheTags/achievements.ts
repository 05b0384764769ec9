import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: {
    getLeaderboard: { providesTags: ['Achievements'] },
    listBadges: { providesTags: ['Achievements'] },
    listChallenges: { providesTags: ['Achievements'] },
  },
});
