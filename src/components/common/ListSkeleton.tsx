import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { Skeleton } from './Skeleton';

/** A higher block stands for a card with a caption, instead of a row with a thumbnail. */
const MAX_ROW_HEIGHT = 100;

interface ListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function ListSkeleton({ rowCount = 5, rowHeight = 84 }: ListSkeletonProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const isCard = rowHeight > MAX_ROW_HEIGHT;
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} radius={24} style={[styles.row, isCard && styles.card]}>
          {!isCard && <View style={styles.thumbnail} />}
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Skeleton>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.space8, paddingHorizontal: spacing.space16, paddingVertical: spacing.space8 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      paddingHorizontal: spacing.space16,
    },
    card: { alignItems: 'flex-end', paddingBottom: spacing.space16 },
    thumbnail: { width: 44, height: 44, borderRadius: radii.radius16, backgroundColor: colors.separator },
    lines: { flex: 1, gap: spacing.space8 },
    line: { width: '65%', height: 12, borderRadius: radii.radiusFull, backgroundColor: colors.separator },
    shortLine: { width: '35%' },
  });
