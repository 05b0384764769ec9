import React from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { useTheme } from '../../styles';
import { Gradient } from './Gradient';

const OPACITIES = { bottom: [0, 0.59, 0.82], top: [0.6, 0.3, 0] };

interface ScrimProps {
  edge?: 'top' | 'bottom';
  height?: DimensionValue;
}

/** Darkens one edge of the parent photo so that white text stays legible. */
export function Scrim({ edge = 'bottom', height = 96 }: ScrimProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Gradient
      color={colors.scrim}
      opacities={OPACITIES[edge]}
      style={[styles.scrim, styles[edge], { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
