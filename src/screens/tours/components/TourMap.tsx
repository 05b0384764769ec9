import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedPlace } from '../../../api/generatedApi';
import { BaseMap } from '../../../components/map/BaseMap';
import { LockedMarker } from '../../../components/map/LockedMarker';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles';
import { getEnclosingBbox } from '../../../utils/geo/bbox';
import { fitCamera, type Size } from '../../../utils/geo/camera';
import type { TourLeg } from '../tourLegs';
import { NumberedMarker } from './NumberedMarker';

const FIT_OPTIONS = { padding: 52, maxZoom: 13 };
// Keeps the attribution clear of the frame's rounded corner.
const ATTRIBUTION_INSET = 14;

interface TourMapProps {
  /** Must not be empty. */
  places: ListedPlace[];
  legs: TourLeg[];
}

export function TourMap({ places, legs }: TourMapProps): React.JSX.Element {
  const { MapPolyline } = useServices().map;
  const { colors } = useTheme();
  const openPlace = useOpenPlace();
  const [size, setSize] = useState<Size>();

  return (
    <View style={styles.frame} onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && (
        <BaseMap
          initialCamera={fitCamera(getEnclosingBbox(places), size, FIT_OPTIONS)}
          attributionInset={ATTRIBUTION_INSET}
        >
          {legs.map(({ from, to }) => (
            <MapPolyline
              key={to.id}
              positions={[from, to].map(({ lat, lng }) => ({ lat, lng }))}
              strokeColor={colors.accent}
              strokeWidth={2}
            />
          ))}
          {places.map((place, index) =>
            place.locked ? (
              <LockedMarker key={place.id} position={place} onPress={() => openPlace(place)} />
            ) : (
              <NumberedMarker
                key={place.id}
                place={place}
                position={index + 1}
                onPress={() => openPlace(place)}
              />
            ),
          )}
        </BaseMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: 16, marginTop: 4, borderRadius: 24, overflow: 'hidden' },
});
