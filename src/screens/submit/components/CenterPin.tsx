import React from 'react';
import { StyleSheet, View } from 'react-native';
import { PinShape } from '../../../components/map/PinShape';
import { type Theme, useStyles, useTheme } from '../../../styles';

const SIZE = { width: 52, height: 62 };

/** Covers the map, and points at its centre. */
export function CenterPin(): React.JSX.Element {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.shadow} />
      <View style={styles.pin}>
        <PinShape fill={colors.accent} size={SIZE}>
          <View style={styles.arch} />
        </PinShape>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    shadow: {
      position: 'absolute',
      width: 14,
      height: 6,
      borderRadius: 7,
      backgroundColor: colors.overlayFill,
    },
    pin: { marginBottom: SIZE.height },
    arch: {
      width: 14,
      height: 19,
      borderTopLeftRadius: 7,
      borderTopRightRadius: 7,
      backgroundColor: colors.cardBackground,
    },
  });
