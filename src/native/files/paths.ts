import { Dirs, FileSystem } from 'react-native-file-access';

let temporaryFileCount = 0;

export function getAbsolutePath(relativePath: string): string {
  return `${Dirs.DocumentDir}/vestige/${relativePath}`;
}

/** The system clears the cache directory, so a file left by a terminated app needs no cleanup. */
export function createTemporaryPath(): string {
  temporaryFileCount += 1;
  return `${Dirs.CacheDir}/partial-${Date.now()}-${temporaryFileCount}`;
}

export async function ensureDirectory(absolutePath: string): Promise<void> {
  try {
    await FileSystem.mkdir(absolutePath);
  } catch (error) {
    // Android rejects an existing directory. A check beforehand would race with parallel downloads.
    if (!(await FileSystem.isDir(absolutePath))) {
      throw error;
    }
  }
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}
