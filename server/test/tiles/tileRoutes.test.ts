import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createAnonymousProToken } from '../../src/modules/auth/anonymousProToken.js';
import { createClient, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function createProToken(now = Date.now()) {
  return createAnonymousProToken(testServer.context.config.TOKEN_SECRET, now).token;
}

function getSatelliteTile(token?: string) {
  return createClient().get('/tiles/satellite/3/4/2').query({ token });
}

describe('GET /tiles/:style/:z/:x/:y', () => {
  it.each(['light', 'dark'])('gives a visitor a %s WebP image of 512 pixels', async style => {
    const response = await createClient().get(`/tiles/${style}/7/68/41`).expect('Content-Type', 'image/webp');

    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'webp', width: 512, height: 512 });
  });

  it('lets shared caches store a standard tile', async () => {
    const response = await createClient().get('/tiles/light/7/68/41');

    expect(response.headers['cache-control']).toMatch(/^public/);
  });

  it('gives a satellite tile to a Pro token, for private caches only', async () => {
    const response = await getSatelliteTile(createProToken());

    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'private, max-age=3600',
    });
  });

  it('refuses a cached satellite tile without a token', async () => {
    await getSatelliteTile(createProToken()).expect(200);

    const response = await getSatelliteTile();

    expect(response).toMatchObject({ status: 402, body: { error: { code: 'pro_required' } } });
  });

  it('refuses an expired token', async () => {
    const response = await getSatelliteTile(createProToken(Date.now() - 3 * 3_600_000));

    expect(response.status).toBe(402);
  });

  it('refuses a token that is signed with another secret', async () => {
    const response = await getSatelliteTile(createAnonymousProToken('another secret').token);

    expect(response.status).toBe(402);
  });

  it.each([
    ['sepia/1/0/0', 'style'],
    ['light/19/0/0', 'z'],
    ['light/1.5/0/0', 'z'],
    ['light/2/4/0', 'x'],
    ['light/2/-1/0', 'x'],
    ['light/2/0/4', 'y'],
    ['light/2/0/0.png', 'y'],
  ])('refuses %s and names %s', async (path, field) => {
    const response = await createClient().get(`/tiles/${path}`).expect(400);

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });
});

describe('GET /tiles', () => {
  it.each(['light', 'dark', 'satellite'])('describes the built-in %s style', async style => {
    const response = await createClient().get('/tiles');

    expect(response.body[style]).toEqual({
      maxNativeZoom: 10,
      maxZoom: 18,
      attribution: expect.stringContaining('© OpenStreetMap contributors'),
      averageTileBytes: Array(19).fill(expect.any(Number)),
    });
  });
});
