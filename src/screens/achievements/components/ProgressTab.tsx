import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListBadgesQuery, useListChallengesQuery } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import type { SessionUser } from '../../../store/sessionSlice';
import { BadgeCard, type BadgeSelection } from './BadgeCard';
import { ChallengeCard } from './ChallengeCard';
import { LevelCard } from './LevelCard';
import { ProgressSkeleton } from './ProgressSkeleton';

export function ProgressTab({
  user,
  ...selection
}: BadgeSelection & { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const insets = useSafeAreaInsets();
  const badges = useCachedQuery('badges', useListBadgesQuery(undefined, { refetchOnMountOrArgChange: true }));
  const challenges = useCachedQuery(
    'challenges',
    useListChallengesQuery(undefined, { refetchOnMountOrArgChange: true }),
  );
  const query = {
    data: badges.data && challenges.data && { badges: badges.data.items, challenges: challenges.data.items },
    error: badges.error ?? challenges.error,
    isFetching: badges.isFetching || challenges.isFetching,
    refetch: () => Promise.all([badges.refetch(), challenges.refetch()]),
  };
  const savedAt = badges.savedAt ?? challenges.savedAt;

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
      <OfflineBanner savedAt={savedAt} />
      <LevelCard user={user} />
      <QueryBoundary query={query} errorTitle={t('errorTitle')} skeleton={<ProgressSkeleton />}>
        {data => (
          <>
            <BadgeCard badges={data.badges} {...selection} />
            {data.challenges.map(challenge => (
              <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
            {data.challenges.length === 0 && (
              <Banner
                tone="neutral"
                icon="trophy-outline"
                title={t('challenge.emptyTitle')}
                message={t('challenge.emptyMessage')}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingTop: 8 },
});
