import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, useIsLargeText, type TextVariant } from '../../styles';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** The props that `Checkbox`, `Radio` and `Switch` share. The whole row is the touch target. */
export interface ChoiceProps {
  label: string;
  description?: string;
  labelVariant?: TextVariant;
  /** Decorative: large text takes its room. */
  leading?: ReactNode;
  markPosition?: 'start' | 'end';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ChoiceRowProps extends ChoiceProps {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
  mark: ReactNode;
}

export function ChoiceRow({
  label,
  description,
  labelVariant = 'bodyLarge',
  leading,
  markPosition = 'end',
  isDisabled,
  style,
  role,
  isChecked,
  onPress,
  mark,
}: ChoiceRowProps): React.JSX.Element {
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled, style]}
    >
      {markPosition === 'start' && mark}
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant={labelVariant}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="foregroundSecondary">
            {description}
          </AppText>
        )}
      </View>
      {markPosition === 'end' && mark}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
