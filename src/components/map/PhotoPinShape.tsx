import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import type { Size } from '../../utils/geo/camera';

const DIAMETER = 66;
const TIP_HEIGHT = 9;
export const PHOTO_PIN_SIZE: Size = { width: DIAMETER, height: DIAMETER + TIP_HEIGHT };

interface PhotoPinShapeProps {
  color: string;
  /** Centred in the round head of the pin, and clipped to it. */
  children: ReactNode;
}

/** The large pin of a selected place. The tip is at the bottom centre. */
export function PhotoPinShape({ color, children }: PhotoPinShapeProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pin}>
      <View style={[styles.tip, { borderTopColor: color }]} />
      <View style={[styles.ring, { borderColor: color }]}>
        <View style={[styles.photo, { backgroundColor: color }]}>{children}</View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    pin: { ...PHOTO_PIN_SIZE, alignItems: 'center' },
    tip: {
      position: 'absolute',
      bottom: 0,
      borderTopWidth: TIP_HEIGHT + 3,
      borderLeftWidth: TIP_HEIGHT,
      borderRightWidth: TIP_HEIGHT,
      borderLeftColor: colors.transparent,
      borderRightColor: colors.transparent,
    },
    ring: {
      width: DIAMETER,
      height: DIAMETER,
      padding: spacing.space2,
      borderWidth: 3,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
    photo: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.radiusFull,
    },
  });
