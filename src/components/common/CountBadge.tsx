import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { AppText } from './AppText';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): React.JSX.Element | null {
  const styles = useStyles(createStyles);
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="labelSmall" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 20,
      minHeight: 20,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.space4,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.accent,
    },
  });
