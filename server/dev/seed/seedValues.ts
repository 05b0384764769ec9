import { createHash } from 'node:crypto';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns a uniformly distributed integer from `minimum` to `maximum` that depends only on `key`. */
export function pickInteger(key: string, minimum: number, maximum: number): number {
  return minimum + (createHash('md5').update(key).digest().readUInt32BE() % (maximum - minimum + 1));
}

export function pickItem<Item>(key: string, items: readonly Item[]): Item {
  const item = items[pickInteger(key, 0, items.length - 1)];
  if (item === undefined) {
    throw new Error(`items is empty for key ${key}`);
  }
  return item;
}

export function getPastDate(ageDays: number): Date {
  return new Date(Date.now() - ageDays * MILLISECONDS_PER_DAY);
}
