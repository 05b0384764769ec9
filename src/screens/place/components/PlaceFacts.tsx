import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { RatingLabel } from '../../../components/common/RatingLabel';
import { ConditionIcon } from '../../../components/place/ConditionIcon';
import { useStyles, type Theme } from '../../../styles';

interface PlaceFactsProps {
  place: Place;
}

export function PlaceFacts({ place }: PlaceFactsProps): React.JSX.Element {
  const { t } = useTranslation(['placeDetail', 'place']);
  const styles = useStyles(createStyles);
  const isRated = place.ratingAvg !== null;
  const facts = [
    {
      label: t(isRated ? 'facts.rating' : 'facts.noRatings'),
      value: isRated ? (
        <RatingLabel ratingAvg={place.ratingAvg} ratingCount={place.ratingCount} variant="titleMedium" />
      ) : (
        <Icon name="star-outline" size={17} color="outline" />
      ),
    },
    {
      label: t('place:labels.condition'),
      value: (
        <>
          <ConditionIcon condition={place.condition} />
          <AppText variant="titleMedium">{t(`place:conditions.${place.condition}`)}</AppText>
        </>
      ),
    },
    {
      label: t('facts.abandoned'),
      value: <AppText variant="titleMedium">{place.yearAbandoned ?? t('facts.unknownYear')}</AppText>,
    },
  ];

  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.divided]}>
          <View style={styles.value}>{value}</View>
          <AppText variant="caption" color="foregroundSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.space12,
      paddingVertical: spacing.space12,
      borderWidth: 1,
      borderRadius: radii.radius20,
      borderColor: colors.separator,
    },
    fact: { flexGrow: 1, alignItems: 'center', gap: spacing.space2, paddingHorizontal: spacing.space6 },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.separator },
    value: { minHeight: 21, flexDirection: 'row', alignItems: 'center', gap: spacing.space6 },
  });
