import { useState } from 'react';
import type { Comment, CommentThread } from '../../../api/generatedApi';
import { useListRepliesPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { flattenPages } from '../../../api/paging';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { mergeReplies } from '../threads';

export interface Replies {
  replies: Comment[];
  earlierReplyCount: number;
  isFetching: boolean;
  isError: boolean;
  loadEarlierReplies(): void;
}

/** A thread arrives with its latest replies. Earlier ones load on request, a page at a time. */
export function useReplies(thread: CommentThread): Replies {
  const blockedUserIds = useBlockedUserIds();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useListRepliesPagesInfiniteQuery({ id: thread.id }, { skip: !isExpanded });
  const loadedReplies = flattenPages(query.data).filter(reply => !blockedUserIds.has(reply.userId ?? ''));
  const replies = mergeReplies(loadedReplies, thread.replies);
  const isComplete = query.data !== undefined && !query.hasNextPage;

  function loadEarlierReplies(): void {
    if (!isExpanded) {
      setIsExpanded(true);
    } else if (query.data) {
      query.fetchNextPage();
    } else {
      query.refetch();
    }
  }

  return {
    replies,
    earlierReplyCount: isComplete ? 0 : thread.replyCount - replies.length,
    isFetching: query.isFetching,
    isError: query.isError,
    loadEarlierReplies,
  };
}
