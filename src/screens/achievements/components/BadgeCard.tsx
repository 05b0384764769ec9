import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Badge, BadgeId } from '../../../api/generatedApi';
import { BadgeArtwork } from '../../../components/achievements/BadgeArtwork';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { BadgeSheet } from './BadgeSheet';

const MIN_TILE_WIDTH = 76;
const HORIZONTAL_PADDING = 56;

export interface BadgeSelection {
  openBadgeId: BadgeId | undefined;
  onOpenBadgeChange(badgeId: BadgeId | undefined): void;
}

export function BadgeCard({
  badges,
  openBadgeId,
  onOpenBadgeChange,
}: BadgeSelection & { badges: Badge[] }): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const { width, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const openBadge = badges.find(badge => badge.id === openBadgeId);
  const columnCount = Math.max(2, Math.floor((width - HORIZONTAL_PADDING) / (MIN_TILE_WIDTH * fontScale)));
  const earnedBadges = badges.filter(badge => badge.earnedAt);
  const sortedBadges = [...earnedBadges, ...badges.filter(badge => !badge.earnedAt)];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="titleLarge">
          {t('badgeList.title')}
        </AppText>
        <AppText variant="labelLarge" color="accent">
          {t('fraction', { value: earnedBadges.length, total: badges.length })}
        </AppText>
      </View>
      <View style={styles.grid}>
        {sortedBadges.slice(0, isExpanded ? undefined : columnCount).map(badge => {
          const { id, progress, target, earnedAt } = badge;
          const name = t(`badges.${id}.name`);
          const label = earnedAt
            ? t('badgeList.earnedLabel', { name })
            : t('badgeList.progressLabel', { name, value: progress, total: target });
          return (
            <PressableScale
              key={id}
              aria-label={label}
              onPress={() => onOpenBadgeChange(id)}
              style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
            >
              <BadgeArtwork badgeId={id} isEarned={earnedAt !== null} />
              <AppText variant="caption" color={earnedAt ? 'foreground' : 'foregroundSecondary'} isCentered>
                {name}
              </AppText>
              {!earnedAt && progress > 0 && (
                <ProgressBar progress={progress / target} label={label} height={4} style={styles.progress} />
              )}
            </PressableScale>
          );
        })}
      </View>
      <Button
        label={t(isExpanded ? 'badgeList.showFewer' : 'badgeList.showAll')}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="tonal"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => onOpenBadgeChange(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14, marginHorizontal: -4 },
  tile: { alignItems: 'center', gap: 6 },
  progress: { width: 44, alignSelf: 'center' },
});
