import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../../styles';
import type { WorldPoint } from '../../../utils/geo/mercator';
import { CORNERS, type Corner, type Frame } from '../frame';

const HANDLE_SIZE = 26;
const ACCESSIBILITY_STEP = 20;

interface CornerHandleProps {
  corner: Corner;
  frame: Frame;
  /** The size of the region, which a screen reader announces after each step. */
  valueText: string;
  onMove: (corner: Corner, position: WorldPoint) => void;
}

/** With a screen reader, incrementing moves the corner outwards and decrementing moves it inwards. */
export function CornerHandle({ corner, frame, valueText, onMove }: CornerHandleProps): React.JSX.Element {
  const { t } = useTranslation('regions');
  const styles = useStyles(createStyles);
  const { xEdge, yEdge } = CORNERS[corner];
  const position = { x: frame[xEdge], y: frame[yEdge] };
  const start = useRef(position);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      start.current = position;
    })
    .onUpdate(({ translationX, translationY }) =>
      onMove(corner, { x: start.current.x + translationX, y: start.current.y + translationY }),
    );

  function moveOutwards(distance: number): void {
    onMove(corner, {
      x: position.x + (xEdge === 'left' ? -distance : distance),
      y: position.y + (yEdge === 'top' ? -distance : distance),
    });
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`draw.corners.${corner}`)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveOutwards(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
        }
        style={[
          styles.target,
          { left: position.x - MIN_TOUCH_SIZE / 2, top: position.y - MIN_TOUCH_SIZE / 2 },
        ]}
      >
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, radii, shadows }: Theme) =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    handle: {
      ...shadows.shadowMedium,
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      borderWidth: 3,
      borderRadius: radii.radiusFull,
      borderColor: colors.onOverlay,
      backgroundColor: colors.accent,
    },
  });
