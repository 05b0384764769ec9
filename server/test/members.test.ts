import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPhoto, createPlace, createProUser, createUser, insertRow } from './support/factories.js';
import { createClient, getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function createContribution(member, placeColumns = {}, photoColumns = {}) {
  const place = await createPlace({ submittedBy: member.id, ...placeColumns });
  return { place, photo: await createPhoto(place.id, { userId: member.id, ...photoColumns }) };
}

describe('GET /members/:id', () => {
  it('shows a visitor the level, badges and approved counts, and nothing private', async () => {
    const member = await createUser({ displayName: 'Mara', xp: 2140 });
    await insertRow('user_badge', { userId: member.id, badgeId: 'firstFind' });
    await createContribution(member);
    await createContribution(member, { status: 'pending' }, { status: 'pending' });

    expect(await getBody(undefined, `/members/${member.id}`)).toEqual({
      id: member.id,
      displayName: 'Mara',
      avatarUrl: null,
      level: 5,
      createdAt: member.createdAt,
      placeCount: 1,
      photoCount: 1,
      badgeIds: ['firstFind'],
      cover: expect.any(Object),
    });
  });

  it('takes the cover from the latest photo that the viewer may see', async () => {
    const member = await createUser();
    const free = await createContribution(member, {}, { approvedAt: '2020-01-01T00:00:00Z' });
    const proOnly = await createContribution(member, { proOnly: true });

    const visitorView = await getBody(undefined, `/members/${member.id}`);
    const proView = await getBody(await createProUser(), `/members/${member.id}`);

    expect(visitorView.cover.url).toContain(free.photo.mediaId);
    expect(proView.cover.url).toContain(proOnly.photo.mediaId);
  });

  it('answers 404 for an unknown id', async () => {
    expect((await createClient().get(`/members/${randomUUID()}`)).status).toBe(404);
  });
});

describe.each(['places', 'photos'])('GET /members/:id/%s', list => {
  it('lists each approved item once across pages', async () => {
    const member = await createUser();
    await Promise.all([1, 2, 3].map(() => createContribution(member)));
    await createContribution(member, { status: 'pending' }, { status: 'pending' });

    const firstPage = await getBody(member, `/members/${member.id}/${list}?limit=2`);
    const secondPage = await getBody(member, `/members/${member.id}/${list}?cursor=${firstPage.nextCursor}`);

    expect([firstPage.items.length, secondPage.items.length]).toEqual([2, 1]);
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });

  it('reveals neither the name nor the photo of a locked place', async () => {
    const member = await createUser();
    const { place, photo } = await createContribution(member, { proOnly: true });

    const { text } = await createClient().get(`/members/${member.id}/${list}`).expect(200);

    expect(text).not.toMatch(new RegExp(`${place.name}|${photo.mediaId}`));
  });

  it('is empty for a viewer who blocked the member', async () => {
    const [viewer, member] = [await createUser(), await createUser()];
    await createContribution(member);
    await createClient(viewer).put(`/me/blocks/${member.id}`);

    expect((await getBody(viewer, `/members/${member.id}/${list}`)).items).toEqual([]);
  });
});
