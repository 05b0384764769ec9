import { refreshUser } from '../../../api/baseQuery';
import type { Comment, CommentInput, CommentThread } from '../../../api/generatedApi';
import { pagedApi } from '../../../api/generatedPagedApi';
import type { Page } from '../../../api/paging';
import type { AppThunk } from '../../../store/types';
import type { WriteContext } from './writeContext';

export interface CommentWrite extends Required<CommentInput> {
  type: 'comment';
  /** The top-level comment below which a reply waits. */
  threadId: string | null;
}

function insertComment(pages: Page<CommentThread>[], comment: Comment): void {
  const threads = pages.flatMap(page => page.items);
  const parent = threads.find(thread => thread.id === comment.parentId);
  if ((parent?.replies ?? threads).some(({ id }) => id === comment.id)) {
    return;
  }
  if (parent) {
    parent.replies.push(comment);
    parent.replyCount += 1;
  } else if (!comment.parentId) {
    pages[0].items.unshift({ ...comment, replies: [], replyCount: 0 });
  }
}

/** Keeps the comment on screen between its removal from the queue and the refetch. */
function addToLoadedLists(comment: Comment): AppThunk<void> {
  return (dispatch, getState) => {
    for (const args of pagedApi.util.selectCachedArgsForQuery(getState(), 'listCommentsPages')) {
      if (args.id === comment.placeId) {
        dispatch(
          pagedApi.util.updateQueryData('listCommentsPages', args, ({ pages }) =>
            insertComment(pages, comment),
          ),
        );
      }
    }
  };
}

export async function sendComment(
  { placeId, body, parentId, kind }: CommentWrite,
  { dispatch, sendRequest }: WriteContext,
): Promise<void> {
  const input: CommentInput = { placeId, body, parentId, kind };
  const comment = await sendRequest<Comment>({ method: 'POST', url: '/comments', body: input });
  dispatch(addToLoadedLists(comment));
  // A comment earns XP.
  dispatch(refreshUser());
  dispatch(
    pagedApi.util.invalidateTags(['Achievements', 'Comments', 'Feed', { type: 'Place', id: placeId }]),
  );
}
