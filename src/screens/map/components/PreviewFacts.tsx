import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { RatingLabel } from '../../../components/common/RatingLabel';
import { ConditionIcon } from '../../../components/place/ConditionIcon';
import { useDistanceText } from '../../../hooks/useDistanceText';

interface PreviewFactsProps {
  place: PlaceSummary;
}

export function PreviewFacts({ place }: PreviewFactsProps): React.JSX.Element {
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

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  condition: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
