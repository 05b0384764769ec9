import type { QueueEntry } from './queueEntry';
import { type SendContext, sendEntry } from './sendEntry';
import { SendError } from './transport';

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
/** After this many `temporary` errors an entry fails, so that it cannot block the others indefinitely. */
export const MAX_TEMPORARY_ERROR_COUNT = 5;

export interface SenderOptions extends Omit<SendContext, 'signal'> {
  /** `false` while the device is offline or the session is not this account's. */
  canSend(): boolean;
  /** The time until which the entry is skipped: 0 without a hold, and `Infinity` until it is released. */
  getHoldEnd(entryId: string): number;
  completeEntry(entry: QueueEntry): Promise<void>;
  onActiveEntryChange(entryId: string | null): void;
  reportError(error: unknown): void;
}

/** Sends one entry at a time, oldest first. */
export interface Sender {
  /** Starts the next entry, unless one is being sent or a backoff is running. */
  sendNextEntry(): void;
  /** Ends a backoff or the pause that follows a 401. */
  resume(): void;
  /** Resolves when no request of `entryId` is running. */
  abortEntry(entryId: string): Promise<void>;
  stop(): void;
}

export function createSender(options: SenderOptions): Sender {
  const { entryStore } = options;
  const temporaryErrorCounts = new Map<string, number>();
  let attempt: { entryId: string; controller: AbortController; completion: Promise<void> } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;
  let pausedUntil = 0;
  let isStopped = false;

  function startBackoff(): void {
    pausedUntil = Date.now() + backoffMs;
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  async function handleSendError(entryId: string, { kind, failure }: SendError): Promise<void> {
    const errorCount = (temporaryErrorCounts.get(entryId) ?? 0) + (kind === 'temporary' ? 1 : 0);
    temporaryErrorCounts.set(entryId, errorCount);
    if (kind === 'unauthorized') {
      pausedUntil = Infinity;
    } else if (kind === 'noResponse' || (kind === 'temporary' && errorCount < MAX_TEMPORARY_ERROR_COUNT)) {
      startBackoff();
    } else {
      temporaryErrorCounts.delete(entryId);
      await entryStore.updateEntry(entryId, () => ({ error: failure }));
    }
  }

  async function attemptEntry(entry: QueueEntry, signal: AbortSignal): Promise<void> {
    try {
      await sendEntry({ ...options, signal }, entry);
      backoffMs = FIRST_BACKOFF_MS;
      await options.completeEntry(entry);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (!(error instanceof SendError)) {
        throw error;
      }
      await handleSendError(entry.id, error);
    }
  }

  function startAttempt(entry: QueueEntry): void {
    const controller = new AbortController();
    const completion = attemptEntry(entry, controller.signal)
      .catch(error => {
        options.reportError(error);
        startBackoff();
      })
      .finally(() => {
        attempt = null;
        options.onActiveEntryChange(null);
        sendNextEntry();
      });
    attempt = { entryId: entry.id, controller, completion };
    options.onActiveEntryChange(entry.id);
  }

  function sendNextEntry(): void {
    clearTimeout(timer);
    if (isStopped || attempt || !options.canSend()) {
      return;
    }
    const now = Date.now();
    const getStartTime = (entry: QueueEntry): number =>
      Math.max(entry.notBefore, options.getHoldEnd(entry.id), pausedUntil);
    const entries = entryStore.getEntries().filter(entry => !entry.error);
    const dueEntry = entries.find(entry => getStartTime(entry) <= now);
    const nextStartTime = Math.min(...entries.map(getStartTime));
    if (dueEntry) {
      startAttempt(dueEntry);
    } else if (nextStartTime < Infinity) {
      timer = setTimeout(sendNextEntry, nextStartTime - now);
    }
  }

  return {
    sendNextEntry,
    resume() {
      pausedUntil = 0;
      backoffMs = FIRST_BACKOFF_MS;
      sendNextEntry();
    },
    async abortEntry(entryId) {
      if (attempt?.entryId === entryId) {
        attempt.controller.abort();
        await attempt.completion;
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      attempt?.controller.abort();
    },
  };
}
