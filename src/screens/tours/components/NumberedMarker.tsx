import React from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { PIN_SIZE } from '../../../components/map/markers/marker';
import { PinShape } from '../../../components/map/PinShape';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles';

interface NumberedMarkerProps {
  place: PlaceSummary;
  position: number;
  onPress: () => void;
}

export function NumberedMarker({ place, position, onPress }: NumberedMarkerProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const { MapMarker } = useServices().map;
  const { colors, scheme } = useTheme();

  return (
    <MapMarker
      {...PIN_SIZE}
      position={place}
      anchor="bottom"
      contentKey={`${scheme}/${position}`}
      accessibilityLabel={t('map.pin', { position, name: place.name })}
      onPress={onPress}
    >
      <PinShape fill={colors.accent}>
        <AppText variant="labelLarge" color="onAccent" allowFontScaling={false}>
          {position}
        </AppText>
      </PinShape>
    </MapMarker>
  );
}
