import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';
import { PHOTO_HEIGHT } from './PhotoStrip';

const VALUE_WIDTHS = ['50%', '35%', '30%', '15%'] as const;

export function DetailSkeleton(): React.JSX.Element {
  return (
    <View style={styles.content}>
      <Skeleton height={PHOTO_HEIGHT} radius={20} />
      <Card padding="rows">
        {VALUE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={72} height={14} />
            <Skeleton width={width} height={14} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: 16, paddingTop: 4 },
  row: { height: 46, flexDirection: 'row', alignItems: 'center', gap: 24 },
});
