import React from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import type { Coordinates } from '../../services/geo';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles';

const DIAMETER = 56;
const CENTER = { cx: DIAMETER / 2, cy: DIAMETER / 2 };

interface UserPositionMarkerProps {
  position: Coordinates;
}

/** Lies below the other markers, so that it never takes their taps. */
export function UserPositionMarker({ position }: UserPositionMarkerProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { MapMarker } = useServices().map;
  const { colors, scheme } = useTheme();
  return (
    <MapMarker
      position={position}
      width={DIAMETER}
      height={DIAMETER}
      anchor="center"
      zIndex={-1}
      contentKey={scheme}
      accessibilityLabel={t('markers.userPosition')}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...CENTER} r={DIAMETER / 2} fill={colors.info} fillOpacity={0.18} />
        <Circle {...CENTER} r={8.5} fill={colors.info} stroke={colors.onOverlay} strokeWidth={3} />
      </Svg>
    </MapMarker>
  );
}
