import React from 'react';
import { useWindowDimensions } from 'react-native';
import Sortable from 'react-native-sortables';
import { type FormPhoto, getPhotoKey } from '../../../offline/photos/photo';
import { useServices } from '../../../services/ServicesContext';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';

const ADD_TILE = 'add';
const MIN_WIDTH_FOR_FOUR_COLUMNS = 360;

type GridItem = FormPhoto | typeof ADD_TILE;

interface PhotoGridProps {
  photos: FormPhoto[];
  /** The first photo is the cover, and dragging changes the order. */
  isOrdered: boolean;
  isPicking: boolean;
  selectedPhotos: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  onPhotoPress: (photo: FormPhoto) => void;
  onAddPress: () => void;
}

export function PhotoGrid({
  photos,
  isOrdered,
  isPicking,
  selectedPhotos,
  onChange,
  onPhotoPress,
  onAddPress,
}: PhotoGridProps): React.JSX.Element {
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const items: GridItem[] = [...photos, ADD_TILE];
  const hasMixedYears = photos.some(photo => photo.takenYear !== photos[0].takenYear);

  function renderItem({ item, index }: { item: GridItem; index: number }): React.JSX.Element {
    if (item === ADD_TILE) {
      return (
        <Sortable.Handle mode="fixed-order">
          <AddPhotoTile isBusy={isPicking} onPress={onAddPress} />
        </Sortable.Handle>
      );
    }
    return (
      <Sortable.Handle>
        <PhotoTile
          photo={item}
          position={index + 1}
          isCover={isOrdered && index === 0}
          isSelected={selectedPhotos.includes(item)}
          showsYear={hasMixedYears}
          onPress={() => onPhotoPress(item)}
          onRemove={() => onChange(photos.filter(photo => photo !== item))}
        />
      </Sortable.Handle>
    );
  }

  return (
    <Sortable.Grid
      customHandle
      data={items}
      columns={isOrdered && width / fontScale >= MIN_WIDTH_FOR_FOUR_COLUMNS ? 4 : 3}
      columnGap={6}
      rowGap={6}
      sortEnabled={isOrdered}
      keyExtractor={item => (item === ADD_TILE ? item : getPhotoKey(item))}
      renderItem={renderItem}
      onDragStart={() => haptics.triggerHaptic('impactLight')}
      onDragEnd={({ data }) => onChange(data.filter(item => item !== ADD_TILE))}
    />
  );
}
