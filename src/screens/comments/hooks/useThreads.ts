import { baseApi } from '../../../api/baseApi';
import type { CommentThread } from '../../../api/generatedApi';
import { useListCommentsPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { useSession } from '../../../auth/useSession';
import { toPagedListQuery, type PagedListQuery } from '../../../components/common/pagedListQuery';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import { useQueueEntries } from '../../../offline/queue/useQueue';
import { useRealtimeConnect, useRealtimeEvent, useRealtimePlace } from '../../../realtime/realtimeHooks';
import { useAppDispatch } from '../../../store/hooks';
import { isEntryListed, listThreadComments, removeBlockedComments, type CommentEntry } from '../threads';

export interface Threads {
  query: PagedListQuery<CommentThread>;
  /** The member's unsent comments on the place, oldest first. */
  entries: CommentEntry[];
  isRequestedCommentMissing: boolean;
}

export function useThreads(placeId: string, commentId: string | undefined): Threads {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const blockedUserIds = useBlockedUserIds();
  // The key omits `commentId`, which changes only the order, so that any saved list serves offline.
  const query = useCachedQuery(
    `comments/${placeId}`,
    useListCommentsPagesInfiniteQuery({ id: placeId, commentId }, { refetchOnMountOrArgChange: true }),
  );

  function refetchComments(): void {
    dispatch(baseApi.util.invalidateTags(['Comments', { type: 'Place', id: placeId }]));
  }
  useRealtimePlace(placeId);
  useRealtimeEvent('comment:new', event => event.placeId === placeId && refetchComments());
  useRealtimeConnect(refetchComments);

  const listQuery = toPagedListQuery(query, threads => removeBlockedComments(threads, blockedUserIds));
  const comments = listThreadComments(listQuery.data ?? []);
  const ownComments = comments.filter(comment => comment.userId === user?.id);
  return {
    query: listQuery,
    entries: useQueueEntries('comment').filter(
      entry => entry.write.placeId === placeId && !isEntryListed(entry, ownComments),
    ),
    isRequestedCommentMissing:
      commentId !== undefined &&
      query.currentData !== undefined &&
      !comments.some(({ id }) => id === commentId),
  };
}
