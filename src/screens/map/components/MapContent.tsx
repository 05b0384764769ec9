import React from 'react';
import { useTranslation } from 'react-i18next';
import type { MapFilters, PlaceSummary } from '../../../api/generatedApi';
import { Icon } from '../../../components/common/Icon';
import { MarkerLayer } from '../../../components/map/MarkerLayer';
import { getMarkerKey, PIN_SIZE, type Marker } from '../../../components/map/markers/marker';
import { PinShape } from '../../../components/map/PinShape';
import { SelectedPlaceMarker } from '../../../components/map/SelectedPlaceMarker';
import { UserPositionMarker } from '../../../components/map/UserPositionMarker';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { Coordinates } from '../../../services/geo';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles';
import type { SelectedPin } from '../hooks/useMarkerSelection';

/** Appended to a hex colour for an opacity of 8%. */
const RADIUS_FILL_ALPHA = '14';

interface MapContentProps {
  markers: Marker[];
  selectedPin: SelectedPin | null;
  selectedPlace: PlaceSummary | undefined;
  droppedPin: Coordinates | null;
  radius: MapFilters['radius'];
  onMarkerPress: (marker: Marker) => void;
}

/** Everything that is drawn on the map and moves with it. */
export function MapContent({
  markers,
  selectedPin,
  selectedPlace,
  droppedPin,
  radius,
  onMarkerPress,
}: MapContentProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { MapCircle, MapMarker } = useServices().map;
  const { colors, scheme } = useTheme();
  const { position } = useDeviceLocation();
  const selection = selectedPin && (selectedPlace ?? selectedPin);

  return (
    <>
      {radius && (
        <MapCircle
          center={radius}
          radiusMeters={radius.kilometers * 1000}
          strokeColor={colors.accent}
          fillColor={colors.accent + RADIUS_FILL_ALPHA}
        />
      )}
      {position && <UserPositionMarker position={position} />}
      <MarkerLayer
        markers={markers.filter(marker => getMarkerKey(marker) !== selectedPin?.id)}
        onMarkerPress={onMarkerPress}
      />
      {selection?.categoryId && (
        <SelectedPlaceMarker
          key={selection.id}
          position={selection}
          categoryId={selection.categoryId}
          thumbnailUrl={selectedPlace?.cover?.thumbnailUrl}
          label={t('markers.selected')}
        />
      )}
      {droppedPin && (
        <MapMarker
          {...PIN_SIZE}
          position={droppedPin}
          anchor="bottom"
          zIndex={1}
          contentKey={scheme}
          accessibilityLabel={t('markers.droppedPin')}
        >
          <PinShape fill={colors.foreground}>
            <Icon name="locate" size={17} color="onForeground" />
          </PinShape>
        </MapMarker>
      )}
    </>
  );
}
