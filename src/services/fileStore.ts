export interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** A multipart file part: React Native takes a descriptor, other runtimes take a `Blob`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's persistent files. Every `path` is relative, because the app directory can move between
 * launches. Writes create missing parent directories.
 */
export interface FileStore {
  /** Copies the file at the absolute `sourceUri`, such as a picker's temporary file. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves with the byte count. Rejects and leaves no file unless the response status is 200. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** Returns the entry names, or an empty array if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that `Image` can load. */
  getUri(path: string): string;
  createUploadPart(path: string, mimeType: string): Promise<UploadPart>;
}
