import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../styles';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';
import { findNearestThumbIndex, moveThumb } from './sliderValues';

interface RangeSliderProps {
  min: number;
  max: number;
  step?: number;
  /** One value gives a plain slider; two ascending values give a range. */
  values: readonly number[];
  /** One accessibility label for each value. */
  labels: readonly string[];
  onChange: (values: number[]) => void;
  formatValue?: (value: number) => string;
}

/** A tap on the track moves the nearest thumb, so no drag is required. */
export function RangeSlider({
  min,
  max,
  step = 1,
  values,
  labels,
  onChange,
  formatValue = String,
}: RangeSliderProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const pointsPerUnit = Math.max(1, width - THUMB_SIZE) / (max - min);
  const getOffset = (value: number): number => (value - min) * pointsPerUnit;
  const fillStart = values.length > 1 ? getOffset(Math.min(...values)) + THUMB_SIZE / 2 : 0;
  const fillEnd = getOffset(Math.max(...values)) + THUMB_SIZE / 2;

  function handleMove(thumbIndex: number, target: number): void {
    // A drag that starts on two overlapping thumbs moves the one that is free in its direction.
    const movedIndex = values[0] === values[1] ? findNearestThumbIndex(values, target) : thumbIndex;
    const nextValues = moveThumb(values, movedIndex, target, { min, max, step });
    if (nextValues[movedIndex] !== values[movedIndex]) {
      onChange(nextValues);
    }
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(event => {
      const target = min + (event.x - THUMB_SIZE / 2) / pointsPerUnit;
      handleMove(findNearestThumbIndex(values, target), target);
    });

  return (
    <GestureDetector gesture={tap}>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.slider}>
        <View style={styles.track} />
        <View style={[styles.track, styles.fill, { left: fillStart, width: fillEnd - fillStart }]} />
        {values.map((value, index) => (
          <SliderThumb
            key={index}
            label={labels[index]}
            value={value}
            valueText={formatValue(value)}
            step={step}
            offset={getOffset(value)}
            pointsPerUnit={pointsPerUnit}
            onMove={target => handleMove(index, target)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: { height: 4, borderRadius: 2, backgroundColor: colors.controlBackground },
    fill: { position: 'absolute', backgroundColor: colors.accent },
  });
