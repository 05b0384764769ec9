import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function ListSkeleton({ rowCount = 5, rowHeight = 84 }: ListSkeletonProps): React.JSX.Element {
  const { radii } = useTheme();
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} radius={radii.radius24} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 } });
