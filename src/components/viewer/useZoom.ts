import { useCallback, useState } from 'react';
import { Gesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../styles';
import type { Size } from '../../utils/geo/camera';
import { getPanRange, type Rectangle } from './geometry';

const MIN_PINCH_SCALE = 0.7;
const MAX_SCALE = 5;
const TOGGLE_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

export interface ZoomTransform {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

export interface Zoom {
  transform: ZoomTransform;
  isZoomed: boolean;
  pinchGesture: PinchGesture;
  doubleTapGesture: TapGesture;
  toggleZoom(): void;
  resetZoom(): void;
  /** Continues a pan from its release velocity. A worklet. */
  releasePan(velocityX: number, velocityY: number): void;
}

/** Zooms an image of the size `image` that is centred in `viewport`. */
export function useZoom(image: Size, viewport: Rectangle): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const centerX = viewport.x + viewport.width / 2;
  const centerY = viewport.y + viewport.height / 2;

  useAnimatedReaction(
    () => scale.get() > 1,
    (current, previous) => current !== previous && scheduleOnRN(setIsZoomed, current),
  );

  function animateZoom(targetScale: number, targetX: number, targetY: number): void {
    'worklet';
    const [minX, maxX] = getPanRange(image.width * targetScale, viewport.width);
    const [minY, maxY] = getPanRange(image.height * targetScale, viewport.height);
    scale.set(withTiming(targetScale, motion.timing));
    offsetX.set(withTiming(clamp(targetX, minX, maxX), motion.timing));
    offsetY.set(withTiming(clamp(targetY, minY, maxY), motion.timing));
  }

  function toggleZoomAt(x: number, y: number): void {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : TOGGLE_SCALE;
    animateZoom(targetScale, (x - centerX) * (1 - targetScale), (y - centerY) * (1 - targetScale));
  }

  function releasePan(velocityX: number, velocityY: number): void {
    'worklet';
    const rangeX = getPanRange(image.width * scale.get(), viewport.width);
    const rangeY = getPanRange(image.height * scale.get(), viewport.height);
    offsetX.set(withDecay({ velocity: velocityX, clamp: rangeX, rubberBandEffect: true }));
    offsetY.set(withDecay({ velocity: velocityY, clamp: rangeY, rubberBandEffect: true }));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      // The point of the image between the fingers stays between them.
      const growth = nextScale / scale.get() - 1;
      offsetX.set(offsetX.get() + (offsetX.get() + centerX - focalX) * growth);
      offsetY.set(offsetY.get() + (offsetY.get() + centerY - focalY) * growth);
      scale.set(nextScale);
    })
    .onEnd(() => animateZoom(Math.max(1, scale.get()), offsetX.get(), offsetY.get()));

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoomAt(x, y));

  const resetZoom = useCallback(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [scale, offsetX, offsetY]);

  return {
    transform: { scale, offsetX, offsetY },
    isZoomed,
    pinchGesture,
    doubleTapGesture,
    toggleZoom: () => toggleZoomAt(centerX, centerY),
    resetZoom,
    releasePan,
  };
}
