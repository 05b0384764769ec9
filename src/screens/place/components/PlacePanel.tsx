import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../../styles';
import { HERO_OVERLAP } from '../layout';

interface PlacePanelProps {
  children: ReactNode;
}

/** The rounded surface that overlaps the hero. */
export function PlacePanel({ children }: PlacePanelProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return <View style={styles.panel}>{children}</View>;
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      gap: spacing.space24,
      marginTop: -HERO_OVERLAP,
      padding: spacing.space20,
      borderTopLeftRadius: radii.radius28,
      borderTopRightRadius: radii.radius28,
      backgroundColor: colors.cardBackground,
    },
  });
