import type { KeyValueStorage } from '../services/storage';
import { getAccountPrefix } from './accountPaths';
import { createMutex } from './createMutex';
import { type FormPhoto, getLocalPaths } from './photos/photo';

/** A draft can hold any values. The files of its `photos` are kept as long as it exists. */
export interface Draft {
  photos?: FormPhoto[];
}

/** Unsent form values. Unlike cached items, drafts are never evicted. */
export interface DraftStore {
  getDraft<Values extends object>(key: string): Promise<Values | null>;
  saveDraft(key: string, values: object): Promise<void>;
  removeDraft(key: string): Promise<void>;
  listPhotoPaths(): Promise<string[]>;
  /** Waits for running operations and ignores later saves. */
  close(): Promise<void>;
}

export function createDraftStore(storage: KeyValueStorage, accountId: string): DraftStore {
  const keyPrefix = `${getAccountPrefix(accountId)}/drafts/`;
  const runExclusive = createMutex();
  let isClosed = false;

  async function readDraft<Values extends object>(storageKey: string): Promise<Values | null> {
    const json = await storage.getItem(storageKey);
    return json ? JSON.parse(json) : null;
  }

  return {
    getDraft: key => runExclusive(() => readDraft(keyPrefix + key)),
    saveDraft: (key, values) =>
      runExclusive(async () => {
        if (!isClosed) {
          await storage.setItem(keyPrefix + key, JSON.stringify(values));
        }
      }),
    removeDraft: key => runExclusive(() => storage.removeItem(keyPrefix + key)),
    listPhotoPaths: () =>
      runExclusive(async () => {
        const storageKeys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
        const drafts = await Promise.all(storageKeys.map(readDraft<Draft>));
        return drafts.flatMap(draft => getLocalPaths(draft?.photos ?? []));
      }),
    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
