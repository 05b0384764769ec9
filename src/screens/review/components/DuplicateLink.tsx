import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NearbyPlace } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';

export function DuplicateLink({ place }: { place: NearbyPlace }): React.JSX.Element {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { id, name, categoryId, cover, distanceMeters } = place;
  return (
    <ListRow
      leading={
        <PlaceCover
          categoryId={categoryId}
          uri={cover?.thumbnailUrl}
          blurhash={cover?.blurhash}
          style={styles.cover}
        />
      }
      title={t('queue.duplicate')}
      titleVariant="labelLarge"
      color="warning"
      subtitle={
        <AppText>{t('detail.duplicate', { distance: formatDistance(distanceMeters), name })}</AppText>
      }
      onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
      style={styles.row}
    />
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      paddingVertical: spacing.space8,
      paddingLeft: spacing.space8,
      paddingRight: spacing.space16,
      borderRadius: radii.radius20,
      backgroundColor: colors.warningContainer,
    },
    cover: { width: 60, height: 52, borderRadius: radii.radius12 },
  });
