import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPhoto, createPlace, createProUser } from './support/factories.js';
import { createClient, setUpTestServer } from './support/testServer.js';

const FINGERPRINTS = ['AB', 'CD'].map(byte => Array(32).fill(byte).join(':'));

setUpTestServer({
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', '),
  APP_STORE_URL: 'https://store.test/vestige',
});

describe('GET /p/:id', () => {
  it('gives a link preview the name and the cover', async () => {
    const place = await createPlace();
    const photo = await createPhoto(place.id);

    const { text } = await createClient().get(`/p/${place.id}`).expect(200).expect('Content-Type', /html/);

    expect(text).toContain(`property="og:title" content="${place.name}"`);
    expect(text).toContain(
      `property="og:image" content="https://vestige.test/media/${photo.mediaId}-display.jpg"`,
    );
  });

  it('escapes the name', async () => {
    const place = await createPlace({ name: '"><script>alert(1)</script>' });

    const { text } = await createClient().get(`/p/${place.id}`);

    expect(text).not.toContain('<script>');
    expect(text).toContain('content="&#34;&#62;&#60;script&#62;');
  });

  it('gives every Pro-only place the same notice, even with a Pro session', async () => {
    const place = await createPlace({ proOnly: true });
    await createPhoto(place.id);
    const otherPlace = await createPlace({ name: 'Other', proOnly: true, lat: 10 });

    const { text } = await createClient(await createProUser()).get(`/p/${place.id}`);

    expect(text).toContain('This place is in the full archive');
    expect(text).toBe((await createClient().get(`/p/${otherPlace.id}`)).text);
  });

  it.each(['removed', 'pending', 'rejected'])('shows a %s place like an unknown one', async status => {
    const place = await createPlace({ status });

    const { text } = await createClient().get(`/p/${place.id}`).expect(404);

    expect(text).toBe((await createClient().get(`/p/${randomUUID()}`)).text);
  });

  it('answers a damaged link with a page', async () => {
    const { text } = await createClient().get('/p/not-an-id').expect(404);

    expect(text).toContain('This place is no longer listed');
  });

  it.each([
    ['de-AT,de;q=0.9,en;q=0.8', 'de'],
    ['fi', 'en'],
  ])('reads Accept-Language %s as %s', async (header, expectedLanguage) => {
    const { text } = await createClient().get('/p/not-an-id').set('Accept-Language', header);

    expect(text).toContain(`<html lang="${expectedLanguage}">`);
  });
});

describe('tour and invite pages', () => {
  it.each([
    ['/t/ab12cd', 'AB12CD'],
    ['/i/K7MQ2XPA', 'K7MQ2XPA'],
  ])('%s shows its code', async (path, expectedCode) => {
    expect((await createClient().get(path).expect(200)).text).toContain(expectedCode);
  });

  it('does not repeat text that is not a code', async () => {
    expect((await createClient().get('/t/call-this-number').expect(404)).text).not.toMatch(/call-this/i);
  });

  it('links only the stores that have a setting', async () => {
    const { text } = await createClient().get('/t/AB12CD');

    expect(text).toContain('href="https://store.test/vestige"');
    expect(text).not.toContain('Google Play');
  });

  it.each([
    ['page.css', 'text/css'],
    ['logo.svg', 'image/svg+xml'],
    ['preview.jpg', 'image/jpeg'],
  ])('serves %s as %s', async (fileName, expectedType) => {
    expect((await createClient().get(`/pages/${fileName}`).expect(200)).type).toBe(expectedType);
  });
});

describe('app association', () => {
  it('names the iOS app and its link paths', async () => {
    const response = await createClient().get('/.well-known/apple-app-site-association');

    expect(response.body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.vestige'], components: [{ '/': '/p/*' }, { '/': '/t/*' }, { '/': '/i/*' }] },
    ]);
  });

  it('names the Android app and each certificate', async () => {
    const response = await createClient().get('/.well-known/assetlinks.json');

    expect(response.body).toMatchObject([
      { target: { package_name: 'app.vestige', sha256_cert_fingerprints: FINGERPRINTS } },
    ]);
  });
});
