import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { IconButton } from '../../../components/common/IconButton';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { Screen } from '../../../components/layout/Screen';
import { SubscriptionCard } from '../../../components/pro/SubscriptionCard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { SessionUser } from '../../../store/sessionSlice';
import { useCoverScroll } from '../hooks/useCoverScroll';
import { useMemberProfile } from '../hooks/useMemberProfile';
import { ProfileCard } from './ProfileCard';
import { ProfileCounts } from './ProfileCounts';
import { ProfileCover } from './ProfileCover';
import { ProfileSettings } from './ProfileSettings';

/** Only the cover and the counts need the server. The rest comes from the session and works offline. */
export function OwnProfile({ user }: { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { isCollapsed, onScroll } = useCoverScroll();
  const { data: profile, error, savedAt, refetch } = useMemberProfile(user.id);

  return (
    <Screen edges={[]} statusBarStyle={isCollapsed ? undefined : 'light-content'}>
      <HeroHeader title={user.displayName} isOpaque={isCollapsed}>
        <IconButton
          icon="eye-outline"
          label={t('card.viewPublicProfile')}
          variant={isCollapsed ? 'plain' : 'overlay'}
          onPress={() => navigation.navigate('MemberProfile', { userId: user.id })}
        />
      </HeroHeader>
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <ProfileCover image={profile?.cover} />
        <View style={styles.content}>
          <ProfileCard
            member={user}
            action={
              <Button
                label={t('edit.title')}
                icon="create-outline"
                variant="tonal"
                size="small"
                onPress={() => navigation.navigate('EditProfile')}
              />
            }
          >
            <ProfileCounts profile={profile} />
          </ProfileCard>
          <OfflineBanner savedAt={savedAt} />
          {isOnline && !profile && <ErrorBanner error={error} onRetry={refetch} />}
          {user.isSuspended && (
            <Banner tone="warning" title={t('suspended.title')} message={t('suspended.message')} />
          )}
          <SubscriptionCard />
          <ProfileSettings user={user} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingHorizontal: 16, paddingBottom: 16 } });
