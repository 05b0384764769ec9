import React from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, useTheme, type ColorName, type Theme } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'controlBackground', foreground: 'foreground' },
  pro: { background: 'proAccent', foreground: 'onProAccent' },
  proInverse: { background: 'proBackground', foreground: 'proAccent' },
  proTonal: { background: 'proControlBackground', foreground: 'onPro' },
  inverse: { background: 'foreground', foreground: 'onForeground' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  danger: { background: 'error', foreground: 'onForeground' },
  success: { background: 'success', foreground: 'onForeground' },
  floating: { background: 'cardBackground', foreground: 'foreground' },
  overlay: { background: 'overlayFill', foreground: 'onOverlay' },
  text: { background: 'transparent', foreground: 'foreground' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

/** A disabled button is `tonal` unless it is listed here. */
const DISABLED_VARIANTS: Partial<Record<ButtonVariant, ButtonVariant>> = {
  text: 'text',
  overlay: 'overlay',
  pro: 'proTonal',
  proTonal: 'proTonal',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isSmall = size === 'small';
  const { background, foreground } =
    VARIANT_COLORS[isDisabled ? (DISABLED_VARIANTS[variant] ?? 'tonal') : variant];
  const disabledColor = background === 'proControlBackground' ? 'onProSecondary' : 'outline';
  const labelColor = isDisabled ? disabledColor : foreground;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? 4 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'floating' && styles.floating,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && (
        <Icon name={icon} size={isSmall ? 16 : 20} color={labelColor} style={isLoading && styles.hidden} />
      )}
      <AppText
        variant={isSmall ? 'labelLarge' : 'titleMedium'}
        color={labelColor}
        isCentered
        style={[styles.label, isLoading && styles.hidden]}
      >
        {label}
      </AppText>
      {isLoading && <ActivityIndicator color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const createStyles = ({ spacing, radii, shadows }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space8,
      paddingHorizontal: spacing.space20,
      paddingVertical: spacing.space6,
      borderRadius: radii.radius28,
    },
    small: { minHeight: 36, gap: spacing.space6, paddingHorizontal: spacing.space16 },
    floating: shadows.shadowMedium,
    label: { flexShrink: 1 },
    hidden: { opacity: 0 },
  });
