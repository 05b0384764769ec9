import React from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'foreground',
  isCentered,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const { colors, typography } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign }, style]}
    />
  );
}
