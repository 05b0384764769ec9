import React, { useEffect, type ReactNode } from 'react';
import { StyleSheet, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, useTheme, type ColorName } from '../../styles';
import { Gradient } from './Gradient';

const SHIMMER_OPACITIES = [0, 0.45, 0];

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A placeholder block. It appears after a delay so that a fast response shows no flash. */
export function Skeleton({
  width,
  height = 16,
  radius = 8,
  color = 'controlBackground',
  style,
  children,
}: SkeletonProps): React.JSX.Element {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const shimmerProgress = useSharedValue(0);
  const blockStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${shimmerProgress.get() * 200 - 100}%` }],
  }));

  useEffect(() => {
    opacity.set(withDelay(motion.skeletonDelay, withTiming(1, motion.timing)));
    shimmerProgress.set(withRepeat(withTiming(1, { duration: motion.shimmerDuration }), -1));
  }, [opacity, shimmerProgress]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.block,
        { width, height, borderRadius: radius, backgroundColor: colors[color] },
        style,
        blockStyle,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
        <Gradient
          isHorizontal
          color={colors.screenBackground}
          opacities={SHIMMER_OPACITIES}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ block: { overflow: 'hidden' } });
