import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, useTheme, type ColorName } from '../../styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  trackColor = 'controlBackground',
  height = 8,
  style,
}: ProgressBarProps): React.JSX.Element {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming<`${number}%`>(`${percentage}%`, motion.timing),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View style={[styles.bar, { height, backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 8, overflow: 'hidden' } });
