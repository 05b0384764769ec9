import { describe, expect, it } from 'vitest';
import { createPlace, createProUser, createUser } from './support/factories.js';
import { getMap, listAllPlaces, requestMap, WORLD_BBOX } from './support/map.js';
import { createClient, setUpTestServer } from './support/testServer.js';

setUpTestServer();

async function countMatches(filters) {
  return (await getMap({ bbox: WORLD_BBOX, filters }, await createProUser())).placeCount;
}

function createPlacesOfYears(...years) {
  return Promise.all(years.map(yearAbandoned => createPlace({ yearAbandoned })));
}

describe('Pro filters', () => {
  it.each([
    { minYear: 0 },
    { maxYear: 1990 },
    { minPhotoCount: 5 },
    { radius: { lat: 0, lng: 0, kilometers: 5 } },
  ])('refuses %j to a free member', async filters => {
    const response = await requestMap({ bbox: WORLD_BBOX, filters }, await createUser()).expect(402);

    expect(response.body.error.code).toBe('pro_required');
  });

  it.each(['/places/query', '/places/list'])('refuses excludedPlaceIds to a visitor at %s', async path => {
    const place = await createPlace();

    const response = await createClient()
      .post(path)
      .send({ bbox: WORLD_BBOX, excludedPlaceIds: [place.id] });

    expect(response.body.error.code).toBe('pro_required');
  });

  it('includes both ends of a year range and no unknown year', async () => {
    await createPlacesOfYears(1959, 1960, 1995, 1996, null);

    expect(await countMatches({ minYear: 1960, maxYear: 1995 })).toBe(2);
  });

  it('keeps places with at least minPhotoCount photos', async () => {
    await Promise.all([4, 5, 6].map(photoCount => createPlace({ photoCount })));

    expect(await countMatches({ minPhotoCount: 5 })).toBe(2);
  });

  it('keeps a place at 49.9 km and drops one at 50.1 km', async () => {
    const degreesPerKilometer = 1 / 111.195;
    await createPlace({ lat: 52 + 49.9 * degreesPerKilometer, lng: 13 });
    await createPlace({ lat: 52 - 50.1 * degreesPerKilometer, lng: 13 });

    expect(await countMatches({ radius: { lat: 52, lng: 13, kilometers: 50 } })).toBe(1);
  });

  it.each([
    ['the antimeridian', { lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 }],
    ['a pole', { lat: 89.9, lng: 0 }, { lat: 89.9, lng: 180 }],
  ])('measures the radius across %s', async (_boundary, center, position) => {
    await createPlace(position);

    expect(await countMatches({ radius: { ...center, kilometers: 25 } })).toBe(1);
  });

  it('turns a cluster into a pin when the other member is visited', async () => {
    const [visited, other] = await Promise.all([createPlace(), createPlace()]);

    const response = await createClient(await createProUser())
      .post('/places/query')
      .send({ bbox: WORLD_BBOX, excludedPlaceIds: [visited.id] });

    expect(response.body).toMatchObject({ clusters: [], places: [{ id: other.id }] });
  });

  it('applies to the list', async () => {
    const [, expected] = await createPlacesOfYears(1950, 1990);

    const places = await listAllPlaces(
      { bbox: WORLD_BBOX, filters: { minYear: 1960 } },
      await createProUser(),
    );

    expect(places).toMatchObject([{ id: expected.id }]);
  });
});

describe('POST /places/years', () => {
  async function listOccupiedBuckets(filters) {
    const response = await createClient(await createProUser())
      .post('/places/years')
      .send({ bbox: WORLD_BBOX, filters });
    return response.body.buckets.filter(bucket => bucket.placeCount > 0);
  }

  it('counts five years a bucket, with all years before 1900 in the first', async () => {
    await createPlacesOfYears(1750, 1899, 1900, 1964, 1960, null);

    expect(await listOccupiedBuckets({})).toEqual([
      { startYear: 1895, placeCount: 2 },
      { startYear: 1900, placeCount: 1 },
      { startYear: 1960, placeCount: 2 },
    ]);
  });

  it('applies every filter except the year range', async () => {
    await createPlace({ yearAbandoned: 1950, categoryId: 'medical' });
    await createPlace({ yearAbandoned: 1990, categoryId: 'civic' });

    const buckets = await listOccupiedBuckets({ minYear: 1980, categoryIds: ['medical'] });

    expect(buckets).toEqual([{ startYear: 1950, placeCount: 1 }]);
  });

  it('needs Pro', async () => {
    const response = await createClient(await createUser())
      .post('/places/years')
      .send({ bbox: WORLD_BBOX });

    expect(response.body.error.code).toBe('pro_required');
  });
});
