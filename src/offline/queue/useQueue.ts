import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useOfflineAccount } from '../useOfflineAccount';
import type { QueueActions } from './createQueue';
import type { QueueEntry } from './queueEntry';
import { selectQueueEntries } from './queueSlice';
import type { QueuedWrite, WriteOfType } from './writes/queuedWrite';

export function useQueue(): QueueActions {
  return useOfflineAccount().queue;
}

/** Returns the unsent and failed entries of one write type, oldest first. */
export function useQueueEntries<Type extends QueuedWrite['type']>(
  type: Type,
): QueueEntry<WriteOfType<Type>>[] {
  const entries = useAppSelector(selectQueueEntries);
  return useMemo(
    () => entries.filter((entry): entry is QueueEntry<WriteOfType<Type>> => entry.write.type === type),
    [entries, type],
  );
}
