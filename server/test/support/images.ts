import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { getMediaKey } from '../../src/modules/media/mediaUrls.js';
import { createClient, testServer } from './testServer.js';

/** The image of `createImage` with a 90° rotation in both its container and its EXIF, and a position. */
export const ROTATED_HEIC = readFileSync(new URL('../fixtures/rotated-with-gps.heic', import.meta.url));

/** 128 × 64 pixels: red on the left, blue on the right. */
export function createImage() {
  return sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } }).extend({
    right: 64,
    background: 'blue',
  });
}

export function uploadFile(user, file: Buffer) {
  return createClient(user).post('/media').attach('file', file, 'photo.jpg');
}

export async function uploadImage(user) {
  return uploadFile(user, await createImage().jpeg().toBuffer());
}

export function downloadFile(url: string) {
  const { pathname, search } = new URL(url);
  return createClient().get(pathname + search);
}

/** Reads the storage itself, because the route refuses deleted media before its files are gone. */
export async function listStoredSizes(media: { id: string }) {
  const sizes = ['display', 'thumbnail'] as const;
  const files = await Promise.all(
    sizes.map(size => testServer.context.mediaStorage.readFile(getMediaKey(media.id, size))),
  );
  return sizes.filter((_size, index) => files[index]);
}
