import type { Context } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
  type TimeCursor,
} from '../../http/pagination.js';
import type { Viewer } from '../auth/viewer.js';
import { requireVisiblePlace } from '../visibility/visibility.service.js';
import { toComment } from './comment.js';
import {
  findComments,
  findReplies,
  findThreadOfComment,
  findThreads,
  type CommentRow,
} from './comments.repository.js';
import type { Comment, CommentThread, ThreadQuery } from './comments.schemas.js';

function getSortKey({ createdAt, id }: CommentRow): TimeCursor {
  return [createdAt, id];
}

export async function listThreads(
  { database, config }: Context,
  viewer: Viewer,
  placeId: string,
  { commentId, limit, ...query }: ThreadQuery,
): Promise<Page<CommentThread>> {
  await requireVisiblePlace(database, viewer, placeId);
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const rows = await findThreads(database, viewer, placeId, { cursor, limit, excludedCommentId: commentId });
  const { items, nextCursor } = createPage(rows, limit, getSortKey);
  const requestedThreads =
    commentId && !cursor ? await findThreadOfComment(database, viewer, placeId, commentId) : [];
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
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  const [parent] = await findComments(database, viewer, [commentId]);
  if (!parent) {
    throw new ApiError('not_found', `commentId ${commentId} does not exist`);
  }
  await requireVisiblePlace(database, viewer, parent.placeId);
  const rows = await findReplies(database, viewer, commentId, {
    cursor: decodeCursor(timeCursorSchema, cursor),
    limit,
  });
  const { items, nextCursor } = createPage(rows, limit, getSortKey);
  return { items: items.map(row => toComment(config, row)), nextCursor };
}
