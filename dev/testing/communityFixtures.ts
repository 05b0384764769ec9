import { randomUUID } from 'node:crypto';
import type { Author, CommentThread, FeedItem } from '../../src/api/generatedApi';
import { createPlaceSummary } from './mapFixtures';

const CREATED_AT = '2026-03-01T12:00:00.000Z';

/** A comment without replies, by a new member. */
export function createThread(body: string): CommentThread & { author: Author } {
  const author = { id: randomUUID(), displayName: 'Jonas Weidner', avatarUrl: null };
  return {
    id: randomUUID(),
    placeId: randomUUID(),
    parentId: null,
    userId: author.id,
    author,
    kind: 'comment',
    body,
    lang: 'en',
    hidden: false,
    isDeleted: false,
    createdAt: CREATED_AT,
    replyCount: 0,
    replies: [],
  };
}

/** The feed item of a comment, by a new member. */
export function createFeedItem(body: string): FeedItem {
  const comment = createThread(body);
  return {
    id: comment.id,
    type: 'comment',
    author: comment.author,
    place: createPlaceSummary({ id: comment.placeId }),
    comment,
    photos: [],
    photoCount: 0,
    createdAt: CREATED_AT,
  };
}
