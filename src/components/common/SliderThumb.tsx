import React, { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../styles';

export const THUMB_SIZE = 28;

interface SliderThumbProps {
  label: string;
  value: number;
  valueText: string;
  step: number;
  /** The distance from the start of the track, in points. */
  offset: number;
  pointsPerUnit: number;
  /** Receives a value that is not yet rounded or clamped. */
  onMove: (value: number) => void;
}

export function SliderThumb({
  label,
  value,
  valueText,
  step,
  offset,
  pointsPerUnit,
  onMove,
}: SliderThumbProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const startValue = useRef(value);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(() => {
      startValue.current = value;
    })
    .onUpdate(event => onMove(startValue.current + event.translationX / pointsPerUnit));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          onMove(value + (event.nativeEvent.actionName === 'increment' ? step : -step))
        }
        style={[styles.target, { left: offset - (MIN_TOUCH_SIZE - THUMB_SIZE) / 2 }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    thumb: {
      ...shadows.shadowMedium,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderWidth: 1,
      borderRadius: THUMB_SIZE / 2,
      borderColor: colors.outline,
      backgroundColor: colors.sliderThumb,
    },
  });
