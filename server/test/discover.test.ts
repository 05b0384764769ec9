import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPhoto, createPlace, createProUser, createUser } from './support/factories.js';
import { createClient, queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

const CENTER = { lat: 52.39, lng: 13.06 };
const ORDERINGS = [{ sort: 'newest' }, { sort: 'rating' }, CENTER];

function getPastDate(hours) {
  return new Date(Date.UTC(2026, 0, 1) - hours * 3_600_000);
}

async function createPhotographedPlace(columns = {}, photoColumns = {}) {
  const place = await createPlace({ ...CENTER, ...columns });
  return { ...place, photo: await createPhoto(place.id, photoColumns) };
}

async function createPlaces(placeCount, columns = {}) {
  const { id: userId } = await createUser();
  const places = [];
  for (let index = 0; index < placeCount; index++) {
    const lat = CENTER.lat + (index % 5) / 100;
    places.push(
      await createPhotographedPlace({ lat, ...columns }, { userId, approvedAt: getPastDate(index % 4) }),
    );
  }
  return places;
}

async function getPage(query = {}, user) {
  return (await createClient(user).get('/discover').query(query).expect(200)).body;
}

async function listAllItems(query = {}, user) {
  const { items, nextCursor } = await getPage(query, user);
  return nextCursor ? [...items, ...(await listAllItems({ ...query, cursor: nextCursor }, user))] : items;
}

async function listNames(query, user) {
  return (await listAllItems(query, user)).map(item => item.place.name);
}

describe('GET /discover', () => {
  it('gives a visitor each photo with its place', async () => {
    const place = await createPhotographedPlace({ countryCode: 'DE' }, { takenYear: 2017 });

    expect((await getPage()).items).toMatchObject([
      { id: place.photo.id, takenYear: 2017, width: 1600, place: { name: place.name, countryCode: 'DE' } },
    ]);
  });

  it('lists the newest photo first', async () => {
    await createPhotographedPlace({ name: 'Older' }, { approvedAt: getPastDate(2) });
    await createPhotographedPlace({ name: 'Newer', categoryId: 'civic' }, { approvedAt: getPastDate(1) });

    expect(await listNames()).toEqual(['Newer', 'Older']);
  });

  it('lists other places before the remaining photos of a submission', async () => {
    await createPhotographedPlace({ name: 'Older' }, { approvedAt: getPastDate(5000) });
    const place = await createPlace({ name: 'Newer' });
    for (let position = 0; position < 15; position++) {
      await createPhoto(place.id, { status: 'pending', position });
    }
    await queryRows(
      sql`UPDATE photo SET status = 'approved', approved_at = now() WHERE place_id = ${place.id}`,
    );

    expect(await listNames()).toEqual(['Newer', 'Older', ...Array(14).fill('Newer')]);
  });

  it('lists a later photo of a known place first', async () => {
    const place = await createPhotographedPlace({ name: 'Known' }, { approvedAt: getPastDate(100) });
    await createPhotographedPlace({ name: 'Other' }, { approvedAt: getPastDate(50) });
    await createPhoto(place.id, { approvedAt: getPastDate(1) });

    expect(await listNames()).toEqual(['Known', 'Other', 'Known']);
  });

  it('sorts by rating, then by the number of ratings, with unrated places last', async () => {
    await createPhotographedPlace({ name: 'Unrated' });
    await createPhotographedPlace({ name: 'Good', ratingCount: 1, ratingSum: 4 });
    await createPhotographedPlace({ name: 'Popular', ratingCount: 9, ratingSum: 36, categoryId: 'civic' });
    await createPhotographedPlace({ name: 'Best', ratingCount: 2, ratingSum: 9 });

    expect(await listNames({ sort: 'rating', limit: 1 })).toEqual(['Best', 'Popular', 'Good', 'Unrated']);
  });

  it.each(ORDERINGS)('filters by category with %j', async ordering => {
    await createPhotographedPlace({ name: 'Clinic', categoryId: 'medical' });
    await createPhotographedPlace({ name: 'Mill' });

    expect(await listNames({ ...ordering, categoryId: 'medical' })).toEqual(['Clinic']);
  });

  it('follows a change of category', async () => {
    const place = await createPhotographedPlace();
    await queryRows(sql`UPDATE place SET category_id = 'medical' WHERE id = ${place.id}`);

    expect(await listNames({ categoryId: 'medical' })).toEqual([place.name]);
  });

  it.each(ORDERINGS)('omits unapproved photos and places with %j', async ordering => {
    await createPhotographedPlace({}, { status: 'pending' });
    await createPhotographedPlace({ status: 'pending' });
    const removed = await createPhotographedPlace();
    await queryRows(sql`UPDATE place SET status = 'removed' WHERE id = ${removed.id}`);

    expect(await getPage({ ...ordering, limit: 1 })).toEqual({ items: [], nextCursor: null });
  });

  it.each(ORDERINGS)('pages without a repeat or gap while photos arrive with %j', async ordering => {
    const places = await createPlaces(14);
    const firstPage = await getPage({ ...ordering, limit: 4 });
    const lateIds = [(await createPhotographedPlace()).photo.id];
    for (const place of places) {
      lateIds.push((await createPhoto(place.id, { position: 1 })).id);
    }

    const laterItems = await listAllItems({ ...ordering, limit: 4, cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...laterItems].map(item => item.id).filter(id => !lateIds.includes(id));
    expect(ids.toSorted()).toEqual(places.map(place => place.photo.id).toSorted());
  });

  it('refuses the cursor of another ordering', async () => {
    await createPlaces(2);
    const { nextCursor } = await getPage({ limit: 1 });

    const response = await createClient().get('/discover').query({ sort: 'rating', cursor: nextCursor });

    expect(response.body.error.fields).toHaveProperty('cursor');
  });
});

describe('GET /discover near a position', () => {
  it('lists the places within 25 km once each, nearest first', async () => {
    await createPhotographedPlace({ name: 'Outside', lat: CENTER.lat + 0.23 });
    await createPhotographedPlace({ name: 'Far', lat: CENTER.lat + 0.22 });
    const near = await createPhotographedPlace({ name: 'Near', lat: CENTER.lat - 0.01 });
    await createPhoto(near.id);

    expect(await listNames(CENTER)).toEqual(['Near', 'Far']);
  });

  it('accepts a wider radius', async () => {
    await createPhotographedPlace({ name: 'Far', lat: CENTER.lat + 0.8 });

    expect(await listNames({ ...CENTER, radius: 100 })).toEqual(['Far']);
  });

  it('finds a place across the antimeridian', async () => {
    await createPhotographedPlace({ name: 'West', lat: 0, lng: -179.95 });

    expect(await listNames({ lat: 0, lng: 179.95 })).toEqual(['West']);
  });

  it('names the missing coordinate', async () => {
    const response = await createClient().get('/discover').query({ lat: 52 });

    expect(response.body.error.fields).toEqual({ lng: 'is required with lat' });
  });

  it('logs no coordinates', async () => {
    const client = createClient();
    await client.get('/discover').query({ lat: 47.123, lng: 8.456 });
    await client.get('/discover').query({ lat: 47.123, lng: 8.456, radius: -1 });
    // The lines of one process arrive in order, so this request's line follows those above.
    await client.get('/health');

    await expect.poll(() => testServer.logLines.join()).toContain('/health');
    expect(testServer.logLines.join()).not.toMatch(/lat=|lng=|"lat"|"lng"/);
  });
});

describe('Pro-only places in Discover', () => {
  it.each(ORDERINGS.flatMap(ordering => [1, 30].map(limit => ({ ...ordering, limit }))))(
    'locks every twelfth item across pages with %j',
    async query => {
      await createPlaces(36);
      await createPlaces(6, { proOnly: true });

      const items = await listAllItems(query);

      expect(items.flatMap((item, index) => (item.locked ? index : []))).toEqual([11, 23, 35]);
      expect(new Set(items.map(item => item.id)).size).toBe(39);
    },
  );

  it('shows only the blurhash of a locked photo', async () => {
    await createPlaces(11);
    const place = await createPhotographedPlace();
    await queryRows(sql`UPDATE place SET pro_only = true WHERE id = ${place.id}`);

    const { items } = await getPage({}, await createUser());

    expect(items.at(-1)).toEqual({
      id: place.photo.id,
      locked: true,
      placeId: place.id,
      blurhash: expect.any(String),
    });
  });

  it('gives the same reply after locked places move within their tiles', async () => {
    await createPlaces(30);
    const first = await createPhotographedPlace({ proOnly: true, lat: 52.38 });
    const second = await createPhotographedPlace({ proOnly: true, lat: 52.39 });
    const expectedPage = await getPage(CENTER);

    await queryRows(sql`UPDATE place SET lat = ${second.lat} WHERE id = ${first.id}`);
    await queryRows(sql`UPDATE place SET lat = ${first.lat} WHERE id = ${second.id}`);

    expect(await getPage(CENTER)).toEqual(expectedPage);
  });

  it.each(ORDERINGS)('unlocks them for the anonymous Pro token with %j', async ordering => {
    await createPhotographedPlace({ name: 'Bunker', proOnly: true });
    const { anonymousProToken } = (await createClient(await createProUser()).get('/me')).body;

    expect(await listNames(ordering, { token: anonymousProToken })).toEqual(['Bunker']);
  });
});

describe('GET /discover/featured', () => {
  it('pairs the oldest and the newest photo of a place', async () => {
    const place = await createPhotographedPlace({}, { takenYear: 2017 });
    await createPhoto(place.id, { takenYear: 2026 });
    await createPhoto(place.id, { takenYear: 2009 });

    const response = await createClient().get('/discover/featured');

    expect(response.body.pair).toMatchObject({
      place: { id: place.id },
      thenPhoto: { takenYear: 2009 },
      nowPhoto: { takenYear: 2026 },
    });
  });

  it('features neither a Pro-only place nor one with a single year', async () => {
    await createPhotographedPlace();
    const place = await createPhotographedPlace({ proOnly: true }, { takenYear: 2009 });
    await createPhoto(place.id, { takenYear: 2026 });

    expect((await createClient().get('/discover/featured')).body).toEqual({ pair: null });
  });
});
