import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStorage } from './mediaStorage.js';

export function createDirectoryStorage(rootDirectory: string): MediaStorage {
  // Two levels of subdirectories keep each directory small with millions of files.
  const getPath = (key: string): string => join(rootDirectory, key.slice(0, 2), key.slice(2, 4), key);
  return {
    async writeFile(key, content) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      await writeFile(getPath(key), content, { flush: true });
    },
    readFile: key =>
      readFile(getPath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }),
    deleteFile: key => rm(getPath(key), { force: true }),
  };
}
