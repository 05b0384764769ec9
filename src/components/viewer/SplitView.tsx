import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, themes } from '../../styles';
import { Icon } from '../common/Icon';

const ACTIVATION_DISTANCE = 8;
const ACCESSIBILITY_STEP = 0.25;

interface SplitViewProps {
  /** Both contents fill the view. */
  leftContent: ReactNode;
  rightContent: ReactNode;
  /** The accessibility label of the divider. */
  label: string;
  initialFraction?: number;
  handleSize: number;
  /** Leaves taps and screen readers to the enclosing button. */
  isInButton?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over both contents, below the divider. */
  children?: ReactNode;
}

/** Two pictures and a divider between them that follows a drag or a tap. */
export function SplitView({
  leftContent,
  rightContent,
  label,
  initialFraction = 0.5,
  handleSize,
  isInButton = false,
  style,
  children,
}: SplitViewProps): React.JSX.Element {
  const [width, setWidth] = useState(0);
  const [restingFraction, setRestingFraction] = useState(initialFraction);
  const fraction = useSharedValue(restingFraction);

  function moveDivider(targetFraction: number): void {
    const boundedFraction = clamp(targetFraction, 0, 1);
    fraction.set(withTiming(boundedFraction, motion.timing));
    setRestingFraction(boundedFraction);
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ x }) => fraction.set(clamp(x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setRestingFraction, fraction.get()));
  const tapGesture = Gesture.Tap()
    .enabled(!isInButton)
    .runOnJS(true)
    .onStart(({ x }) => moveDivider(x / width));

  // The clip slides left while its content slides right, which crops the content without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (fraction.get() - 1) * width }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.clip, style]}
      >
        {rightContent}
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{leftContent}</Animated.View>
        </Animated.View>
        {children}
        <Animated.View aria-hidden={isInButton} style={[styles.divider, dividerStyle]}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(restingFraction * 100)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveDivider(
                restingFraction + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
              )
            }
            style={[styles.handle, { width: handleSize, height: handleSize }]}
          >
            <Icon name="code" size={handleSize / 2} color="scrim" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const { colors, radii, shadows } = themes.light;

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onOverlay,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.radiusFull,
    backgroundColor: colors.onOverlay,
    ...shadows.shadowMedium,
  },
});
