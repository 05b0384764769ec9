import React from 'react';
import { Banner } from '../../../components/common/Banner';
import { useQueueFailureMessage } from '../../../hooks/useQueueFailureMessage';
import type { QueueEntry } from '../../../offline/queue/queueEntry';

interface EntryFailureProps {
  entry: QueueEntry | undefined;
}

export function EntryFailure({ entry }: EntryFailureProps): React.JSX.Element | null {
  const getFailureMessage = useQueueFailureMessage();
  const message = entry && getFailureMessage(entry);
  return message ? <Banner tone="error" message={message} /> : null;
}
