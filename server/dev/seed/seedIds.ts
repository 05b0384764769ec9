import { createHash } from 'node:crypto';

/** Returns the same version 4 UUID for the same `key`, so that tests and links survive a new seed. */
export function getSeedId(key: string): string {
  return createHash('md5')
    .update(key)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
