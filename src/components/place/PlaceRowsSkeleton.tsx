import React from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { placeRowStyles } from './PlaceRow';

const NAME_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

/** Stands in for several `PlaceRow` elements. It needs a card or a sheet behind it. */
export function PlaceRowsSkeleton(): React.JSX.Element {
  return (
    <RowGroup>
      {NAME_WIDTHS.map(nameWidth => (
        <View key={nameWidth} style={styles.row}>
          <Skeleton style={placeRowStyles.thumbnail} />
          <View style={styles.text}>
            <Skeleton width={nameWidth} height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 10 },
});
