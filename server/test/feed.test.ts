import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { blockUser, deleteComment, hideComment, postComment } from './support/comments.js';
import { createPlace, createProUser, createReviewer, createUser } from './support/factories.js';
import { connectSocket, recordEvents } from './support/sockets.js';
import {
  addApprovedPhotos,
  approvePlace,
  createPendingPlace,
  upholdNewReport,
} from './support/submissions.js';
import { createClient, getBody, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

let place;
let author;
let viewer;

beforeEach(async () => {
  [place, author, viewer] = await Promise.all([createPlace(), createProUser(), createUser()]);
});

async function listFeed(user = viewer, query = '') {
  return (await getBody(user, `/feed?${query}`)).items;
}

async function dismissOpenReport() {
  const reviewer = await createReviewer();
  const { items } = await getBody(reviewer, '/review/queue?type=report');
  await createClient(reviewer)
    .post(`/review/reports/${items[0].id}/decide`)
    .send({ action: 'dismiss' })
    .expect(204);
}

describe('items', () => {
  it('lists a place only after its approval', async () => {
    const { owner, place: pending } = await createPendingPlace();
    expect(await listFeed()).toEqual([]);

    await approvePlace(await createReviewer(), pending);

    expect(await listFeed()).toMatchObject([
      { type: 'place', author: { id: owner.id }, place: { id: pending.id } },
    ]);
  });

  it('lists approved photos as one item that previews three', async () => {
    await addApprovedPhotos(author, place, 5);

    expect(await listFeed()).toMatchObject([{ type: 'photos', photoCount: 5, photos: [{}, {}, {}] }]);
  });

  it('lists a comment without its replies', async () => {
    const comment = await postComment(author, place);
    await postComment(viewer, place, { parentId: comment.id });

    expect(await listFeed()).toMatchObject([{ type: 'comment', comment, place: { commentCount: 2 } }]);
  });

  it('filters by type', async () => {
    const question = await postComment(author, place, { kind: 'question' });
    await postComment(author, place);

    expect(await listFeed(viewer, 'type=question')).toMatchObject([{ id: question.id }]);
  });

  it('continues after the cursor when a new item arrives between two pages', async () => {
    const older = await postComment(author, place);
    await postComment(author, place);
    const { nextCursor } = await getBody(viewer, '/feed?limit=1');
    await postComment(author, place);

    expect(await listFeed(viewer, `cursor=${nextCursor}`)).toMatchObject([{ id: older.id }]);
  });
});

describe('visibility', () => {
  it("fills a free member's page with free items", async () => {
    const comment = await postComment(author, place);
    await postComment(author, await createPlace({ proOnly: true }));

    expect(await listFeed(viewer, 'limit=1')).toMatchObject([{ id: comment.id }]);
  });

  it('shows a Pro member the items of Pro-only places', async () => {
    await postComment(author, await createPlace({ proOnly: true }));

    expect(await listFeed(await createProUser())).toHaveLength(1);
  });

  it.each([true, false])('follows a change of proOnly to %s', async proOnly => {
    await postComment(author, await createPlace({ proOnly: !proOnly }));

    await queryRows(sql`UPDATE place SET pro_only = ${proOnly}`);

    expect(await listFeed()).toHaveLength(proOnly ? 0 : 1);
  });

  it("omits a blocked member's items", async () => {
    await postComment(author, place);
    await blockUser(viewer, author);

    expect(await listFeed()).toEqual([]);
  });
});

describe('removal', () => {
  it('drops a deleted comment', async () => {
    await deleteComment(author, await postComment(author, place));

    expect(await listFeed()).toEqual([]);
  });

  it('drops a hidden comment until a reviewer restores it', async () => {
    const comment = await postComment(author, place);
    await hideComment(comment);
    expect(await listFeed()).toEqual([]);

    await dismissOpenReport();

    expect(await listFeed()).toMatchObject([{ id: comment.id, createdAt: comment.createdAt }]);
  });

  it('restores neither item nor XP for a hidden comment that its author deleted', async () => {
    const comment = await postComment(author, place);
    await hideComment(comment);
    await deleteComment(author, comment);

    await dismissOpenReport();

    expect([await listFeed(), (await getBody(author, '/me')).xp]).toEqual([[], 0]);
  });

  it('drops an item whose only photo is removed', async () => {
    const [photo] = await addApprovedPhotos(author, place);

    await upholdNewReport('photo', photo);

    expect(await listFeed()).toEqual([]);
  });

  it('drops the items of a removed place', async () => {
    await postComment(author, place);

    await upholdNewReport('place', place);

    expect(await listFeed(await createReviewer())).toEqual([]);
  });
});

describe('realtime events', () => {
  it.each([
    ['a free member', createUser, false],
    ['a Pro member', createProUser, true],
  ])('sends feed:new to %s', async (_viewer, createViewer, proOnly) => {
    const events = recordEvents(await connectSocket((await createViewer()).token), 'feed:new');

    const { id } = await postComment(author, await createPlace({ proOnly }));

    await expect.poll(() => events).toContainEqual({ id });
  });

  it('sends comment:new to a subscriber of the place', async () => {
    const socket = await connectSocket();
    await socket.emitWithAck('place:subscribe', place.id);
    const events = recordEvents(socket, 'comment:new');

    const { id } = await postComment(author, place);

    await expect.poll(() => events).toContainEqual({ id, placeId: place.id });
  });
});
