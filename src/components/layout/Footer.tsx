import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme, type Theme } from '../../styles';
import { useBottomBarLayout } from './useBottomBarLayout';

interface FooterProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The action bar at the bottom of a screen or sheet. It includes the bottom safe area. */
export function Footer({ children, style }: FooterProps): React.JSX.Element {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useBottomBarLayout();
  return (
    <View
      onLayout={handleLayout}
      style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.space12) }, style]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    footer: {
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      paddingTop: spacing.space12,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
      backgroundColor: colors.cardBackground,
    },
  });
