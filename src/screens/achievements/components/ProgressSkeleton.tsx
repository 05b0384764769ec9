import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';

export function ProgressSkeleton(): React.JSX.Element {
  return (
    <>
      <Card style={styles.card}>
        <Skeleton width={90} />
        <View style={styles.row}>
          {Array.from({ length: 4 }, (_, index) => (
            <Skeleton key={index} width={60} height={70} radius={13} style={styles.badge} />
          ))}
        </View>
        <Skeleton height={36} radius={18} />
      </Card>
      <Card style={styles.card}>
        <Skeleton width={140} />
        <View style={styles.row}>
          {Array.from({ length: 3 }, (_, index) => (
            <Skeleton key={index} width="31%" height={124} radius={16} />
          ))}
        </View>
        <Skeleton height={8} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, marginBottom: 12 },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  badge: { borderTopLeftRadius: 30, borderTopRightRadius: 30 },
});
