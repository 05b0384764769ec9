import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';

const CONTENT_HEIGHTS = [196, 96, 132];

export function FeedSkeleton(): React.JSX.Element {
  return (
    <>
      {CONTENT_HEIGHTS.map(height => (
        <Card key={height} padding="compact" style={styles.card}>
          <View style={styles.header}>
            <Skeleton width={36} height={36} radius={18} />
            <View style={styles.lines}>
              <Skeleton width={120} height={12} radius={6} />
              <Skeleton width={84} height={10} radius={5} />
            </View>
          </View>
          <Skeleton height={height} radius={16} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: 16, marginBottom: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { gap: 6 },
});
