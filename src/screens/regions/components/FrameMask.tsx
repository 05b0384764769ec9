import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../../styles';
import type { Frame } from '../frame';

/** Outlines `frame` and dims the rest of the parent. Touches pass through to the map. */
export function FrameMask({ frame: { left, top, right, bottom } }: { frame: Frame }): React.JSX.Element {
  const styles = useStyles(createStyles);
  const height = bottom - top;
  return (
    <View style={styles.container}>
      <View style={[styles.shade, { height: top }]} />
      <View style={[styles.middle, { height }]}>
        <View style={[styles.shade, { width: left }]} />
        <View style={[styles.outline, { width: right - left }]} />
        <View style={[styles.shade, styles.rest]} />
      </View>
      <View style={[styles.shade, styles.rest]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    middle: { flexDirection: 'row' },
    shade: { backgroundColor: colors.lockedOverlay, opacity: 0.8 },
    rest: { flex: 1 },
    outline: { borderWidth: 2, borderColor: colors.onOverlay },
  });
