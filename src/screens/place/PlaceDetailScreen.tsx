import React from 'react';
import { usePlace } from '../../hooks/usePlace';
import type { RootScreenProps } from '../../navigation/routes';
import { PlaceContent } from './components/PlaceContent';
import { PlaceFallback } from './components/PlaceFallback';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>): React.JSX.Element {
  const { placeId } = route.params;
  const query = usePlace(placeId);

  if (!query.data) {
    return <PlaceFallback placeId={placeId} query={query} />;
  }
  return <PlaceContent key={placeId} place={query.data} savedAt={query.savedAt} />;
}
