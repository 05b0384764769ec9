import React from 'react';
import { useGetPlaceQuery } from '../../api/generatedApi';
import type { RootScreenProps } from '../../navigation/routes';
import { getPlaceCacheKey } from '../../offline/cache/cacheKeys';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import { PlaceContent } from './components/PlaceContent';
import { PlaceFallback } from './components/PlaceFallback';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>): React.JSX.Element {
  const { placeId } = route.params;
  const query = useCachedQuery(
    getPlaceCacheKey(placeId),
    useGetPlaceQuery({ id: placeId }, { refetchOnMountOrArgChange: true }),
  );

  if (!query.data) {
    return <PlaceFallback placeId={placeId} query={query} />;
  }
  return <PlaceContent key={placeId} place={query.data} savedAt={query.savedAt} />;
}
