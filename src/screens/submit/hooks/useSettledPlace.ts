import { useState } from 'react';
import type { Place } from '../../../api/generatedApi';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { usePlaceQuery } from '../../../offline/regions/usePlaceQuery';

/** Gives a form its starting point: the current place or, offline, the cached one. It never changes afterwards. */
export function useSettledPlace(placeId: string): QueryState<Place> {
  const query = usePlaceQuery(placeId, { refetchOnMountOrArgChange: true });
  const [place, setPlace] = useState<Place>();
  // The first render still holds the result from before the refetch.
  const [hasFetched, setHasFetched] = useState(false);
  if (query.isFetching && !hasFetched) {
    setHasFetched(true);
  }
  if (!place && query.data && hasFetched && !query.isFetching) {
    setPlace(query.data);
  }
  return { ...query, data: place };
}
