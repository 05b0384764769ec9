import { useEffect, useState } from 'react';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import { useQueue, useQueueEntries } from '../../../offline/queue/useQueue';
import type { QueuedWrite, WriteOfType } from '../../../offline/queue/writes/queuedWrite';

/** Returns the entry as it was when the screen opened, and keeps it from being sent until the screen closes. */
export function useHeldEntry<Type extends QueuedWrite['type']>(
  type: Type,
  entryId: string | undefined,
): QueueEntry<WriteOfType<Type>> | undefined {
  const { holdEntry } = useQueue();
  const entries = useQueueEntries(type);
  const [heldEntry] = useState(() => entries.find(entry => entry.id === entryId));
  useEffect(() => heldEntry && holdEntry(heldEntry.id), [heldEntry, holdEntry]);
  return heldEntry;
}
