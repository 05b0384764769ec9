import type { DiscoverRow, SortKey } from './discover.repository.js';

/** A locked row follows this many unlocked ones, which makes it one in twelve. */
export const UNLOCKED_RUN_LENGTH = 11;

/** How far the unlocked and the locked list have been read. */
export interface ListPosition {
  unlockedKey: SortKey | null;
  lockedKey: SortKey | null;
  /** The number of unlocked rows since the last locked one, up to `UNLOCKED_RUN_LENGTH`. */
  runLength: number;
}

export const START_POSITION: ListPosition = { unlockedKey: null, lockedKey: null, runLength: 0 };

interface MergedRows {
  rows: DiscoverRow[];
  /** `null` when no unlocked row remains. */
  nextPosition: ListPosition | null;
}

/** Takes up to `limit` rows. Both lists start at `position`, and `unlockedRows` has an extra row if any exists. */
export function mergeRows(
  unlockedRows: DiscoverRow[],
  lockedRows: DiscoverRow[],
  position: ListPosition,
  limit: number,
): MergedRows {
  const unlockedQueue = [...unlockedRows];
  const lockedQueue = [...lockedRows];
  const rows: DiscoverRow[] = [];
  let { unlockedKey, lockedKey, runLength } = position;
  while (rows.length < limit) {
    const lockedRow = runLength === UNLOCKED_RUN_LENGTH ? lockedQueue.shift() : undefined;
    const row = lockedRow ?? unlockedQueue.shift();
    if (!row) {
      break;
    }
    rows.push(row);
    if (lockedRow) {
      lockedKey = row.sortKey;
      runLength = 0;
    } else {
      unlockedKey = row.sortKey;
      runLength = Math.min(runLength + 1, UNLOCKED_RUN_LENGTH);
    }
  }
  return { rows, nextPosition: unlockedQueue.length > 0 ? { unlockedKey, lockedKey, runLength } : null };
}
