import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStyles, type Theme } from '../../styles';
import { Photo } from '../common/Photo';
import { PressableScale } from '../common/PressableScale';
import type { PagerImage } from './PagerPage';

const ITEM_WIDTH = 44;

interface FilmStripProps {
  images: readonly PagerImage[];
  selectedIndex: number;
  onSelect: (imageId: string) => void;
}

export function FilmStrip({ images, selectedIndex, onSelect }: FilmStripProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlatList<PagerImage>>(null);

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      data={images}
      extraData={selectedIndex}
      getItemLayout={(_images, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      onContentSizeChange={() =>
        listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false })
      }
      renderItem={({ item: image, index }) => (
        <PressableScale
          role="radio"
          aria-label={image.label}
          aria-checked={index === selectedIndex}
          haptic="selection"
          onPress={() => onSelect(image.id)}
          style={[styles.item, index === selectedIndex && styles.selectedItem]}
        >
          <Photo uri={image.thumbnailUrl} blurhash={image.blurhash} style={styles.thumbnail} />
        </PressableScale>
      )}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    list: { flexGrow: 0 },
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.space10 },
    item: {
      width: ITEM_WIDTH,
      height: 48,
      borderWidth: 2,
      borderRadius: radii.radius8 + 2,
      borderColor: colors.transparent,
      opacity: 0.55,
    },
    selectedItem: { width: 62, marginHorizontal: spacing.space4, borderColor: colors.onOverlay, opacity: 1 },
    thumbnail: { flex: 1, borderRadius: radii.radius8 },
  });
