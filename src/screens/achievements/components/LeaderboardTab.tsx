import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGetLeaderboardQuery, type LeaderboardEntry } from '../../../api/generatedApi';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { RowGroup } from '../../../components/common/RowGroup';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import type { SessionUser } from '../../../store/sessionSlice';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { LIST_OVERLAP, OwnRank } from './OwnRank';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankRow } from './RankRow';

const PERIODS = ['weekly', 'allTime'] as const;

export function LeaderboardTab({ user }: { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const navigation = useNavigation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('weekly');
  const query = useCachedQuery(
    `leaderboard/${period}`,
    useGetLeaderboardQuery({ period }, { refetchOnMountOrArgChange: true }),
  );
  const openProfile = (entry: LeaderboardEntry): void =>
    navigation.navigate('MemberProfile', { userId: entry.user.id });

  return (
    <>
      <View role="radiogroup" aria-label={t('leaderboard.period')} style={styles.periods}>
        {PERIODS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`leaderboard.${value}`)}
            isSelected={value === period}
            onPress={() => setPeriod(value)}
          />
        ))}
      </View>
      <QueryBoundary
        query={query}
        skeleton={<LeaderboardSkeleton />}
        errorTitle={t('leaderboard.errorTitle')}
        isEmpty={leaderboard => leaderboard.items.length === 0}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t('leaderboard.emptyTitle')}
            message={t('leaderboard.emptyMessage')}
          />
        }
      >
        {leaderboard => (
          <>
            <ScrollView key={period} contentContainerStyle={styles.content}>
              <OfflineBanner savedAt={query.savedAt} />
              <Podium entries={leaderboard.items} onPress={openProfile} />
              {leaderboard.items.length > PODIUM_SIZE && (
                <Card padding="rows">
                  <RowGroup>
                    {leaderboard.items.slice(PODIUM_SIZE).map(entry => (
                      <RankRow
                        key={entry.user.id}
                        rank={entry.rank}
                        user={entry.user}
                        title={entry.user.displayName}
                        subtitle={t('level.name', { level: entry.level })}
                        xp={entry.xp}
                        onPress={() => openProfile(entry)}
                      />
                    ))}
                  </RowGroup>
                </Card>
              )}
            </ScrollView>
            <OwnRank leaderboard={leaderboard} user={user} />
          </>
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: LIST_OVERLAP + 12 },
});
