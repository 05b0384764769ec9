import { isEntryListed, mergeReplies, removeBlockedComments } from './threads';

function createComment(id: string, userId: string, fields = {}) {
  return {
    id,
    userId,
    author: { id: userId },
    body: id,
    parentId: null,
    replies: [],
    replyCount: 0,
    ...fields,
  };
}

describe('removeBlockedComments', () => {
  const blockedUserIds = new Set(['blocked']);

  it('removes a blocked thread without replies', () => {
    expect(removeBlockedComments([createComment('a', 'blocked')], blockedUserIds)).toEqual([]);
  });

  it('keeps the replies of others below a placeholder', () => {
    const replies = [createComment('b', 'other')];

    const threads = removeBlockedComments(
      [createComment('a', 'blocked', { replies, replyCount: 1 })],
      blockedUserIds,
    );

    expect(threads).toMatchObject([{ author: null, body: '', replies }]);
  });

  it('removes a blocked reply from the list and the count', () => {
    const thread = createComment('a', 'other', { replies: [createComment('b', 'blocked')], replyCount: 3 });

    expect(removeBlockedComments([thread], blockedUserIds)).toMatchObject([{ replies: [], replyCount: 2 }]);
  });
});

it('merges replies oldest first without duplicates', () => {
  const older = createComment('a', 'other', { createdAt: '2026-01-01T00:00:00.000Z' });
  const newer = createComment('b', 'other', { createdAt: '2026-01-02T00:00:00.000Z' });

  expect(mergeReplies([newer, older], [newer])).toEqual([older, newer]);
});

describe('isEntryListed', () => {
  const entry = { write: { body: 'a', threadId: null }, isUnconfirmed: true, error: null };
  const ownComments = [createComment('a', 'own')];

  it('holds for a sent entry whose comment is in the list', () => {
    expect(isEntryListed(entry, ownComments)).toBe(true);
  });

  it('does not hold for an unsent repeat of an earlier comment', () => {
    expect(isEntryListed({ ...entry, isUnconfirmed: false }, ownComments)).toBe(false);
  });
});
