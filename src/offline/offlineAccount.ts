import type { Cache } from './cache/createCache';
import type { DraftStore } from './createDraftStore';
import type { Queue } from './queue/createQueue';

/** What one account keeps on the device. */
export interface OfflineAccount {
  accountId: string;
  cache: Cache;
  drafts: DraftStore;
  queue: Queue;
}
