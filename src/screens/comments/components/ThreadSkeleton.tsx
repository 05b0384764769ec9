import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common/Skeleton';
import { AVATAR_GAP, AVATAR_SIZE, SCREEN_MARGIN } from '../layout';

const LAST_LINE_WIDTHS = ['62%', '38%', '80%', '52%', '70%'] as const;

export function ThreadSkeleton(): React.JSX.Element {
  return (
    <>
      {LAST_LINE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
          <View style={styles.lines}>
            <Skeleton width={120} height={12} radius={6} />
            <Skeleton height={14} radius={7} />
            <Skeleton width={width} height={14} radius={7} />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: AVATAR_GAP, padding: SCREEN_MARGIN },
  lines: { flex: 1, gap: 10, paddingTop: 4 },
});
