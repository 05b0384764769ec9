import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClusterMarker } from './ClusterMarker';
import { LockedMarker } from './LockedMarker';
import { getMarkerKey, isPin, type Marker } from './markers/marker';
import { PlaceMarker } from './PlaceMarker';

interface LayerItemProps {
  marker: Marker;
  onPress?: (marker: Marker) => void;
}

function LayerItem({ marker, onPress }: LayerItemProps): React.JSX.Element {
  const { t } = useTranslation(['map', 'place']);
  const handlePress = onPress && (() => onPress(marker));
  if (!isPin(marker)) {
    return <ClusterMarker cluster={marker} onPress={handlePress} />;
  }
  if (marker.locked) {
    return <LockedMarker position={marker} onPress={handlePress} />;
  }
  const label = t('markers.place', {
    name: marker.name,
    category: t(`place:categories.${marker.categoryId}`),
  });
  return <PlaceMarker position={marker} categoryId={marker.categoryId} label={label} onPress={handlePress} />;
}

// Each response holds new objects for unchanged markers, so they are compared by value.
const MemoizedLayerItem = memo(
  LayerItem,
  (previous, next) =>
    previous.onPress === next.onPress && JSON.stringify(previous.marker) === JSON.stringify(next.marker),
);

interface MarkerLayerProps {
  markers: Marker[];
  /** A new function re-renders every marker. */
  onMarkerPress?: (marker: Marker) => void;
}

export function MarkerLayer({ markers, onMarkerPress }: MarkerLayerProps): React.JSX.Element {
  return (
    <>
      {markers.map(marker => (
        <MemoizedLayerItem key={getMarkerKey(marker)} marker={marker} onPress={onMarkerPress} />
      ))}
    </>
  );
}
