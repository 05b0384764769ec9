import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPhoto, createPlace, createProUser, createReviewer, createUser } from './support/factories.js';
import { createClient, getBody, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

const createViewer = {
  visitor: async () => undefined,
  member: () => createUser(),
  pro: () => createProUser(),
  reviewer: () => createReviewer(),
  submitter: async submitter => submitter,
};

describe('GET /places/:id', () => {
  it.each([
    ['visitor', { status: 'approved' }, 200],
    ['visitor', { proOnly: true }, 402],
    ['member', { proOnly: true }, 402],
    ['pro', { proOnly: true }, 200],
    ['reviewer', { proOnly: true }, 200],
    ['submitter', { proOnly: true }, 200],
    ['visitor', { status: 'pending' }, 404],
    ['pro', { status: 'pending' }, 404],
    ['pro', { status: 'rejected' }, 404],
    ['reviewer', { status: 'pending' }, 200],
    ['submitter', { status: 'pending' }, 200],
    ['member', { status: 'removed', proOnly: true }, 404],
  ])('answers a %s on a place with %j with %i', async (viewerName, columns, expectedStatus) => {
    const submitter = await createUser();
    const place = await createPlace({ submittedBy: submitter.id, ...columns });

    const response = await createClient(await createViewer[viewerName](submitter)).get(`/places/${place.id}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a locked place', () => {
  it('has an obfuscated position and a blurhash, and no other detail', async () => {
    const place = await createPlace({ proOnly: true });
    await createPhoto(place.id);

    expect(await getBody(undefined, `/places/${place.id}/summary`)).toEqual({
      id: place.id,
      locked: true,
      lat: place.obfuscatedLat,
      lng: place.obfuscatedLng,
      blurhash: expect.any(String),
    });
  });

  it('is displaced by less than the width of a zoom-13 tile', async () => {
    const place = await createPlace({ proOnly: true });

    expect(Math.abs(place.obfuscatedLng - place.lng)).toSatisfy(
      offset => offset > 0 && offset < 360 / 2 ** 13,
    );
  });

  it('keeps its obfuscated position when it moves inside its tile', async () => {
    const place = await createPlace({ proOnly: true });

    const [moved] = await queryRows(sql`UPDATE place SET lng = lng + 0.001 RETURNING *`);

    expect(moved).toMatchObject({ obfuscatedLat: place.obfuscatedLat, obfuscatedLng: place.obfuscatedLng });
  });

  it('gets an obfuscated position when a free place becomes Pro-only', async () => {
    await createPlace();

    const [place] = await queryRows(sql`UPDATE place SET pro_only = true RETURNING *`);

    expect(place.obfuscatedLng).not.toBe(place.lng);
  });
});
