import type { Place } from '../../../api/generatedApi';
import { useSignInGate } from '../../../auth/useSignInGate';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import { useQueueEntries } from '../../../offline/queue/useQueue';
import { useEnqueueWrite } from '../../../hooks/useEnqueueWrite';

interface OwnRating {
  stars: number | null;
  /** The newest rating that the server has not accepted yet. */
  queueEntry: QueueEntry | undefined;
  ratePlace: (stars: number) => void;
}

export function useOwnRating(place: Place): OwnRating {
  const { requireSignIn } = useSignInGate();
  const enqueueWrite = useEnqueueWrite();
  const queueEntry = useQueueEntries('rating')
    .filter(({ write }) => write.placeId === place.id)
    .at(-1);

  return {
    stars: queueEntry?.write.stars ?? place.ownStars,
    queueEntry,
    ratePlace: stars =>
      requireSignIn('rate', () => enqueueWrite({ type: 'rating', placeId: place.id, stars })),
  };
}
