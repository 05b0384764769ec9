import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Context } from '../../src/context.js';
import { writeMediaFiles } from '../../src/modules/media/mediaFiles.js';
import { processImage } from '../../src/modules/media/processImage.js';
import { insertRows } from './insertRows.js';
import { getSeedId } from './seedIds.js';

const IMAGE_DIRECTORY = new URL('images/', import.meta.url);

/** `imageName` is a file of images/ without its extension. Stage 1 is the oldest view of a scene. */
export function getSeedMediaId(imageName: string): string {
  return getSeedId(`media:${imageName}`);
}

/** Stores each image once, without an owner, for any number of seeded photos to share. */
export async function seedImages(context: Context): Promise<void> {
  const imageNames = (await readdir(IMAGE_DIRECTORY)).map(fileName => basename(fileName, '.jpg'));
  const rows = await Promise.all(imageNames.map(name => storeSeedImage(context, name, getSeedMediaId(name))));
  await insertRows(context, 'media', rows);
}

/** Stores the files of `imageName` under `mediaId` and returns its media row. */
export async function storeSeedImage(context: Context, imageName: string, mediaId: string): Promise<object> {
  const image = await processImage(await readFile(new URL(`${imageName}.jpg`, IMAGE_DIRECTORY)));
  await writeMediaFiles(context.mediaStorage, mediaId, image);
  return { id: mediaId, width: image.width, height: image.height, blurhash: image.blurhash };
}
