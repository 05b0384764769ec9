import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiscoverItem } from '../../../api/generatedApi';
import { useProGate } from '../../../auth/useProGate';
import { LockedTile } from '../../../components/place/LockedTile';
import { MIN_TILE_HEIGHT, TILE_GAP } from '../gridLayout';
import { PhotoTile } from './PhotoTile';

interface GridTileProps {
  item: DiscoverItem;
}

/** Memoised, so that appending a page renders none of the existing tiles. */
export const GridTile = memo(function GridTileContent({ item }: GridTileProps): React.JSX.Element {
  const { navigate } = useNavigation();
  const { requirePro } = useProGate();
  return (
    <View role="listitem" style={styles.cell}>
      {item.locked ? (
        <LockedTile
          blurhash={item.blurhash}
          onPress={() => requirePro('lockedPlace', () => navigate('PlaceDetail', { placeId: item.placeId }))}
          style={styles.lockedTile}
        />
      ) : (
        <PhotoTile photo={item} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { padding: TILE_GAP / 2 },
  lockedTile: { height: MIN_TILE_HEIGHT },
});
