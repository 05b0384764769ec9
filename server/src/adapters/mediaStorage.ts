/** A `key` is a file name that the server generated. */
export interface MediaStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves with `null` if `key` does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** A missing `key` is not an error. */
  deleteFile(key: string): Promise<void>;
}
