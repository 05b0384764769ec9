import React from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { Skeleton } from '../../../components/common/Skeleton';

const STEP_HEIGHTS = [146, 180, 146];

export function LeaderboardSkeleton(): React.JSX.Element {
  return (
    <>
      <View style={styles.podium}>
        {STEP_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} radius={16} style={styles.step} />
        ))}
      </View>
      <ListSkeleton rowCount={6} rowHeight={60} />
    </>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: 16, paddingVertical: 4 },
  step: { flex: 1, borderTopLeftRadius: 57, borderTopRightRadius: 57 },
});
