import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MemberProfile } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { Banner } from '../../../components/common/Banner';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { Screen } from '../../../components/layout/Screen';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useContributions, type ContributionType } from '../hooks/useContributions';
import { useCoverScroll } from '../hooks/useCoverScroll';
import { useUnblockMember } from '../hooks/useUnblockMember';
import { ContributionItem, ITEM_MARGIN } from './ContributionItem';
import { ContributionStatus } from './ContributionStatus';
import { EarnedBadges } from './EarnedBadges';
import { MemberMenu } from './MemberMenu';
import { ProfileCard } from './ProfileCard';
import { ProfileCounts } from './ProfileCounts';
import { ProfileCover } from './ProfileCover';

const CONTRIBUTION_TYPES: ContributionType[] = ['photos', 'places'];
const COLUMN_COUNT = 3;
const LIST_PADDING = 16 - ITEM_MARGIN;

interface PublicProfileProps {
  profile: MemberProfile;
  savedAt: number | null;
}

export function PublicProfile({ profile, savedAt }: PublicProfileProps): React.JSX.Element {
  const { t } = useTranslation('profile');
  const insets = useSafeAreaInsets();
  const isOwnProfile = useSession().user?.id === profile.id;
  const isBlocked = useBlockedUserIds().has(profile.id);
  const unblockMember = useUnblockMember();
  const { isCollapsed, onScroll } = useCoverScroll();
  const [type, setType] = useState<ContributionType>('photos');
  const contributions = useContributions(profile.id, type);

  const header = (
    <View style={styles.header}>
      <ProfileCover image={isBlocked ? null : profile.cover} />
      <View style={styles.summary}>
        <ProfileCard member={profile}>
          <ProfileCounts profile={profile} />
        </ProfileCard>
        <OfflineBanner savedAt={savedAt} />
        {isBlocked ? (
          <Banner
            tone="neutral"
            icon="ban-outline"
            title={t('member.blockedTitle')}
            message={t('member.blockedMessage')}
            action={{ label: t('block.unblock'), onPress: () => unblockMember(profile) }}
          />
        ) : (
          <>
            {profile.badgeIds.length > 0 && <EarnedBadges badgeIds={profile.badgeIds} />}
            <SegmentedControl
              label={t('member.contributions')}
              options={CONTRIBUTION_TYPES.map(value => ({ value, label: t(`member.tabs.${value}`) }))}
              value={type}
              onChange={setType}
            />
          </>
        )}
      </View>
    </View>
  );

  return (
    <Screen edges={[]} statusBarStyle={isCollapsed ? undefined : 'light-content'}>
      <HeroHeader title={profile.displayName} isOpaque={isCollapsed}>
        {!isOwnProfile && (
          <MemberMenu
            member={profile}
            canBlock={!isBlocked}
            buttonVariant={isCollapsed ? 'plain' : 'overlay'}
          />
        )}
      </HeroHeader>
      <FlashList
        data={isBlocked ? [] : contributions.items}
        numColumns={COLUMN_COUNT}
        overrideItemLayout={(layout, item) => {
          layout.span = 'locked' in item ? COLUMN_COUNT : 1;
        }}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <ContributionItem item={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          isBlocked ? null : <ContributionStatus contributions={contributions} type={type} />
        }
        onEndReached={contributions.loadNextPage}
        onScroll={onScroll}
        contentContainerStyle={{
          paddingHorizontal: LIST_PADDING,
          paddingBottom: insets.bottom + LIST_PADDING,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -LIST_PADDING },
  summary: { gap: 10, paddingHorizontal: 16, paddingBottom: 8 },
});
