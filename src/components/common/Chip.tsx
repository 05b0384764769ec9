import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A chip with `isSelected` is announced as a checkbox; without it, as a button. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  iconTint?: string;
  count?: number;
  /** Replaces the edge with a shadow, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  iconTint,
  count = 0,
  isFloating,
  style,
}: ChipProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onForeground' : 'foreground';
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} tint={isSelected ? undefined : iconTint} />}
      <AppText variant="labelLarge" color={color} style={styles.label}>
        {label}
      </AppText>
      <CountBadge count={count} />
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing, shadows }: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: 36,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space6,
      paddingHorizontal: spacing.space12,
      paddingVertical: spacing.space4,
      borderRadius: radii.radius28,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.cardBackground,
    },
    floating: { ...shadows.shadowMedium, borderColor: colors.cardBackground },
    selected: { borderColor: colors.foreground, backgroundColor: colors.foreground },
    label: { flexShrink: 1 },
  });
