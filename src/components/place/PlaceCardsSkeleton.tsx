import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';

const CARD_COUNT = 5;

/** Stands for a list of cards that each have a cover, a title and a tag. */
export function PlaceCardsSkeleton(): React.JSX.Element {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} padding="compact" style={styles.card}>
          <Skeleton width={72} height={72} radius={16} />
          <View style={styles.text}>
            <Skeleton width="70%" />
            <Skeleton width="50%" height={12} />
            <Skeleton width={88} height={22} radius={11} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingHorizontal: 16, paddingVertical: 4 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 8 },
});
