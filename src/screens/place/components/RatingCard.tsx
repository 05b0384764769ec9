import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { StarInput } from '../../../components/common/StarInput';
import { StatusTag } from '../../../components/place/StatusTag';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MIN_TOUCH_SIZE, useIsNarrowWindow, useStyles, type Theme } from '../../../styles';
import { useOwnRating } from '../hooks/useOwnRating';
import { FailedWriteBanner } from './FailedWriteBanner';

const STAR_ROW_WIDTH = 5 * MIN_TOUCH_SIZE;

interface RatingCardProps {
  place: Place;
}

export function RatingCard({ place }: RatingCardProps): React.JSX.Element {
  const { t } = useTranslation(['placeDetail', 'common']);
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { stars, queueEntry, ratePlace } = useOwnRating(place);
  const isStacked = useIsNarrowWindow() || place.ratingAvg === null;
  const label = t(stars === null ? 'rating.prompt' : 'rating.own');

  return (
    <View style={styles.section}>
      <View style={[styles.card, isStacked && styles.stackedCard]}>
        {place.ratingAvg !== null && (
          <View accessible style={[styles.average, !isStacked && styles.dividedAverage]}>
            <AppText variant="headlineLarge">
              {t('common:rating.average', { rating: place.ratingAvg })}
            </AppText>
            <AppText variant="caption" color="foregroundSecondary" isCentered>
              {t('rating.count', { count: place.ratingCount })}
            </AppText>
          </View>
        )}
        <View>
          <AppText variant="labelLarge" isCentered={isStacked} style={styles.label}>
            {label}
          </AppText>
          <StarInput label={label} value={stars} onChange={ratePlace} />
        </View>
      </View>
      {queueEntry && !queueEntry.error && <StatusTag status={isOnline ? 'sending' : 'queued'} />}
      <FailedWriteBanner title={t('writeFailed.rating')} entry={queueEntry} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.space8 },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      padding: spacing.space8,
      borderRadius: radii.radius20,
      backgroundColor: colors.screenBackground,
    },
    stackedCard: { flexDirection: 'column', paddingTop: spacing.space12 },
    average: { alignItems: 'center' },
    dividedAverage: { flex: 1, borderRightWidth: 1, borderRightColor: colors.separator },
    label: { maxWidth: STAR_ROW_WIDTH, paddingHorizontal: spacing.space8, paddingTop: spacing.space6 },
  });
