import { describe, expect, it } from 'vitest';
import { listRegionTiles } from '../src/modules/regions/regionTiles.js';
import { createPhoto, createPlace, createProUser, createUser } from './support/factories.js';
import { downloadFile, uploadImage } from './support/images.js';
import { createPlaceGrid } from './support/map.js';
import { createClient, setUpTestServer } from './support/testServer.js';

setUpTestServer();

/** Lies within one tile of zoom 12, around the default place. */
const SMALL_BBOX = '12.921,52.26,12.925,52.263';
const GRID_BBOX = '12.9,51.9,13.2,55.2';

async function requestAsPro(path, query) {
  return createClient(await createProUser())
    .get(path)
    .query(query);
}

describe.each(['/regions/estimate', '/regions/places'])('GET %s', path => {
  it('refuses a free member', async () => {
    await createClient(await createUser())
      .get(path)
      .query({ bbox: SMALL_BBOX })
      .expect(402);
  });

  it('refuses a side over 500 km and names the limit', async () => {
    const response = await requestAsPro(path, { bbox: '13,47,14,52' });

    expect(response.body.error.fields).toEqual({ bbox: 'must not exceed 500 km on a side' });
  });

  it('refuses more than 5,000 places and names the limit', async () => {
    await createPlaceGrid(5001);

    const response = await requestAsPro(path, { bbox: GRID_BBOX });

    expect(response.body.error.fields).toEqual({ bbox: 'must not hold more than 5000 places' });
  });
});

describe('the estimate', () => {
  it('is within 25% of the downloaded bytes', async () => {
    const user = await createProUser();
    const media = (await uploadImage(user)).body;
    await createPhoto((await createPlace()).id, { mediaId: media.id });

    const estimate = (await requestAsPro('/regions/estimate', { bbox: SMALL_BBOX })).body;

    const page = await requestAsPro('/regions/places', { bbox: SMALL_BBOX });
    const files = await Promise.all([
      downloadFile(media.thumbnailUrl),
      ...estimate.tileKeys.map(key => createClient().get(`/tiles/${key}`).expect(200)),
    ]);
    const byteCount = files.reduce((sum, file) => sum + file.body.length, page.text.length);
    expect(Math.abs((estimate.tileBytes + estimate.placeBytes) / byteCount - 1)).toBeLessThan(0.25);
  }, 120_000);
});

describe('the places', () => {
  it('include the text and photos of a Pro-only place', async () => {
    const place = await createPlace({ proOnly: true });
    const photo = await createPhoto(place.id);

    const response = await requestAsPro('/regions/places', { bbox: SMALL_BBOX });

    expect(response.body.items).toMatchObject([
      { description: place.description, photos: [{ id: photo.id }] },
    ]);
  });

  it('leave out a place that is not approved', async () => {
    await createPlace({ status: 'pending' });

    expect((await requestAsPro('/regions/places', { bbox: SMALL_BBOX })).body.items).toEqual([]);
  });

  it('appear once across pages', async () => {
    const places = await createPlaceGrid(150);

    const first = (await requestAsPro('/regions/places', { bbox: GRID_BBOX, limit: 100 })).body;
    const query = { bbox: GRID_BBOX, limit: 100, cursor: first.nextCursor };
    const second = (await requestAsPro('/regions/places', query)).body;

    const getSortedIds = items => items.map(item => item.id).sort();
    expect(getSortedIds([...first.items, ...second.items])).toEqual(getSortedIds(places));
  });

  it('come from both sides of the antimeridian', async () => {
    await Promise.all([179.5, -179.5, 0].map(lng => createPlace({ lat: 78, lng })));

    const response = await requestAsPro('/regions/places', { bbox: '170,77.5,-170,78.5' });

    expect(response.body.items.map(place => place.lng).sort()).toEqual([-179.5, 179.5]);
  });
});

describe('the tiles', () => {
  const getMaxZoom = tiles => Math.max(...tiles.map(tile => tile.z));

  it('reach zoom 12 in a small region', () => {
    expect(getMaxZoom(listRegionTiles([13, 52.3, 13.2, 52.4], 10))).toBe(12);
  });

  it('reach zoom 16 in a small region with a street archive', () => {
    expect(getMaxZoom(listRegionTiles([13, 52.3, 13.02, 52.31], 18))).toBe(16);
  });

  it('stop at the last level that fits 400 tiles', () => {
    const tiles = listRegionTiles([10, 48, 16.5, 52.4], 10);

    expect(getMaxZoom(tiles)).toBe(9);
    expect(tiles.length).toBeLessThanOrEqual(400);
  });

  it('come from both sides of the antimeridian', () => {
    const tiles = listRegionTiles([179.5, -17, -179.5, -16.5], 10);

    const columns = tiles.filter(tile => tile.z === 6 && tile.style === 'dark').map(tile => tile.x);
    expect(new Set(columns)).toEqual(new Set([63, 0]));
  });
});
