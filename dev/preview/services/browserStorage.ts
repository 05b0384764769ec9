import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/services/storage';

const pendingOperations = new Set<Promise<unknown>>();

function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
  pendingOperations.add(operation);
  return operation.finally(() => pendingOperations.delete(operation));
}

export const browserStorage: KeyValueStorage = {
  getItem: async key => (await trackOperation(get<string>(key))) ?? null,
  setItem: (key, value) => trackOperation(set(key, value)),
  removeItem: key => trackOperation(del(key)),
  getAllKeys: () => trackOperation(keys<string>()),
};

/** Resolves when the running operations, and those that they lead to, have finished. */
export async function waitForIdleStorage(): Promise<void> {
  do {
    await Promise.allSettled(pendingOperations);
    await new Promise(resolve => setTimeout(resolve));
  } while (pendingOperations.size > 0);
}
