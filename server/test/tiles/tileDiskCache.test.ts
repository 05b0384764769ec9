import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openTileDiskCache } from '../../src/modules/tiles/tileDiskCache.js';
import { createTemporaryPath } from './archiveFactory.js';

const IMAGE = Buffer.alloc(4096, 1);

async function fillCache(directory: string, capacity: number, keys: string[]) {
  const cache = await openTileDiskCache(directory, capacity * IMAGE.length);
  for (const key of keys) {
    await cache.write(key, IMAGE);
  }
  return cache;
}

describe('tile disk cache', () => {
  it('keeps an image across a restart', async () => {
    const directory = createTemporaryPath();
    await fillCache(directory, 2, ['a']);

    const reopenedCache = await fillCache(directory, 2, []);

    expect(await reopenedCache.read('a')).toEqual(IMAGE);
  });

  it('deletes the least recently used file at the size limit', async () => {
    const directory = createTemporaryPath();
    const cache = await fillCache(directory, 2, ['a', 'b']);
    await cache.read('a');

    await cache.write('c', IMAGE);

    expect(await readdir(directory)).toEqual(['a.tile', 'c.tile']);
  });

  it('stays within the limit under concurrent writes', async () => {
    const directory = createTemporaryPath();
    const cache = await fillCache(directory, 3, []);

    await Promise.all([...'abcdefghij'].map(key => cache.write(key, IMAGE)));

    expect(await readdir(directory)).toHaveLength(3);
  });

  it('shrinks to a lower limit when it opens', async () => {
    const directory = createTemporaryPath();
    await fillCache(directory, 3, ['a', 'b', 'c']);

    await fillCache(directory, 1, []);

    expect(await readdir(directory)).toHaveLength(1);
  });

  it('never deletes a file that is not a tile', async () => {
    const directory = createTemporaryPath();
    await mkdir(directory);
    await writeFile(join(directory, 'streets.pmtiles'), IMAGE);

    await fillCache(directory, 1, ['a', 'b']);

    expect(await readdir(directory)).toEqual(['b.tile', 'streets.pmtiles']);
  });

  it('reports a miss after its directory is deleted', async () => {
    const directory = createTemporaryPath();
    const cache = await fillCache(directory, 1, ['a']);

    await rm(directory, { recursive: true });

    expect(await cache.read('a')).toBeUndefined();
  });
});
