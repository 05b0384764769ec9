import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { useLocate } from '../../../hooks/useLocate';
import { useStyles, type Theme } from '../../../styles';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { NEARBY_ZOOM, type CameraControl } from '../hooks/useMapCamera';

const BUTTON_SIZE = 48;

interface MapControlsProps {
  control: CameraControl;
  canZoomIn: boolean;
  canZoomOut: boolean;
  isSatellite: boolean;
  /** Makes room for the preview card: leaves out zoom, and in a short window every button. */
  isCompact: boolean;
  onOpenLayers: () => void;
}

/** Memoised, because the map screen renders on each viewport change. */
export const MapControls = memo(function MemoizedControls({
  control,
  canZoomIn,
  canZoomOut,
  isSatellite,
  isCompact,
  onOpenLayers,
}: MapControlsProps): React.JSX.Element | null {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const locateDevice = useLocate();
  const isShortWindow = useIsShortWindow();

  async function showDevicePosition(): Promise<void> {
    const position = await locateDevice();
    if (position) {
      control.moveCamera({ ...position, zoom: Math.max(control.getCamera().zoom, NEARBY_ZOOM) });
    }
  }

  if (isCompact && isShortWindow) {
    return null;
  }
  return (
    <View style={styles.controls}>
      {!isCompact && (
        <View style={styles.zoom}>
          <IconButton
            icon="add"
            label={t('controls.zoomIn')}
            isDisabled={!canZoomIn}
            onPress={() => control.zoomBy(1)}
          />
          <View style={styles.divider} />
          <IconButton
            icon="remove"
            label={t('controls.zoomOut')}
            isDisabled={!canZoomOut}
            onPress={() => control.zoomBy(-1)}
          />
        </View>
      )}
      <IconButton
        icon={isSatellite ? 'layers' : 'layers-outline'}
        label={t('controls.layers')}
        variant={isSatellite ? 'primary' : 'floating'}
        size={BUTTON_SIZE}
        onPress={onOpenLayers}
      />
      <IconButton
        icon="navigate-outline"
        label={t('controls.locate')}
        variant="floating"
        size={BUTTON_SIZE}
        onPress={showDevicePosition}
      />
    </View>
  );
});

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    controls: { gap: spacing.space10, marginLeft: 'auto', pointerEvents: 'box-none' },
    zoom: {
      ...shadows.shadowMedium,
      alignItems: 'center',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
    divider: { width: 24, height: 1, backgroundColor: colors.separator },
  });
