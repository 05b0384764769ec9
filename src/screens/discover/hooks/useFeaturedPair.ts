import { useGetFeaturedPairQuery, type FeaturedPair } from '../../../api/generatedApi';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export interface FeaturedPairState {
  pair: FeaturedPair | null;
  isLoading: boolean;
}

export function useFeaturedPair(): FeaturedPairState {
  const { data, isLoading } = useCachedQuery('discover/featured', useGetFeaturedPairQuery());
  return { pair: data?.pair ?? null, isLoading };
}
