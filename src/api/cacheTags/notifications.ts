import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: {
    listNotificationsPages: { providesTags: ['Notifications'] },
    listUnreadNotifications: { providesTags: ['Notifications'] },
  },
});
