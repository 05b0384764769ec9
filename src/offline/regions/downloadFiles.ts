import { runWithBackoff, type DownloadContext } from './downloadContext';

const BATCH_SIZE = 4;

export interface RemoteFile {
  url: string;
  path: string;
}

/** A write is atomic, so a file that exists is whole. Returns its byte count. */
async function ensureFile(context: DownloadContext, { url, path }: RemoteFile): Promise<number> {
  const { files } = context.services;
  return (await files.hasFile(path))
    ? files.getByteCount(path)
    : runWithBackoff(context, () => files.downloadFile(url, path, { signal: context.signal }));
}

/** Downloads the files that are missing, and returns the byte count of all of them. */
export async function downloadFiles(
  context: DownloadContext,
  remoteFiles: RemoteFile[],
  onProgress: (byteCount: number) => void,
): Promise<number> {
  let byteCount = 0;
  for (let index = 0; index < remoteFiles.length; index += BATCH_SIZE) {
    if (context.signal.aborted) {
      throw new Error('the download was aborted');
    }
    const batch = remoteFiles.slice(index, index + BATCH_SIZE).map(file => ensureFile(context, file));
    // The whole batch settles before a failure is thrown, so no write can follow the removal of the region.
    await Promise.allSettled(batch);
    byteCount = (await Promise.all(batch)).reduce((sum, fileBytes) => sum + fileBytes, byteCount);
    onProgress(byteCount);
  }
  return byteCount;
}
