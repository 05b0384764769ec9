import { pagedApi } from '../generatedPagedApi';

/** The newest feed item alone, which the feed compares with the list that it shows. */
export const LATEST_FEED_ITEM_TAG = { type: 'Feed', id: 'latest' } as const;

pagedApi.enhanceEndpoints({
  endpoints: {
    listComments: { providesTags: ['Comments'] },
    listCommentsPages: { providesTags: ['Comments'] },
    listRepliesPages: { providesTags: ['Comments'] },
    listFeed: { providesTags: [LATEST_FEED_ITEM_TAG] },
    listFeedPages: { providesTags: ['Feed'] },
    deleteComment: { invalidatesTags: ['Achievements', 'Comments', 'Feed', 'Place'] },
  },
});
