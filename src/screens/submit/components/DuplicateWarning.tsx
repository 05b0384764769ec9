import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { TextLink } from '../../../components/common/TextLink';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Coordinates } from '../../../services/geo';
import { type Theme, useStyles } from '../../../styles';
import { getDistanceMeters } from '../../../utils/geo/distance';
import { useNearbyPlaces } from '../hooks/useNearbyPlaces';

interface DuplicateWarningProps {
  pin: Coordinates;
  onAddPhotos?: (placeId: string) => void;
}

export function DuplicateWarning({ pin, onAddPhotos }: DuplicateWarningProps): React.JSX.Element | null {
  const { t } = useTranslation('submit');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const styles = useStyles(createStyles);
  const places = useNearbyPlaces(pin);
  useAnnouncement(places.length > 0 ? t('duplicate.title') : undefined);
  if (places.length === 0) {
    return null;
  }
  return (
    <View style={styles.warning}>
      <View style={styles.row}>
        <Icon name="copy-outline" size={18} color="warning" />
        <AppText role="heading" variant="labelLarge" color="warning" style={styles.text}>
          {t('duplicate.title')}
        </AppText>
      </View>
      {places.map(({ id, name, categoryId, thumbnailUrl, lat, lng }) => (
        <View key={id} style={styles.card}>
          <View style={styles.row}>
            <PlaceCover categoryId={categoryId} uri={thumbnailUrl} style={styles.cover} />
            <View style={styles.text}>
              <AppText variant="labelLarge">{name}</AppText>
              <AppText variant="caption" color="foregroundSecondary">
                {t('duplicate.distance', { distance: formatDistance(getDistanceMeters(pin, { lat, lng })) })}
              </AppText>
            </View>
            <TextLink
              label={t('duplicate.view')}
              accessibilityLabel={t('duplicate.viewPlace', { name })}
              onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
            />
          </View>
          {onAddPhotos && (
            <Button
              label={t('duplicate.addPhotos')}
              icon="camera-outline"
              variant="tonal"
              size="small"
              onPress={() => onAddPhotos(id)}
            />
          )}
        </View>
      ))}
      <AppText variant="caption">{t('duplicate.message')}</AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    warning: {
      gap: spacing.space8,
      padding: spacing.space12,
      borderRadius: radii.radius20,
      backgroundColor: colors.warningContainer,
    },
    card: {
      gap: spacing.space8,
      padding: spacing.space8,
      borderRadius: radii.radius16,
      backgroundColor: colors.cardBackground,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.space10, paddingRight: spacing.space4 },
    cover: { width: 44, height: 44, borderRadius: radii.radius12 },
    text: { flex: 1 },
  });
