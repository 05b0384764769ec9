import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPlace, createProUser, createUser } from './support/factories.js';
import {
  countMarkedPlaces,
  createPlaceGrid,
  getMap,
  listAllPlaces,
  requestMap,
  WORLD_BBOX,
} from './support/map.js';
import { createClient, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

const GRID_BBOX = '12.99,51.99,13.16,52.16';
// Zoom 5 is read from map_cell, and zoom 11 from the place index.
const ZOOMS = [5, 11];

describe.each(ZOOMS)('GET /places at zoom %i', zoom => {
  it('returns a single place as a pin', async () => {
    const place = await createPlace({ name: 'Norrick Halt', categoryId: 'transport', lat: 52.1, lng: 13.1 });

    expect(await getMap({ bbox: GRID_BBOX, zoom })).toMatchObject({
      clusters: [],
      places: [
        { id: place.id, name: 'Norrick Halt', categoryId: 'transport', lat: 52.1, lng: 13.1, locked: false },
      ],
    });
  });

  it('leaves out places that are not approved', async () => {
    await createPlace({ lat: 52.1, lng: 13.1, status: 'pending' });

    expect(await getMap({ bbox: GRID_BBOX, zoom })).toMatchObject({
      placeCount: 0,
      clusters: [],
      places: [],
    });
  });

  it('totals 250 places without truncation', async () => {
    await createPlaceGrid(250);

    const map = await getMap({ bbox: GRID_BBOX, zoom });

    expect([countMarkedPlaces(map), map.placeCount]).toEqual([250, 250]);
  });

  it('totals the matches of a filter among 250 places', async () => {
    await createPlaceGrid(250);

    const map = await getMap({ bbox: GRID_BBOX, zoom, filters: { categoryIds: ['medical'] } });

    expect(countMarkedPlaces(map)).toBe(50);
  });

  it('counts the categories and the locked places of a cluster', async () => {
    await createPlace({ lat: 52.1, lng: 13.1, categoryId: 'medical' });
    await createPlace({ lat: 52.1, lng: 13.1, categoryId: 'medical', proOnly: true });
    await createPlace({ lat: 52.1, lng: 13.1, categoryId: 'civic' });

    const { clusters } = await getMap({ bbox: GRID_BBOX, zoom });

    expect(clusters).toMatchObject([
      { placeCount: 3, lockedCount: 1, categoryCounts: { medical: 2, civic: 1 } },
    ]);
  });

  it('gives two places at one coordinate a bbox of at most 2 m that lists both', async () => {
    await createPlace({ lat: 52.1234567, lng: 13.1234567 });
    await createPlace({ lat: 52.1234567, lng: 13.1234567 });

    const [{ bbox }] = (await getMap({ bbox: GRID_BBOX, zoom })).clusters;

    expect(bbox).toEqual([13.12345, 52.12345, 13.12346, 52.12346]);
    expect(await listAllPlaces({ bbox: bbox.join() })).toHaveLength(2);
  });

  it('keeps a marker unchanged while the viewport pans across its cell', async () => {
    await createPlace({ lat: 52.09, lng: 13.1 });
    await createPlace({ lat: 52.1, lng: 13.12 });
    const expected = await getMap({ bbox: GRID_BBOX, zoom });

    expect(await getMap({ bbox: '13.11,52.095,13.2,52.2', zoom })).toEqual(expected);
  });

  it('gives a free member a locked pin without name or exact position', async () => {
    const place = await createPlace({ lat: 52.1, lng: 13.1, proOnly: true });

    const { places } = await getMap({ bbox: GRID_BBOX, zoom }, await createUser());

    expect(places).toMatchObject([
      { locked: true, name: null, lat: place.obfuscatedLat, lng: place.obfuscatedLng },
    ]);
  });

  it('unlocks the pin for the anonymous Pro token', async () => {
    const { name } = await createPlace({ lat: 52.1, lng: 13.1, proOnly: true });
    const { anonymousProToken } = (await createClient(await createProUser()).get('/me')).body;

    const map = await getMap({ bbox: GRID_BBOX, zoom }, { token: anonymousProToken });

    expect(map).toMatchObject({ lockedCount: 0, places: [{ locked: false, name, lat: 52.1, lng: 13.1 }] });
  });

  it('gives a visitor the same reply after a Pro-only place moves inside its tile', async () => {
    await createPlace({ lat: 52.09, lng: 13.1 });
    const place = await createPlace({ lat: 52.09, lng: 13.1, proOnly: true });
    const expected = await getMap({ bbox: GRID_BBOX, zoom });

    await queryRows(sql`UPDATE place SET lat = 52.1, lng = 13.12 WHERE id = ${place.id}`);

    expect(await getMap({ bbox: GRID_BBOX, zoom })).toEqual(expected);
  });
});

describe('the area of GET /places', () => {
  it.each([undefined, 0, 4, 16])('crosses the antimeridian at zoom %s', async zoom => {
    await Promise.all([179.5, -179.5, 0].map(lng => createPlace({ lat: 5, lng })));

    const { places } = await getMap({ bbox: '170,0,-170,10', zoom });

    expect(places.map(place => place.lng).sort()).toEqual([-179.5, 179.5]);
  });

  it('includes the poles and longitude 180', async () => {
    await createPlace({ lat: 90, lng: 180 });
    await createPlace({ lat: -90, lng: -180 });

    expect((await getMap({ bbox: WORLD_BBOX })).places).toHaveLength(2);
  });

  it('lowers the zoom of a huge bbox and keeps the total', async () => {
    await createPlaceGrid(250);

    expect(await getMap({ bbox: WORLD_BBOX, zoom: 22 })).toMatchObject({ zoom: 2, placeCount: 250 });
  });

  it.each([
    ['bbox', { bbox: '1,2,3' }],
    ['bbox', { bbox: '1,,3,4' }],
    ['bbox', { bbox: '0,0,181,1' }],
    ['bbox', { bbox: '0,10,1,5' }],
    ['zoom', { zoom: 23 }],
    ['zoom', { zoom: '' }],
    ['filters', { filters: '{' }],
    ['filters', { filters: '{"colour":"red"}' }],
    ['filters.minRating', { filters: '{"minRating":2}' }],
    ['filters.minYear', { filters: '{"minYear":2000,"maxYear":1990}' }],
  ])('names the field %s for %j', async (field, query) => {
    const response = await createClient()
      .get('/places')
      .query({ bbox: WORLD_BBOX, ...query })
      .expect(400);

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  it('treats an empty list as no filter', async () => {
    await createPlace();

    const response = await requestMap({ bbox: WORLD_BBOX, filters: { categoryIds: [], conditions: [] } });

    expect(response.body.placeCount).toBe(1);
  });
});

describe('POST /places/list', () => {
  it('pages through every place once', async () => {
    const expected = await createPlaceGrid(250);

    const places = await listAllPlaces({ bbox: GRID_BBOX });

    expect(places.map(place => place.id).sort()).toEqual(expected.map(place => place.id).sort());
  });

  it('pages through places at one coordinate', async () => {
    await Promise.all([createPlace(), createPlace(), createPlace()]);

    const places = await listAllPlaces({ bbox: WORLD_BBOX, limit: 1 });

    expect(new Set(places.map(place => place.id)).size).toBe(3);
  });

  it('crosses the antimeridian', async () => {
    await Promise.all([179.5, -179.5, 169.9, 0].map(lng => createPlace({ lat: 5, lng })));

    const places = await listAllPlaces({ bbox: '170,0,-170,10' });

    expect(places.map(place => place.lng)).toEqual([-179.5, 179.5]);
  });

  it('gives a visitor nothing for a bbox around the exact position of a Pro-only place', async () => {
    await createPlace({ lat: 52.1, lng: 13.1, proOnly: true });

    expect(await listAllPlaces({ bbox: '13.1,52.1,13.1,52.1' })).toEqual([]);
  });

  it('refuses a cursor of another list', async () => {
    const response = await createClient().post('/places/list').send({ bbox: WORLD_BBOX, cursor: 'abc' });

    expect(response.body.error.fields).toHaveProperty('cursor');
  });
});
