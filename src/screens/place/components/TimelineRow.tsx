import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../../styles';

interface TimelineRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function TimelineRow({ isFirst, isLast, children }: TimelineRowProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={[styles.dot, isFirst && styles.firstDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.space12 },
    axis: { alignItems: 'center', gap: spacing.space4, paddingTop: 5 },
    dot: { width: 12, height: 12, borderWidth: 2, borderRadius: 6, borderColor: colors.outline },
    firstDot: { borderColor: colors.accent, backgroundColor: colors.accent },
    line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.separator },
    content: { flex: 1, gap: spacing.space8 },
    spaced: { paddingBottom: spacing.space16 },
  });
