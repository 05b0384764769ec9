import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { canCompareYears, groupPhotosByYear } from '../../../api/groupPhotosByYear';
import { usePlaceNavigation } from '../hooks/usePlaceNavigation';
import { TimelineRow } from './TimelineRow';
import { YearPhotos } from './YearPhotos';

const INITIAL_YEAR_COUNT = 4;

interface YearGalleryProps {
  place: Place;
}

export function YearGallery({ place }: YearGalleryProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const { openThenAndNow } = usePlaceNavigation(place.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const years = groupPhotosByYear(place.photos);
  const visibleYears = isExpanded ? years : years.slice(0, INITIAL_YEAR_COUNT);
  const compareAction = canCompareYears(place.photos)
    ? { label: t('gallery.compare'), onPress: openThenAndNow }
    : undefined;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('gallery.title')} action={compareAction} />
      <View>
        {years.length === 0 && <AppText color="foregroundSecondary">{t('gallery.empty')}</AppText>}
        {visibleYears.map(({ year, photos }, index) => (
          <TimelineRow key={year} isFirst={index === 0} isLast={index === visibleYears.length - 1}>
            <YearPhotos placeId={place.id} year={year} photos={photos} />
          </TimelineRow>
        ))}
      </View>
      {visibleYears.length < years.length && (
        <Button
          label={t('gallery.showAllYears')}
          variant="tonal"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 12 } });
