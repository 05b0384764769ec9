import React from 'react';
import type { QueueEntry } from '../../offline/queue/queueEntry';
import { selectActiveEntryId } from '../../offline/queue/queueSlice';
import { useAppSelector } from '../../store/hooks';
import { StatusTag } from '../place/StatusTag';

interface QueueStatusTagProps {
  entry: QueueEntry;
}

export function QueueStatusTag({ entry }: QueueStatusTagProps): React.JSX.Element {
  const isSending = useAppSelector(selectActiveEntryId) === entry.id;
  const unsentStatus = isSending ? 'sending' : 'queued';
  return <StatusTag status={entry.error ? 'failed' : unsentStatus} />;
}
