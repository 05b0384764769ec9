import { differenceInDays } from 'date-fns/differenceInDays';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Challenge } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useLanguage } from '../../../hooks/useLanguage';
import { useIsLargeText } from '../../../styles';
import { sortTargets } from '../sortTargets';
import { ChallengeTarget } from './ChallengeTarget';
import { FractionBar } from './FractionBar';

const PADDING = 16;
const GAP = 8;

export function ChallengeCard({ challenge }: { challenge: Challenge }): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const language = useLanguage();
  const { position } = useDeviceLocation();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { title, targets, xpReward, endsAt } = challenge;
  const completedCount = targets.filter(target => target.isCompleted).length;
  const dayCount = Math.max(1, differenceInDays(endsAt, new Date()));
  // A partly visible fourth tile shows that the row scrolls.
  const tileWidth =
    ((width - 4 * PADDING - 2 * GAP) / (targets.length > 3 ? 3.25 : 3)) * Math.max(1, fontScale);

  return (
    <Card style={styles.card}>
      <View style={[styles.heading, isLargeText && styles.stacked]}>
        <View style={[styles.titles, !isLargeText && styles.inlineTitles]}>
          <AppText variant="overline" color="foregroundSecondary">
            {completedCount === targets.length
              ? t('challenge.completed')
              : t('challenge.overline', { count: dayCount })}
          </AppText>
          <AppText role="heading" variant="titleLarge">
            {title[language] ?? title.en}
          </AppText>
        </View>
        <Tag tone="accent" label={t('xpGain', { xp: xpReward })} />
      </View>
      <AppText color="foregroundSecondary">{t('challenge.rule')}</AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {sortTargets(targets, position).map(target => (
          <ChallengeTarget key={target.place.id} target={target} width={tileWidth} />
        ))}
      </ScrollView>
      <FractionBar value={completedCount} total={targets.length} label={t('challenge.progress')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  stacked: { flexDirection: 'column' },
  titles: { gap: 2 },
  inlineTitles: { flex: 1 },
  strip: { marginHorizontal: -PADDING },
  tiles: { gap: GAP, paddingHorizontal: PADDING },
});
