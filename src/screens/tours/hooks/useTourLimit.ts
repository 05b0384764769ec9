import { useGetTourCountsQuery, type TourCounts } from '../../../api/generatedApi';
import { useProGate } from '../../../auth/useProGate';
import { useSession } from '../../../auth/useSession';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

interface TourLimit {
  counts: TourCounts | undefined;
  /** `null` for a member without a limit, and until the counts have loaded. */
  remainingCount: number | null;
  /** Runs `action` at once below the limit, and otherwise after a purchase. */
  requireTourCapacity(action: () => void): void;
}

export function useTourLimit(): TourLimit {
  const { hasFullAccess } = useSession();
  const { requirePro } = useProGate();
  const { data: counts } = useCachedQuery('tours/counts', useGetTourCountsQuery());
  const remainingCount =
    counts && !hasFullAccess ? Math.max(0, counts.freeTourLimit - counts.ownCount) : null;

  return {
    counts,
    remainingCount,
    requireTourCapacity: action => (remainingCount === 0 ? requirePro('tours', action) : action()),
  };
}
