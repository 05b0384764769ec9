import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { SafetyBanner } from '../../../components/place/SafetyBanner';
import { useDistanceText } from '../../../hooks/useDistanceText';
import { useLanguage } from '../../../hooks/useLanguage';
import { getCountryName } from '../../../utils/getCountryName';
import { usePlaceMark } from '../hooks/usePlaceMark';
import { FailedWriteBanner } from './FailedWriteBanner';
import { PlaceFacts } from './PlaceFacts';
import { StatusBanner } from './StatusBanner';

interface PlaceOverviewProps {
  place: Place;
  savedAt: number | null;
}

export function PlaceOverview({ place, savedAt }: PlaceOverviewProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const distance = useDistanceText(place);
  const countryName = getCountryName(place.countryCode, useLanguage());
  const { isMarked: isSaved, queueEntry, toggleMark } = usePlaceMark(place, 'saved');

  return (
    <View style={styles.overview}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <CategoryLabel
            categoryId={place.categoryId}
            detail={distance ? t('distanceAway', { distance }) : countryName}
          />
          <AppText role="heading" variant="headlineLarge" maxFontSizeMultiplier={1.5}>
            {place.name}
          </AppText>
        </View>
        {place.status === 'approved' && (
          <IconButton
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            label={t(isSaved ? 'marks.unsave' : 'marks.save')}
            variant="tonal"
            color={isSaved ? 'accent' : 'foreground'}
            onPress={() => toggleMark(t(isSaved ? 'marks.unsaved' : 'marks.saved'))}
          />
        )}
      </View>
      <FailedWriteBanner title={t('writeFailed.mark')} entry={queueEntry} />
      <StatusBanner place={place} />
      <PlaceFacts place={place} />
      <SafetyBanner />
      <OfflineBanner savedAt={savedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
  titleRow: { flexDirection: 'row', gap: 8, alignItems: 'flex-start' },
  titles: { flex: 1, gap: 6 },
});
