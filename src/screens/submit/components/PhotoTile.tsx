import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Photo } from '../../../components/common/Photo';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';
import { type FormPhoto, getPhotoUri } from '../../../offline/photos/photo';
import { useServices } from '../../../services/ServicesContext';
import { type Theme, useStyles } from '../../../styles';

interface PhotoTileProps {
  photo: FormPhoto;
  /** Starts at 1. */
  position: number;
  isCover: boolean;
  isSelected: boolean;
  showsYear: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  position,
  isCover,
  isSelected,
  showsYear,
  onPress,
  onRemove,
}: PhotoTileProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const { files } = useServices();
  const styles = useStyles(createStyles);
  const year = photo.takenYear;
  const datedLabelKey = isCover ? 'photos.coverTile' : 'photos.tile';
  return (
    <View>
      <PressableScale
        aria-label={t(year === null ? 'photos.undatedTile' : datedLabelKey, { position, year })}
        aria-expanded={isSelected}
        haptic="selection"
        onPress={onPress}
      >
        <Photo uri={getPhotoUri(files, photo)} style={styles.photo}>
          {isCover && <Tag label={t('photos.cover')} tone="overlay" />}
          {showsYear &&
            (year === null ? (
              <Tag label={t('photos.undated')} tone="warning" />
            ) : (
              <Tag label={String(year)} tone="overlay" />
            ))}
        </Photo>
        {isSelected && <View style={styles.selection} />}
      </PressableScale>
      <IconButton
        icon="close"
        label={t('photos.remove', { position })}
        variant="overlay"
        size={24}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    photo: {
      aspectRatio: 1,
      justifyContent: 'flex-end',
      alignItems: 'flex-start',
      gap: spacing.space2,
      padding: spacing.space4,
      borderRadius: radii.radius16,
    },
    selection: {
      position: 'absolute',
      inset: 0,
      borderWidth: 3,
      borderColor: colors.accent,
      borderRadius: radii.radius16,
    },
    remove: { position: 'absolute', top: spacing.space4, right: spacing.space4 },
  });
