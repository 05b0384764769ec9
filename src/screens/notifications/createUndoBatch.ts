import type { QueueActions } from '../../offline/queue/createQueue';
import { motion } from '../../styles';
import type { NotificationChange } from '../../utils/notificationChanges';

/** Outlasts the snackbar, whose timer starts a render later, so that a visible Undo always works. */
export const UNDO_PERIOD_MS = motion.snackbarDuration + 500;

export interface UndoBatch {
  /** Stores `change`, restarts the undo period of the whole batch, and resolves with the batch's size. */
  addChange(change: NotificationChange): Promise<number>;
  undoChanges(): Promise<void>;
}

export function createUndoBatch(
  queue: Pick<QueueActions, 'enqueueWrite' | 'holdEntry' | 'discardEntry'>,
): UndoBatch {
  const heldEntries: { entryId: string; releaseEntry(): void }[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseEntries(): void {
    heldEntries.splice(0).forEach(entry => entry.releaseEntry());
  }

  return {
    async addChange(change) {
      // A hold is only in memory, so after a termination the next launch sends the change.
      const entryId = await queue.enqueueWrite(
        { type: 'notificationChange', change },
        { notBefore: Date.now() + UNDO_PERIOD_MS },
      );
      heldEntries.push({ entryId, releaseEntry: queue.holdEntry(entryId) });
      clearTimeout(timer);
      timer = setTimeout(releaseEntries, UNDO_PERIOD_MS);
      return heldEntries.length;
    },

    async undoChanges() {
      clearTimeout(timer);
      await Promise.all(heldEntries.splice(0).map(entry => queue.discardEntry(entry.entryId)));
    },
  };
}
