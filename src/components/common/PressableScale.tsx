import React from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import type { HapticType } from '../../services/device';
import { motion } from '../../styles';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticType;
}

export function PressableScale({
  style,
  haptic,
  onPress,
  ...pressableProps
}: PressableScaleProps): React.JSX.Element {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={event => {
        if (haptic) {
          haptics.triggerHaptic(haptic);
        }
        onPress?.(event);
      }}
      onPressIn={() => scale.set(withTiming(motion.pressScale, { duration: motion.pressDuration }))}
      onPressOut={() => scale.set(withTiming(1, { duration: motion.pressDuration }))}
      style={[style, scaleStyle]}
    />
  );
}
