import type { TagType } from '../baseApi';
import { pagedApi } from '../generatedPagedApi';

const BLOCK_DEPENDENT_TAGS: TagType[] = ['Blocks', 'Comments', 'Feed', 'Member', 'Notifications', 'Place'];

pagedApi.enhanceEndpoints({
  endpoints: {
    listBlockedMembersPages: { providesTags: ['Blocks'] },
    getMemberProfile: { providesTags: ['Member'] },
    listMemberPhotosPages: { providesTags: ['Member'] },
    listMemberPlacesPages: { providesTags: ['Member', 'PlaceLists'] },
    blockMember: { invalidatesTags: BLOCK_DEPENDENT_TAGS },
    unblockMember: { invalidatesTags: BLOCK_DEPENDENT_TAGS },
  },
});
