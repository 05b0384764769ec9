import { Portal } from '@gorhom/portal';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo as PlacePhoto } from '../../../api/generatedApi';
import { Button } from '../../../components/common/Button';
import { Photo } from '../../../components/common/Photo';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';
import { ZoomablePager } from '../../../components/viewer/ZoomablePager';
import { useStyles, type Theme } from '../../../styles';

export const PHOTO_HEIGHT = 190;
const MARGIN = 16;
const TILE_WIDTH_SHARE = 0.72;

interface PhotoStripProps {
  photos: PlacePhoto[];
  rejectedIds?: string[];
  /** Without it, the photos can only be viewed. */
  onToggleRejection?: (photoId: string) => void;
}

export function PhotoStrip({
  photos,
  rejectedIds = [],
  onToggleRejection,
}: PhotoStripProps): React.JSX.Element | null {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const tileWidth = photos.length > 1 ? width * TILE_WIDTH_SHARE : width - 2 * MARGIN;
  const images = photos.map((photo, index) => ({
    ...photo,
    position: index + 1,
    isRejected: rejectedIds.includes(photo.id),
    label: t('photos.label', { position: index + 1, year: photo.takenYear }),
  }));
  const openImage = images.find(image => image.id === openPhotoId);

  function renderDecisionButton({ id, position, isRejected }: (typeof images)[number]): React.ReactNode {
    return (
      onToggleRejection && (
        <Button
          label={t(isRejected ? 'photos.keepShort' : 'photos.rejectShort')}
          accessibilityLabel={t(isRejected ? 'photos.keep' : 'photos.reject', { position })}
          icon={isRejected ? 'arrow-undo-outline' : 'close'}
          variant={isRejected ? 'floating' : 'overlay'}
          size="small"
          onPress={() => onToggleRejection(id)}
        />
      )
    );
  }

  if (images.length === 0) {
    return null;
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {images.map(image => (
          <View key={image.id} style={{ width: tileWidth }}>
            <PressableScale aria-label={image.label} onPress={() => setOpenPhotoId(image.id)}>
              <Photo
                uri={image.url}
                blurhash={image.blurhash}
                style={[styles.photo, image.isRejected && styles.rejected]}
              />
              <View style={styles.tags}>
                <Tag
                  tone="overlay"
                  label={t('photos.counter', {
                    position: image.position,
                    total: images.length,
                    year: image.takenYear,
                  })}
                />
                {image.isRejected && <Tag tone="error" label={t('photos.rejected')} />}
              </View>
            </PressableScale>
            <View style={styles.tileAction}>{renderDecisionButton(image)}</View>
          </View>
        ))}
      </ScrollView>
      {openImage && (
        <Portal>
          <ZoomablePager
            images={images}
            imageId={openImage.id}
            onImageChange={setOpenPhotoId}
            onClose={() => setOpenPhotoId(undefined)}
          >
            <View style={styles.pagerAction}>
              {openImage.isRejected && (
                <Tag tone="error" label={t('photos.rejected')} style={styles.pagerTag} />
              )}
              {renderDecisionButton(openImage)}
            </View>
          </ZoomablePager>
        </Portal>
      )}
    </>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -MARGIN },
    tiles: { gap: spacing.space8, paddingHorizontal: MARGIN },
    photo: { height: PHOTO_HEIGHT, borderRadius: radii.radius20 },
    rejected: { opacity: 0.35 },
    tags: {
      position: 'absolute',
      top: spacing.space8,
      left: spacing.space8,
      flexDirection: 'row',
      gap: spacing.space4,
    },
    tileAction: { position: 'absolute', right: spacing.space8, bottom: spacing.space8, maxWidth: '90%' },
    pagerTag: { alignSelf: 'center' },
    pagerAction: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space8,
      padding: spacing.space12,
    },
  });
