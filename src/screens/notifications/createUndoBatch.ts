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
  queue: Pick<QueueActions, 'enqueueWrite' | 'postponeEntry' | 'discardEntry'>,
): UndoBatch {
  let entryIds: string[] = [];
  let expiresAt = 0;

  return {
    async addChange(change) {
      const entryId = await queue.enqueueWrite(
        { type: 'notificationChange', change },
        { notBefore: Date.now() + UNDO_PERIOD_MS },
      );
      entryIds = Date.now() < expiresAt ? [...entryIds, entryId] : [entryId];
      expiresAt = Date.now() + UNDO_PERIOD_MS;
      entryIds.forEach(id => queue.postponeEntry(id, expiresAt));
      return entryIds.length;
    },

    async undoChanges() {
      await Promise.all(entryIds.splice(0).map(entryId => queue.discardEntry(entryId)));
    },
  };
}
