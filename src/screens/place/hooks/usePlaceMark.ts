import type { MarkType, Place } from '../../../api/generatedApi';
import { useSignInGate } from '../../../auth/useSignInGate';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import { useQueueEntries } from '../../../offline/queue/useQueue';
import { useEnqueueWrite } from '../../../hooks/useEnqueueWrite';

interface PlaceMark {
  isMarked: boolean;
  /** The newest change that the server has not accepted yet. */
  queueEntry: QueueEntry | undefined;
  toggleMark: (successMessage?: string) => void;
}

export function usePlaceMark(place: Place, mark: MarkType): PlaceMark {
  const { requireSignIn } = useSignInGate();
  const enqueueWrite = useEnqueueWrite();
  const queueEntry = useQueueEntries('placeMark')
    .filter(({ write }) => write.placeId === place.id && write.mark === mark)
    .at(-1);
  const isMarked = queueEntry?.write.isMarked ?? (mark === 'saved' ? place.isSaved : place.isVisited);

  return {
    isMarked,
    queueEntry,
    toggleMark: successMessage =>
      requireSignIn('save', () =>
        enqueueWrite({ type: 'placeMark', placeId: place.id, mark, isMarked: !isMarked }, successMessage),
      ),
  };
}
