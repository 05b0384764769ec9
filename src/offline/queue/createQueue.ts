import type { Services } from '../../services/services';
import { getLocalPaths } from '../photos/photo';
import { createEntryStore } from './createEntryStore';
import { createSender, type SenderOptions } from './createSender';
import { getWritePhotos, type QueueEntry } from './queueEntry';
import { getSupersedeKey, type QueuedWrite } from './writes/queuedWrite';

export interface QueueActions {
  /** Resolves with the entry id once the write is stored. Confirm it to the member only then. */
  enqueueWrite(write: QueuedWrite, options?: { notBefore?: number }): Promise<string>;
  /** Sends a failed entry again, and ends a running backoff. */
  retryEntry(entryId: string): Promise<void>;
  discardEntry(entryId: string): Promise<void>;
  /** Keeps the entry from being sent, for editing, until the returned function is called. */
  holdEntry(entryId: string): () => void;
  /** Keeps the entry from being sent before `time`. Unlike `notBefore`, it does not survive a restart. */
  postponeEntry(entryId: string, time: number): void;
  /** Replaces the write and keeps finished uploads. Rejects if the entry is unconfirmed or already sent. */
  replaceWrite(entryId: string, write: QueuedWrite): Promise<void>;
}

export interface Queue extends QueueActions {
  /** Loads the stored entries and starts sending. Call it before any other method. */
  open(): Promise<void>;
  /** Call when the connection or the session returns. */
  resume(): void;
  listPhotoPaths(): string[];
  close(): Promise<void>;
}

export interface QueueOptions extends Pick<SenderOptions, 'transport' | 'canSend' | 'onActiveEntryChange'> {
  accountId: string;
  services: Pick<Services, 'crashReporter' | 'createUuid' | 'files' | 'storage'>;
  onEntriesChange(entries: QueueEntry[]): void;
}

export function createQueue({ accountId, services, onEntriesChange, ...senderOptions }: QueueOptions): Queue {
  const { crashReporter, createUuid, files, storage } = services;
  const entryStore = createEntryStore(storage, accountId, onEntriesChange);
  const holdEndsById = new Map<string, number>();
  const sender = createSender({
    ...senderOptions,
    entryStore,
    createUuid,
    completeEntry,
    getHoldEnd: entryId => holdEndsById.get(entryId) ?? 0,
    reportError: error => crashReporter.reportError(error),
  });

  async function removeEntry(entry: QueueEntry): Promise<void> {
    await entryStore.removeEntry(entry.id);
    holdEndsById.delete(entry.id);
    await Promise.all(getLocalPaths(getWritePhotos(entry.write)).map(path => files.removePath(path)));
  }

  function releaseEntry(entryId: string): void {
    holdEndsById.delete(entryId);
    sender.sendNextEntry();
  }

  async function runWhileHeld(entryId: string, task: () => Promise<unknown>): Promise<void> {
    holdEndsById.set(entryId, Infinity);
    try {
      await sender.abortEntry(entryId);
      await task();
    } finally {
      releaseEntry(entryId);
    }
  }

  function discardEntry(entryId: string): Promise<void> {
    return runWhileHeld(entryId, async () => {
      const entry = entryStore.getEntries().find(({ id }) => id === entryId);
      if (entry) {
        await removeEntry(entry);
      }
    });
  }

  /** Also removes the entries that `sentEntry` supersedes, so that retrying one cannot restore an old value. */
  async function completeEntry(sentEntry: QueueEntry): Promise<void> {
    const key = getSupersedeKey(sentEntry.write);
    const supersededEntries = entryStore
      .getEntries()
      .filter(entry => key && entry.sequence < sentEntry.sequence && getSupersedeKey(entry.write) === key);
    await Promise.all([...supersededEntries, sentEntry].map(removeEntry));
  }

  return {
    async open() {
      await entryStore.loadEntries();
      sender.sendNextEntry();
    },

    async enqueueWrite(write, { notBefore = 0 } = {}) {
      const id = createUuid();
      await entryStore.addEntry({
        id,
        write,
        notBefore,
        createdAt: Date.now(),
        idempotencyKey: createUuid(),
        uploads: {},
        isUnconfirmed: false,
        error: null,
      });
      sender.sendNextEntry();
      return id;
    },

    async retryEntry(entryId) {
      await entryStore.updateEntry(entryId, () => ({ error: null }));
      sender.resume();
    },

    discardEntry,

    holdEntry(entryId) {
      holdEndsById.set(entryId, Infinity);
      sender.abortEntry(entryId);
      return () => releaseEntry(entryId);
    },

    postponeEntry(entryId, time) {
      holdEndsById.set(entryId, time);
    },

    replaceWrite: (entryId, write) =>
      runWhileHeld(entryId, () =>
        entryStore.updateEntry(entryId, entry => {
          if (entry.isUnconfirmed) {
            throw new Error(`entryId ${entryId} is unconfirmed, so a new write could be applied twice`);
          }
          return { write, idempotencyKey: createUuid(), error: null };
        }),
      ),

    resume: sender.resume,

    listPhotoPaths: () =>
      entryStore.getEntries().flatMap(entry => getLocalPaths(getWritePhotos(entry.write))),

    close() {
      sender.stop();
      return entryStore.close();
    },
  };
}
