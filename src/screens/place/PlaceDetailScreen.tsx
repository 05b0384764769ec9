import React from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlaceQuery } from '../../offline/regions/usePlaceQuery';
import { PlaceContent } from './components/PlaceContent';
import { PlaceFallback } from './components/PlaceFallback';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>): React.JSX.Element {
  const { placeId } = route.params;
  const query = usePlaceQuery(placeId, { refetchOnMountOrArgChange: true });

  if (!query.data) {
    return <PlaceFallback placeId={placeId} query={query} />;
  }
  return <PlaceContent key={placeId} place={query.data} savedAt={query.savedAt} />;
}
