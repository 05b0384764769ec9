import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { motion, useStyles, type ColorName, type Theme } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const INSET = 4;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessibility label of the group. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
  style,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const styles = useStyles(createStyles);
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = Math.max(0, trackWidth - 2 * INSET) / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, motion.timing));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * segmentWidth }],
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, style]}
    >
      {selectedIndex >= 0 && <Animated.View style={[styles.fill, { width: segmentWidth }, fillStyle]} />}
      {options.map((option, index) => {
        const color = index === selectedIndex ? 'foreground' : 'foregroundSecondary';
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={index === selectedIndex}
            haptic="selection"
            hitSlop={{ top: INSET, bottom: INSET }}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={15} color={option.iconColor ?? color} />}
            <AppText
              variant="labelLarge"
              color={color}
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, shadows }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: INSET,
      borderRadius: radii.radius24,
      backgroundColor: colors.controlBackground,
    },
    fill: {
      ...shadows.shadowLow,
      position: 'absolute',
      top: INSET,
      bottom: INSET,
      left: INSET,
      borderRadius: radii.radius20,
      backgroundColor: colors.segmentFill,
    },
    segment: {
      flex: 1,
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space6,
      padding: spacing.space4,
    },
    label: { flexShrink: 1 },
  });
