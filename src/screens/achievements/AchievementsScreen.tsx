import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshUser } from '../../api/baseQuery';
import { useSession } from '../../auth/useSession';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { LeaderboardTab } from './components/LeaderboardTab';
import { ProgressTab } from './components/ProgressTab';

const TABS = ['progress', 'leaderboard'] as const;

export function AchievementsScreen({
  navigation,
  route,
}: RootScreenProps<'Achievements'>): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const [tab, setTab] = useState<(typeof TABS)[number]>('progress');

  // A removal takes XP back without a notification.
  useEffect(() => {
    dispatch(refreshUser());
  }, [dispatch]);

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {user &&
        (tab === 'progress' ? (
          <ProgressTab
            user={user}
            openBadgeId={route.params?.badgeId}
            onOpenBadgeChange={badgeId => navigation.setParams({ badgeId })}
          />
        ) : (
          <LeaderboardTab user={user} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: 16, marginVertical: 4 } });
