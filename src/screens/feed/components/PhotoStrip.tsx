import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FeedItem } from '../../../api/generatedApi';
import { Photo } from '../../../components/common/Photo';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';

interface PhotoStripProps {
  item: FeedItem;
  onPhotoPress(photoId: string): void;
}

export function PhotoStrip({
  item: { place, photos, photoCount },
  onPhotoPress,
}: PhotoStripProps): React.JSX.Element {
  const { t } = useTranslation('feed');
  const isSingle = photos.length === 1;
  const remainingCount = photoCount - photos.length;
  return (
    <View style={[styles.strip, isSingle && styles.single]}>
      {photos.map(photo => (
        <PressableScale
          key={photo.id}
          aria-label={t('photo', { name: place.name, year: photo.takenYear })}
          onPress={() => onPhotoPress(photo.id)}
          style={styles.tile}
        >
          <Photo
            uri={isSingle ? photo.url : photo.thumbnailUrl}
            blurhash={photo.blurhash}
            style={styles.tile}
          >
            <Tag label={String(photo.takenYear)} tone="overlay" style={styles.year} />
          </Photo>
        </PressableScale>
      ))}
      {remainingCount > 0 && (
        <Tag
          label={t('morePhotos', { total: remainingCount })}
          tone="overlay"
          style={styles.remainingCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 132, flexDirection: 'row', gap: 3, overflow: 'hidden', borderRadius: 16 },
  single: { height: 196 },
  tile: { flex: 1 },
  year: { position: 'absolute', top: 8, left: 8 },
  remainingCount: { position: 'absolute', right: 8, bottom: 8, pointerEvents: 'none' },
});
