import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/common/Gradient';
import { FocusedStatusBar } from '../../../components/layout/FocusedStatusBar';
import { useStyles, useTheme, type Theme } from '../../../styles';

const GRADIENT_OPACITIES = [0.97, 0.92, 0.85, 0.65, 0];
/** Reaches past the chips, so that markers fade out behind them. */
const GRADIENT_HEIGHT = 140;

interface MapOverlayProps {
  isSatellite: boolean;
  header: ReactNode;
  /** One row, directly above `card`. */
  controls: ReactNode;
  card: ReactNode;
}

/** Lays the controls out over the map, and lets touches between them through. */
export function MapOverlay({ isSatellite, header, controls, card }: MapOverlayProps): React.JSX.Element {
  const { colors, scheme, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + spacing.space8 }]}>
      <FocusedStatusBar barStyle={isSatellite || scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Gradient
        color={isSatellite ? colors.scrim : colors.screenBackground}
        opacities={GRADIENT_OPACITIES}
        style={[styles.gradient, { height: insets.top + GRADIENT_HEIGHT }]}
      />
      {header}
      <View style={styles.footer}>
        <View style={styles.controls}>{controls}</View>
        {card}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    overlay: { pointerEvents: 'box-none' },
    gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
    // The bottom inset keeps the map's attribution visible.
    footer: {
      position: 'absolute',
      left: spacing.space16,
      right: spacing.space16,
      bottom: spacing.space24,
      gap: spacing.space12,
      pointerEvents: 'box-none',
    },
    controls: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.space12,
      pointerEvents: 'box-none',
    },
  });
