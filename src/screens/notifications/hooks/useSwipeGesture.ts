import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../services/ServicesContext';
import { motion } from '../../../styles';
import { isPastThreshold, shouldDismiss, SLIDE_DURATION_MS } from '../swipeRules';

// The vertical limit is the smaller one, so a diagonal drag scrolls the list.
const ACTIVATION_DISTANCE = 14;
const SCROLL_DISTANCE = 10;
/** The system's back gestures start at the edges of the screen. */
const EDGE_WIDTH = 12;

interface SwipeOptions {
  rowWidth: number;
  isDismissed: boolean;
  onDismiss(): void;
}

function slideOut(offset: SharedValue<number>, rowWidth: number): void {
  'worklet';
  offset.set(
    withTiming(offset.get() > 0 ? rowWidth : -rowWidth, {
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.quad),
    }),
  );
}

export function useSwipeGesture({ rowWidth, isDismissed, onDismiss }: SwipeOptions): {
  gesture: PanGesture;
  offset: SharedValue<number>;
} {
  const { haptics } = useServices();
  const isReducedMotion = useReducedMotion();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (!isDismissed) {
      return undefined;
    }
    if (!isReducedMotion) {
      slideOut(offset, rowWidth);
    }
    // The row returns if its dismissal is undone during the exit, or cannot be stored.
    return () => offset.set(0);
  }, [isDismissed, isReducedMotion, offset, rowWidth]);

  function triggerHaptic(): void {
    haptics.triggerHaptic('impactMedium');
  }

  const gesture = Gesture.Pan()
    .enabled(!isDismissed)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .onUpdate(({ translationX }) => {
      if (isPastThreshold(translationX, rowWidth) && !isPastThreshold(offset.get(), rowWidth)) {
        scheduleOnRN(triggerHaptic);
      }
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && shouldDismiss(translationX, velocityX, rowWidth)) {
        // The row keeps moving, instead of waiting for the render that sets `isDismissed`.
        if (!isReducedMotion) {
          slideOut(offset, rowWidth);
        }
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withSpring(0, { ...motion.spring, velocity: velocityX }));
      }
    });

  return { gesture, offset };
}
