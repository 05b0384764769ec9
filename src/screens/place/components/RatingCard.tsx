import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { StarInput } from '../../../components/common/StarInput';
import { StatusTag } from '../../../components/place/StatusTag';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles, type Theme } from '../../../styles';
import { useOwnRating } from '../hooks/useOwnRating';
import { FailedWriteBanner } from './FailedWriteBanner';

interface RatingCardProps {
  place: Place;
}

export function RatingCard({ place }: RatingCardProps): React.JSX.Element {
  const { t } = useTranslation(['placeDetail', 'common']);
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { stars, queueEntry, ratePlace } = useOwnRating(place);
  const label = t(stars === null ? 'rating.prompt' : 'rating.own');

  return (
    <View style={styles.section}>
      <View style={styles.card}>
        {place.ratingAvg !== null && (
          <View accessible style={styles.average}>
            <AppText variant="headlineLarge">
              {t('common:rating.average', { rating: place.ratingAvg })}
            </AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {t('rating.count', { count: place.ratingCount })}
            </AppText>
          </View>
        )}
        <View style={styles.input}>
          <View style={styles.labelRow}>
            <AppText variant="labelLarge">{label}</AppText>
            {queueEntry && !queueEntry.error && <StatusTag status={isOnline ? 'sending' : 'queued'} />}
          </View>
          <StarInput label={label} value={stars} onChange={ratePlace} />
        </View>
      </View>
      <FailedWriteBanner title={t('writeFailed.rating')} entry={queueEntry} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.space8 },
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space8,
      padding: spacing.space8,
      borderRadius: radii.radius20,
      backgroundColor: colors.screenBackground,
    },
    average: { flexGrow: 1, alignItems: 'center' },
    input: { width: 220 },
    labelRow: {
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.space8,
      paddingHorizontal: spacing.space8,
    },
  });
