import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../src/modules/media/media.schemas.js';
import { UPLOAD_LIMIT } from '../src/modules/media/media.service.js';
import { createUser } from './support/factories.js';
import { createImage, downloadFile, ROTATED_HEIC, uploadFile, uploadImage } from './support/images.js';
import { exhaustLimit } from './support/rateLimits.js';
import { createClient, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

const FILE_ERROR = { code: 'validation', fields: { file: expect.any(String) } };
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 23/1 0/1' } };
const GPS_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="52,23N"/></rdf:RDF></x:xmpmeta>`;

function createBlankImage(width, height, background = 'gray') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function uploadAndDownload(file, urlField = 'url') {
  const response = await uploadFile(await createUser(), file);
  return sharp((await downloadFile(response.body[urlField])).body);
}

/** Returns the red, green and blue of the top-right pixel, each rounded to 0 or 1. */
async function getTopRightColor(image) {
  const { width } = await image.metadata();
  const pixel = await image
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map(channel => Math.round(channel / 255));
}

describe('POST /media', () => {
  it('returns the dimensions and a blurhash', async () => {
    const { body } = await uploadImage(await createUser());

    expect(body).toMatchObject({ width: 128, height: 64 });
    expect(isBlurhashValid(body.blurhash).result).toBe(true);
  });

  it.each([
    ['url', 2048],
    ['thumbnailUrl', 640],
  ])('scales a large image at %s to %i pixels', async (urlField, width) => {
    const image = await uploadAndDownload(await createBlankImage(4000, 2000).jpeg().toBuffer(), urlField);

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width, height: width / 2 });
  });

  it.each([
    ['JPEG', () => createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer()],
    ['HEIC', () => ROTATED_HEIC],
  ])('rotates a %s marked as rotated by 90° once', async (_format, createFile) => {
    const image = await uploadAndDownload(await createFile());

    expect(await image.metadata()).toMatchObject({ width: 64, height: 128 });
    expect(await getTopRightColor(image)).toEqual([1, 0, 0]);
  });

  describe.each(['url', 'thumbnailUrl'])('at %s', urlField => {
    it.each([
      ['JPEG EXIF', () => createImage().withExif(GPS_EXIF).jpeg().toBuffer()],
      ['JPEG XMP', () => createImage().withXmp(GPS_XMP).jpeg().toBuffer()],
      ['PNG EXIF', () => createImage().withExif(GPS_EXIF).png().toBuffer()],
      ['HEIC EXIF', () => ROTATED_HEIC],
    ])('removes a position in %s', async (_source, createFile) => {
      const image = await uploadAndDownload(await createFile(), urlField);

      const { exif, xmp } = await image.metadata();
      expect([exif, xmp]).toEqual([undefined, undefined]);
    });
  });

  it('makes transparent pixels white', async () => {
    const image = await uploadAndDownload(await createBlankImage(8, 8, '#0000').png().toBuffer());

    expect(await getTopRightColor(image)).toEqual([1, 1, 1]);
  });

  it('accepts a greyscale image', async () => {
    const file = await createImage().toColourspace('b-w').png().toBuffer();

    expect((await uploadFile(await createUser(), file)).status).toBe(200);
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['an AVIF', () => createImage().avif().toBuffer()],
    ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, -40)],
    ['a truncated HEIC', () => ROTATED_HEIC.subarray(0, -40)],
  ])('refuses %s and names the field', async (_description, createFile) => {
    const response = await uploadFile(await createUser(), await createFile());

    expect(response.body.error).toMatchObject(FILE_ERROR);
  });

  it('refuses an image over 100 megapixels from its header', async () => {
    const file = await createImage().jpeg().toBuffer();
    const heightOffset = file.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    file.writeUInt16BE(10_000, heightOffset);
    file.writeUInt16BE(10_001, heightOffset + 2);

    const response = await uploadFile(await createUser(), file);

    expect(response.body.error.fields.file).toBe('is 10001x10000, which exceeds 100000000 pixels');
  });

  it.each([
    [MAX_UPLOAD_BYTES, 200],
    [MAX_UPLOAD_BYTES + 1, 413],
  ])('answers a file of %i bytes with %i', async (byteCount, expectedStatus) => {
    const file = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);

    expect((await uploadFile(await createUser(), file)).status).toBe(expectedStatus);
  });

  it('refuses a request without a file', async () => {
    const response = await createClient(await createUser()).post('/media');

    expect(response.body.error).toMatchObject(FILE_ERROR);
  });

  it('refuses a visitor', async () => {
    expect((await uploadImage(undefined)).status).toBe(401);
  });

  it('refuses an upload past the hourly limit', async () => {
    const user = await createUser();
    await exhaustLimit(UPLOAD_LIMIT, user.id);

    expect((await uploadImage(user)).status).toBe(429);
  });

  it('stores one image for a repeated Idempotency-Key', async () => {
    const [user, file] = [await createUser(), await createImage().jpeg().toBuffer()];
    const first = await uploadFile(user, file).set('Idempotency-Key', 'photo-1');

    const second = await uploadFile(user, file).set('Idempotency-Key', 'photo-1');

    expect(second.body).toEqual(first.body);
    expect(await queryRows(sql`SELECT id FROM media`)).toEqual([{ id: first.body.id }]);
  });

  it('returns one id to concurrent requests with the same Idempotency-Key', async () => {
    const [user, file] = [await createUser(), await createImage().jpeg().toBuffer()];

    const responses = await Promise.all(
      [1, 2].map(() => uploadFile(user, file).set('Idempotency-Key', 'photo-1')),
    );

    expect(responses[0].status).toBe(200);
    expect(responses[1].body).toEqual(responses[0].body);
  });
});

describe('GET /media/:key', () => {
  it('lets only the device cache the file', async () => {
    const response = await downloadFile((await uploadImage(await createUser())).body.url);

    expect(response.headers['cache-control']).toBe('private, max-age=31536000, immutable');
  });

  it('answers 404 for an unknown key', async () => {
    const response = await createClient().get(`/media/${crypto.randomUUID()}-display.jpg`);

    expect(response.status).toBe(404);
  });

  it('refuses a key that is a path', async () => {
    const response = await createClient().get('/media/..%2Fphoto.jpg');

    expect(response.status).toBe(400);
  });
});
