import type { KeyValueStorage } from '../../services/storage';
import { getAccountPrefix } from '../accountPaths';
import { createMutex } from '../createMutex';
import type { QueueEntry } from './queueEntry';

/** A change is stored before it becomes visible in `getEntries`, and changes apply in call order. */
export interface EntryStore {
  getEntries(): QueueEntry[];
  loadEntries(): Promise<void>;
  addEntry(entry: Omit<QueueEntry, 'sequence'>): Promise<void>;
  /** Rejects if the entry does not exist. */
  updateEntry(entryId: string, getChanges: (entry: QueueEntry) => Partial<QueueEntry>): Promise<QueueEntry>;
  removeEntry(entryId: string): Promise<void>;
  /** Waits for running changes and rejects later ones. */
  close(): Promise<void>;
}

export function createEntryStore(
  storage: KeyValueStorage,
  accountId: string,
  onChange: (entries: QueueEntry[]) => void,
): EntryStore {
  const keyPrefix = `${getAccountPrefix(accountId)}/queue/`;
  const runExclusive = createMutex();
  let entries: QueueEntry[] = [];
  let isClosed = false;

  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return runExclusive(async () => {
      if (isClosed) {
        throw new Error(`the queue of accountId ${accountId} is closed`);
      }
      const result = await change();
      onChange(entries);
      return result;
    });
  }

  return {
    getEntries: () => entries,

    loadEntries: () =>
      runChange(async () => {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
        const values = await Promise.all(keys.map(key => storage.getItem(key)));
        entries = values
          .flatMap((json): QueueEntry[] => (json ? [JSON.parse(json)] : []))
          .sort((first, second) => first.sequence - second.sequence);
      }),

    addEntry: newEntry =>
      runChange(async () => {
        const entry = { ...newEntry, sequence: (entries.at(-1)?.sequence ?? 0) + 1 };
        await storage.setItem(keyPrefix + entry.id, JSON.stringify(entry));
        entries = [...entries, entry];
      }),

    updateEntry: (entryId, getChanges) =>
      runChange(async () => {
        const storedEntry = entries.find(entry => entry.id === entryId);
        if (!storedEntry) {
          throw new Error(`entryId ${entryId} is not in the queue`);
        }
        const updatedEntry = { ...storedEntry, ...getChanges(storedEntry) };
        await storage.setItem(keyPrefix + entryId, JSON.stringify(updatedEntry));
        entries = entries.map(entry => (entry.id === entryId ? updatedEntry : entry));
        return updatedEntry;
      }),

    removeEntry: entryId =>
      runChange(async () => {
        await storage.removeItem(keyPrefix + entryId);
        entries = entries.filter(entry => entry.id !== entryId);
      }),

    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
