import React from 'react';
import type { CategoryId } from '../../api/generatedApi';
import type { Coordinates } from '../../services/geo';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles';
import { PIN_SIZE } from './markers/marker';
import { PlacePin } from './PlacePin';

interface PlaceMarkerProps {
  position: Coordinates;
  categoryId: CategoryId;
  label: string;
  onPress?: () => void;
}

export function PlaceMarker({ position, categoryId, label, onPress }: PlaceMarkerProps): React.JSX.Element {
  const { MapMarker } = useServices().map;
  const { scheme } = useTheme();
  return (
    <MapMarker
      {...PIN_SIZE}
      position={position}
      anchor="bottom"
      contentKey={`${scheme}/${categoryId}`}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <PlacePin categoryId={categoryId} />
    </MapMarker>
  );
}
