import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useStyles, type Theme } from '../../../styles';
import type { PhotoYear } from '../../../api/groupPhotosByYear';
import { PhotoButton } from './PhotoButton';

const MAX_TILE_COUNT = 3;

interface YearPhotosProps extends PhotoYear {
  placeId: string;
}

export function YearPhotos({ placeId, year, photos }: YearPhotosProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const styles = useStyles(createStyles);
  const overflowIndex = photos.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : -1;
  const isSingle = photos.length === 1;

  return (
    <>
      <View accessible style={styles.heading}>
        <AppText variant="titleMedium">{year}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {t('gallery.photoCount', { count: photos.length })}
        </AppText>
      </View>
      <View style={[styles.tiles, isSingle && styles.singleTile]}>
        {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
          <PhotoButton
            key={photo.id}
            placeId={placeId}
            photo={photo}
            uri={isSingle ? photo.url : photo.thumbnailUrl}
            label={
              index === overflowIndex
                ? t('gallery.morePhotos', { year })
                : t('gallery.photo', { year, author: photo.author.displayName })
            }
            style={index === 0 ? styles.firstTile : styles.tile}
          >
            {index === overflowIndex && (
              <View style={[StyleSheet.absoluteFill, styles.overflow]}>
                <AppText variant="titleMedium" color="onOverlay">
                  {t('gallery.moreCount', { total: photos.length - overflowIndex })}
                </AppText>
              </View>
            )}
          </PhotoButton>
        ))}
      </View>
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.space8 },
    tiles: {
      height: 84,
      flexDirection: 'row',
      gap: spacing.space4,
      overflow: 'hidden',
      borderRadius: radii.radius16,
    },
    // A photo across the whole row needs more height, or the crop would lose the building.
    singleTile: { height: 132 },
    firstTile: { flex: 1.6 },
    tile: { flex: 1 },
    overflow: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overlayFill },
  });
