import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../services/geo';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles';
import { Icon } from '../common/Icon';
import { LOCKED_PIN_SIZE } from './markers/marker';
import { PinShape } from './PinShape';

interface LockedMarkerProps {
  position: Coordinates;
  onPress?: () => void;
}

export function LockedMarker({ position, onPress }: LockedMarkerProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { MapMarker } = useServices().map;
  const { colors, scheme } = useTheme();
  return (
    <MapMarker
      {...LOCKED_PIN_SIZE}
      position={position}
      anchor="bottom"
      contentKey={scheme}
      accessibilityLabel={t('markers.locked')}
      onPress={onPress}
    >
      <PinShape fill={colors.lockedFill} size={LOCKED_PIN_SIZE}>
        <Icon name="lock-closed" size={13} color="onOverlay" />
      </PinShape>
    </MapMarker>
  );
}
