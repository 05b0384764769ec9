import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { RatingLabel } from '../../../components/common/RatingLabel';
import { Tag } from '../../../components/common/Tag';
import { ConditionIcon } from '../../../components/place/ConditionIcon';
import { useDistanceText } from '../../../hooks/useDistanceText';

interface PlaceProps {
  place: PlaceSummary;
}

export function PreviewFacts({ place }: PlaceProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const distanceText = useDistanceText(place);
  return (
    <View style={styles.facts}>
      <RatingLabel ratingAvg={place.ratingAvg} ratingCount={place.ratingCount} />
      <View style={styles.condition}>
        <ConditionIcon condition={place.condition} color="foregroundSecondary" />
        <AppText color="foregroundSecondary" style={styles.text}>
          {[t(`conditions.${place.condition}`), distanceText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

export function PhotoCountTag({ place }: PlaceProps): React.JSX.Element | null {
  const { t } = useTranslation('map');
  const { photoCount: count, firstPhotoYear: firstYear, lastPhotoYear: lastYear } = place;
  if (count === 0) {
    return null;
  }
  const label =
    firstYear === lastYear
      ? t('preview.photosInYear', { count, year: firstYear })
      : t('preview.photosInYears', { count, firstYear, lastYear });
  return <Tag tone="overlay" icon="images-outline" label={label} style={styles.tag} />;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  condition: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  tag: { position: 'absolute', top: 12, left: 12, maxWidth: '75%' },
});
