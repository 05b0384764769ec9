import type { Context } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { getCreationKey, loadTimePage, type Page, type PageQuery } from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import { requireVisiblePlace } from '../visibility/visibility.service.js';
import { toComment } from './comment.js';
import { findComments, findReplies, findThreadOfComment, findThreads } from './comments.repository.js';
import type { Comment, CommentThread, ThreadQuery } from './comments.schemas.js';

export async function listThreads(
  { database, config }: Context,
  viewer: Viewer,
  placeId: string,
  { commentId, ...query }: ThreadQuery,
): Promise<Page<CommentThread>> {
  await requireVisiblePlace(database, viewer, placeId);
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findThreads(database, viewer, placeId, range, commentId),
    getCreationKey,
  );
  const requestedThreads =
    commentId && !query.cursor ? await findThreadOfComment(database, viewer, placeId, commentId) : [];
  const threads = [...requestedThreads, ...items];

  const replyIds = threads.flatMap(thread => thread.latestReplyIds).concat(commentId ?? []);
  const replies = await findComments(database, viewer, replyIds);
  return {
    nextCursor,
    items: threads.map(thread => ({
      ...toComment(config, thread),
      replyCount: thread.replyCount,
      replies: replies
        .filter(reply => reply.parentId === thread.id && reply.isReadable)
        .map(reply => toComment(config, reply)),
    })),
  };
}

export async function listReplies(
  { database, config }: Context,
  viewer: Viewer,
  commentId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const [parent] = await findComments(database, viewer, [commentId]);
  if (!parent) {
    throw new ApiError('not_found', `commentId ${commentId} does not exist`);
  }
  await requireVisiblePlace(database, viewer, parent.placeId);
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findReplies(database, viewer, commentId, range),
    getCreationKey,
  );
  return { items: items.map(row => toComment(config, row)), nextCursor };
}
