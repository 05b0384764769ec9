import React, { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../../styles';
import { SLIDE_DURATION_MS } from '../swipeRules';

interface CollapsibleProps {
  isCollapsed: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades out and gives up its height. A negative margin does that without laying out `children` again. */
export function Collapsible({ isCollapsed, style, children }: CollapsibleProps): React.JSX.Element {
  const isReducedMotion = useReducedMotion();
  const height = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isCollapsed) {
      return undefined;
    }
    progress.set(
      isReducedMotion
        ? withTiming(1, { duration: motion.reducedFadeDuration, reduceMotion: ReduceMotion.Never })
        : withDelay(
            SLIDE_DURATION_MS,
            withTiming(1, { ...motion.timing, duration: motion.collapseDuration }),
          ),
    );
    return () => progress.set(0);
  }, [isCollapsed, isReducedMotion, progress]);

  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: isReducedMotion ? 0 : -height.get() * progress.get(),
  }));

  return (
    <Animated.View
      onLayout={event => height.set(event.nativeEvent.layout.height)}
      style={[style, collapseStyle]}
    >
      {children}
    </Animated.View>
  );
}
