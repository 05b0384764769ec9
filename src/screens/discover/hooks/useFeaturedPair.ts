import { useGetFeaturedPairQuery, type FeaturedPair } from '../../../api/generatedApi';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export interface FeaturedPairState {
  pair: FeaturedPair | null;
  isLoading: boolean;
  refetch(): void;
}

export function useFeaturedPair(): FeaturedPairState {
  const { data, isLoading, refetch } = useCachedQuery('discover/featured', useGetFeaturedPairQuery());
  const blockedUserIds = useBlockedUserIds();
  const pair = data?.pair ?? null;
  const isBlocked =
    pair && [pair.thenPhoto, pair.nowPhoto].some(({ author }) => blockedUserIds.has(author.id));
  return { pair: isBlocked ? null : pair, isLoading, refetch };
}
