import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** `compact` suits a card with a thumbnail; `rows` suits a card of list rows. */
  padding?: 'regular' | 'compact' | 'rows' | 'none';
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  padding = 'regular',
  style,
}: CardProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, styles[padding], style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing, shadows }: Theme) =>
  StyleSheet.create({
    card: { ...shadows.shadowLow, borderRadius: radii.radius24, backgroundColor: colors.cardBackground },
    regular: { padding: spacing.space16 },
    compact: { padding: spacing.space12 },
    rows: { paddingHorizontal: spacing.space16, paddingVertical: spacing.space4 },
    none: { padding: 0 },
  });
