import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';

/** Only files with this extension are ever deleted, whatever else the directory holds. */
const FILE_EXTENSION = '.tile';
/** A file occupies whole blocks, and an ocean tile is much smaller than one. */
const BLOCK_BYTES = 4096;

export interface TileDiskCache {
  read(key: string): Promise<Buffer | undefined>;
  write(key: string, image: Buffer): Promise<void>;
}

async function listFilesOldestFirst(directory: string): Promise<{ path: string; size: number }[]> {
  const files = [];
  for (const name of await readdir(directory)) {
    const path = join(directory, name);
    // Another process that shares the directory can delete a listed file.
    const stats = name.endsWith(FILE_EXTENSION) && (await stat(path).catch(() => undefined));
    if (stats) {
      files.push({ path, size: stats.size, modifiedAt: stats.mtimeMs });
    }
  }
  return files.sort((left, right) => left.modifiedAt - right.modifiedAt);
}

/** Opens a cache that stays within `maxBytes` by deleting the least recently used files. */
export async function openTileDiskCache(directory: string, maxBytes: number): Promise<TileDiskCache> {
  const evictedPaths: string[] = [];
  const fileSizes = new LRUCache<string, number>({
    maxSize: maxBytes,
    sizeCalculation: size => Math.max(1, Math.ceil(size / BLOCK_BYTES)) * BLOCK_BYTES,
    noDisposeOnSet: true,
    dispose: (_size, path) => evictedPaths.push(path),
  });

  async function registerFile(path: string, size: number): Promise<void> {
    fileSizes.set(path, size);
    await Promise.all(evictedPaths.splice(0).map(evictedPath => rm(evictedPath, { force: true })));
  }

  function getFilePath(key: string): string {
    return join(directory, key + FILE_EXTENSION);
  }

  await mkdir(directory, { recursive: true });
  for (const { path, size } of await listFilesOldestFirst(directory)) {
    await registerFile(path, size);
  }

  return {
    async read(key) {
      const path = getFilePath(key);
      // An unreadable file is a cache miss, so the operator can empty the directory at any time.
      return fileSizes.get(path) === undefined ? undefined : readFile(path).catch(() => undefined);
    },
    async write(key, image) {
      // The rename is atomic, so an interrupted write never leaves a truncated image under `key`.
      const temporaryPath = getFilePath(randomUUID());
      await mkdir(directory, { recursive: true });
      try {
        await writeFile(temporaryPath, image);
        await rename(temporaryPath, getFilePath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
      await registerFile(getFilePath(key), image.length);
    },
  };
}
