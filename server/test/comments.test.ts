import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { COMMENTS_PER_MEMBER, deleteUserComments } from '../src/modules/comments/comments.service.js';
import { blockUser, deleteComment, hideComment, postComment } from './support/comments.js';
import { createPlace, createReviewer, createUser, insertRow } from './support/factories.js';
import { listNotifications } from './support/notifications.js';
import { createClient, getBody, queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

let place;
let author;
let otherMember;

beforeEach(async () => {
  [place, author, otherMember] = await Promise.all([createPlace(), createUser(), createUser()]);
});

function sendComment(fields) {
  return createClient(author)
    .post('/comments')
    .send({ placeId: place.id, body: 'Still standing.', ...fields });
}

async function createThread() {
  const parent = await postComment(author, place);
  return { parent, reply: await postComment(otherMember, place, { parentId: parent.id }) };
}

/** Inserts comments a day apart, oldest first. */
function insertComments(commentCount, columns = {}) {
  const days = Array.from({ length: commentCount }, (_, index) => index + 1);
  return Promise.all(
    days.map(day =>
      insertRow('comment', {
        placeId: place.id,
        userId: author.id,
        body: `${day}`,
        createdAt: new Date(2026, 0, day),
        ...columns,
      }),
    ),
  );
}

async function listThreads(viewer = undefined, query = '') {
  return (await getBody(viewer, `/places/${place.id}/comments?${query}`)).items;
}

async function listPageBodies(path) {
  const first = await getBody(undefined, path);
  const second = await getBody(undefined, `${path}&cursor=${first.nextCursor}`);
  return [first, second].map(page => page.items.map(item => item.body));
}

async function getCommentCount() {
  return (await getBody(undefined, `/places/${place.id}`)).commentCount;
}

describe('POST /comments', () => {
  it('lists a question with its author', async () => {
    await postComment(author, place, { body: ' <b>When</b> did it close? ', kind: 'question' });

    expect(await listThreads()).toMatchObject([
      { body: '<b>When</b> did it close?', kind: 'question', author: { id: author.id } },
    ]);
  });

  it.each([' ', 'a'.repeat(2001)])('refuses a body outside 1 to 2,000 characters (%#)', async body => {
    expect((await sendComment({ body })).body.error.fields).toHaveProperty('body');
  });

  it('detects the language', async () => {
    expect((await sendComment({ body: 'Die Bahnhofsuhr hängt immer noch in der Halle.' })).body.lang).toBe(
      'de',
    );
  });

  it("uses the author's language for very short text", async () => {
    expect((await postComment(await createUser({ language: 'pl' }), place, { body: '+1' })).lang).toBe('pl');
  });

  it('adds a reply to a reply to the same thread', async () => {
    const { parent, reply } = await createThread();

    expect((await sendComment({ parentId: reply.id })).body.parentId).toBe(parent.id);
  });

  it('notifies the author of the comment that is answered', async () => {
    const { reply } = await createThread();

    await sendComment({ parentId: reply.id });

    expect(await listNotifications(otherMember, 'reply')).toMatchObject([{ actor: { id: author.id } }]);
  });

  it('refuses a parent on another place', async () => {
    const parent = await postComment(author, await createPlace());

    expect((await sendComment({ parentId: parent.id })).body.error.fields).toHaveProperty('parentId');
  });

  it('requires Pro on a Pro-only place', async () => {
    expect((await sendComment({ placeId: (await createPlace({ proOnly: true })).id })).status).toBe(402);
  });

  it('flags entry instructions for reviewers', async () => {
    const body = 'There is a hole in the fence on the north side.';
    await sendComment({ body });

    const { items } = await getBody(await createReviewer(), '/review/queue?type=report');

    expect(items).toMatchObject([{ report: { comment: { body } } }]);
  });

  it('limits the rate per member', async () => {
    const responses = await Promise.all(
      Array.from({ length: COMMENTS_PER_MEMBER.maxCount + 1 }, () => sendComment({})),
    );

    expect(responses.map(response => response.status).filter(status => status !== 200)).toEqual([429]);
  });
});

describe('lists', () => {
  it('pages threads newest first', async () => {
    await insertComments(3);

    expect(await listPageBodies(`/places/${place.id}/comments?limit=2`)).toEqual([['3', '2'], ['1']]);
  });

  it('includes the two latest replies and the count of all', async () => {
    await insertComments(4, { parentId: (await postComment(author, place)).id });

    expect(await listThreads()).toMatchObject([{ replyCount: 4, replies: [{ body: '3' }, { body: '4' }] }]);
  });

  it('pages replies newest first', async () => {
    const parent = await postComment(author, place);
    await insertComments(3, { parentId: parent.id });

    expect(await listPageBodies(`/comments/${parent.id}/replies?limit=2`)).toEqual([['3', '2'], ['1']]);
  });

  it('starts with the thread of commentId and does not repeat it', async () => {
    const [oldest] = await insertComments(4);

    const pages = await listPageBodies(`/places/${place.id}/comments?limit=2&commentId=${oldest.id}`);

    expect(pages).toEqual([['1', '4', '3'], ['2']]);
  });

  it('includes an early reply that commentId names', async () => {
    const [oldest] = await insertComments(4, { parentId: (await postComment(author, place)).id });

    const [thread] = await listThreads(undefined, `commentId=${oldest.id}`);

    expect(thread.replies.map(reply => reply.body)).toEqual(['1', '3', '4']);
  });

  it('ignores a commentId of another place', async () => {
    const [comment] = await insertComments(1, { placeId: (await createPlace({ proOnly: true })).id });

    expect(await listThreads(undefined, `commentId=${comment.id}`)).toEqual([]);
  });

  it.each(['/places/:placeId/comments', '/comments/:id/replies'])('requires Pro for %s', async path => {
    const [{ id, placeId }] = await insertComments(1, { placeId: (await createPlace({ proOnly: true })).id });

    const response = await createClient(otherMember).get(
      path.replace(':placeId', placeId).replace(':id', id),
    );

    expect(response.status).toBe(402);
  });

  it("omits a blocked member's replies", async () => {
    await createThread();
    await blockUser(author, otherMember);

    expect(await listThreads(author)).toMatchObject([{ replyCount: 0, replies: [] }]);
  });

  it("replaces a blocked member's parent with a placeholder", async () => {
    const { reply } = await createThread();
    await blockUser(otherMember, author);

    expect(await listThreads(otherMember)).toMatchObject([
      { author: null, userId: null, body: '', replies: [reply] },
    ]);
  });

  it('omits a comment that three members reported', async () => {
    await hideComment(await postComment(author, place));

    expect([await listThreads(), await getCommentCount()]).toEqual([[], 0]);
  });
});

describe('deletion', () => {
  it('removes a comment without replies from the list', async () => {
    await deleteComment(author, await postComment(author, place)).expect(204);

    expect(await listThreads()).toEqual([]);
  });

  it('leaves a placeholder above replies', async () => {
    const { parent, reply } = await createThread();

    await deleteComment(author, parent);

    expect(await listThreads()).toMatchObject([
      { isDeleted: true, author: null, body: '', replies: [reply] },
    ]);
  });

  it('counts only the remaining comments of the place', async () => {
    await deleteComment(author, (await createThread()).parent);

    expect(await getCommentCount()).toBe(1);
  });

  it('reverses the XP', async () => {
    const comment = await postComment(author, place);
    await postComment(author, place);

    await deleteComment(author, comment);

    expect((await getBody(author, '/me')).xp).toBe(2);
  });

  it('erases the text of a deleted account and keeps the replies of others', async () => {
    const { reply } = await createThread();

    await deleteUserComments(testServer.context.database, author.id);

    expect(await queryRows(sql`SELECT body FROM comment ORDER BY body`)).toEqual([
      { body: '' },
      { body: reply.body },
    ]);
  });
});
