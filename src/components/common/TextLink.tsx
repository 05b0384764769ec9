import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName, TextVariant } from '../../styles';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text-only action such as "See all". `hitSlop` extends it to the minimum touch size. */
export function TextLink({
  label,
  onPress,
  color = 'accent',
  variant = 'labelLarge',
  accessibilityLabel,
  style,
}: TextLinkProps): React.JSX.Element {
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      hitSlop={14}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ link: { flexShrink: 1 } });
