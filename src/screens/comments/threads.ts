import type { Comment, CommentThread } from '../../api/generatedApi';
import type { QueueEntry } from '../../offline/queue/queueEntry';
import type { CommentWrite } from '../../offline/queue/writes/comment';

export type CommentEntry = QueueEntry<CommentWrite>;

export function listThreadComments(threads: CommentThread[]): Comment[] {
  return threads.flatMap(thread => [thread, ...thread.replies]);
}

/** Applies the server's rule to cached threads: a blocked parent stays only as a placeholder above replies. */
export function removeBlockedComments(
  threads: CommentThread[],
  blockedUserIds: ReadonlySet<string>,
): CommentThread[] {
  const isBlocked = ({ userId }: Comment): boolean => userId !== null && blockedUserIds.has(userId);
  return threads
    .map(thread => ({
      ...thread,
      ...(isBlocked(thread) && { userId: null, author: null, body: '' }),
      replies: thread.replies.filter(reply => !isBlocked(reply)),
      replyCount: thread.replyCount - thread.replies.filter(isBlocked).length,
    }))
    .filter(thread => thread.author !== null || thread.replyCount > 0);
}

/** Oldest first, without duplicates. */
export function mergeReplies(...lists: Comment[][]): Comment[] {
  const repliesById = new Map(lists.flat().map(reply => [reply.id, reply]));
  return [...repliesById.values()].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** A list can contain a comment before the response that removes its entry from the queue arrives. */
export function isEntryListed(
  { write, isUnconfirmed, error }: CommentEntry,
  ownComments: Comment[],
): boolean {
  return (
    isUnconfirmed &&
    !error &&
    ownComments.some(({ body, parentId }) => body === write.body && parentId === write.threadId)
  );
}
