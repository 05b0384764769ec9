import { FileSystem, Util } from 'react-native-file-access';
import type { DownloadOptions, FileStore } from '../../services/fileStore';
import { decodeBase64 } from './decodeBase64';
import { createTemporaryPath, ensureDirectory, getAbsolutePath, removeIfExists } from './paths';

/** `write` fills a temporary file that then replaces `path`, so `path` never holds partial content. */
async function replaceFile(path: string, write: (temporaryPath: string) => Promise<void>): Promise<void> {
  const temporaryPath = createTemporaryPath();
  const absolutePath = getAbsolutePath(path);
  try {
    await write(temporaryPath);
    await ensureDirectory(Util.dirname(absolutePath));
    await FileSystem.mv(temporaryPath, absolutePath);
  } catch (error) {
    await removeIfExists(temporaryPath);
    throw error;
  }
}

function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Error('the download was aborted');
  }
}

async function fetchToFile(
  url: string,
  path: string,
  { headers = {}, signal }: DownloadOptions,
): Promise<void> {
  throwIfAborted(signal);
  const { cancel, result } = FileSystem.fetchManaged(url, { headers, path });
  signal?.addEventListener('abort', cancel);
  // The library saves the body of an error response too.
  const { status } = await result.finally(() => signal?.removeEventListener('abort', cancel));
  // Android ignores a cancellation that arrives before the request has started.
  throwIfAborted(signal);
  if (status !== 200) {
    throw new Error(`the download status is ${status}, expected 200`);
  }
}

async function getByteCount(path: string): Promise<number> {
  return (await FileSystem.stat(getAbsolutePath(path))).size;
}

function getUri(path: string): string {
  return `file://${encodeURI(getAbsolutePath(path))}`;
}

export const fileStore: FileStore = {
  importFile: (sourceUri, path) =>
    replaceFile(path, temporaryPath => FileSystem.cp(sourceUri, temporaryPath)),

  async downloadFile(url, path, options = {}) {
    await replaceFile(path, temporaryPath => fetchToFile(url, temporaryPath, options));
    return getByteCount(path);
  },

  readBytes: async path => decodeBase64(await FileSystem.readFile(getAbsolutePath(path), 'base64')),
  readText: path => FileSystem.readFile(getAbsolutePath(path)),
  writeText: (path, text) => replaceFile(path, temporaryPath => FileSystem.writeFile(temporaryPath, text)),
  hasFile: path => FileSystem.exists(getAbsolutePath(path)),

  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await FileSystem.isDir(absolutePath)) ? FileSystem.ls(absolutePath) : [];
  },

  removePath: path => removeIfExists(getAbsolutePath(path)),
  getFreeBytes: async () => (await FileSystem.df()).internal_free,
  getByteCount,
  getUri,
  createUploadPart: async (path, mimeType) => ({
    uri: getUri(path),
    name: Util.basename(path),
    type: mimeType,
  }),
};
