import React, { type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme, type ColorName, type Theme } from '../../styles';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface VariantStyle {
  background: ColorName;
  foreground: ColorName;
  shadow?: keyof Theme['shadows'];
}

export type IconButtonVariant = 'plain' | 'tonal' | 'card' | 'floating' | 'overlay' | 'primary';

const VARIANT_STYLES: Record<IconButtonVariant, VariantStyle> = {
  plain: { background: 'transparent', foreground: 'foreground' },
  tonal: { background: 'controlBackground', foreground: 'foreground' },
  card: { background: 'cardBackground', foreground: 'foreground', shadow: 'shadowLow' },
  floating: { background: 'cardBackground', foreground: 'foreground', shadow: 'shadowMedium' },
  overlay: { background: 'overlayFill', foreground: 'onOverlay' },
  primary: { background: 'accent', foreground: 'onAccent' },
};

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color,
  isDisabled = false,
  style,
  children,
}: IconButtonProps): React.JSX.Element {
  const { colors, shadows } = useTheme();
  const { background, foreground, shadow } = VARIANT_STYLES[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] },
        shadow && shadows[shadow],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={Math.min(22, Math.round(size * 0.6))} color={color ?? foreground} />
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
