import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createClient } from './testServer.js';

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
  return createClient().get(new URL(url).pathname);
}
