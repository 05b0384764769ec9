import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, useStyles, type Theme } from '../../styles';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';

interface SwitchProps extends ChoiceProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ isOn, onChange, ...rowProps }: SwitchProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 20 : 0, motion.timing) },
      { scale: withTiming(isOn ? 1 : 0.75, motion.timing) },
    ],
  }));
  const mark = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
  return (
    <ChoiceRow {...rowProps} role="switch" isChecked={isOn} onPress={() => onChange(!isOn)} mark={mark} />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: 48,
      height: 28,
      padding: 2,
      borderWidth: 1,
      borderRadius: 14,
      borderColor: colors.outline,
      backgroundColor: colors.controlBackground,
    },
    trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.outline },
    thumbOn: { backgroundColor: colors.onAccent },
  });
