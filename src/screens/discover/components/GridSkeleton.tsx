import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common/Skeleton';
import { useStyles, type Theme } from '../../../styles';
import { GRID_MARGIN, TILE_GAP } from '../gridLayout';

const TILE_HEIGHTS_BY_COLUMN = [
  [244, 170, 226],
  [176, 226, 244],
];

export function GridSkeleton(): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid}>
      {TILE_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {heights.map(height => (
            <Skeleton key={height} height={height} style={styles.tile}>
              <View style={[styles.bar, styles.year]} />
              <View style={[styles.bar, styles.name]} />
              <View style={[styles.bar, styles.detail]} />
            </Skeleton>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', gap: TILE_GAP, paddingHorizontal: GRID_MARGIN, paddingTop: TILE_GAP / 2 },
    column: { flex: 1, gap: TILE_GAP },
    tile: { gap: spacing.space6, padding: spacing.space10, borderRadius: radii.radius20 },
    bar: { height: 11, borderRadius: radii.radiusFull, backgroundColor: colors.separator },
    year: { width: 60, height: 24, marginBottom: 'auto' },
    name: { width: '72%' },
    detail: { width: '40%' },
  });
