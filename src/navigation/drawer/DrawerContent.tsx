import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProGate } from '../../auth/useProGate';
import { useSession } from '../../auth/useSession';
import { useSignInGate } from '../../auth/useSignInGate';
import { AppText } from '../../components/common/AppText';
import { ProTag } from '../../components/common/ProTag';
import { Separator } from '../../components/common/Separator';
import { PendingSubmissionCount } from '../../screens/submissions/PendingSubmissionCount';
import { DrawerRow } from './DrawerRow';
import { MemberHeader } from './MemberHeader';
import { ProCard } from './ProCard';
import { ReviewQueueRow } from './ReviewQueueRow';
import { VisitorHeader } from './VisitorHeader';
import { VisitorSettings } from './VisitorSettings';

type DrawerRouteName =
  | 'Achievements'
  | 'MySubmissions'
  | 'OfflineRegions'
  | 'Profile'
  | 'ReviewQueue'
  | 'SafetyNotice'
  | 'SavedPlaces'
  | 'Subscription';

export function DrawerContent({ onClose }: { onClose(): void }): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { user, isPro, isReviewer } = useSession();
  const { requireSignIn } = useSignInGate();
  const { requirePro } = useProGate();

  function openRoute(name: DrawerRouteName): void {
    onClose();
    navigation.navigate(name);
  }

  const openSubscription = (): void => (isPro ? openRoute('Subscription') : requirePro('general'));

  return (
    <ScrollView
      aria-hidden={!isOpen}
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 12 },
      ]}
    >
      {user ? <MemberHeader user={user} /> : <VisitorHeader onSignIn={() => requireSignIn('general')} />}
      <View style={styles.rows}>
        {user && (
          <>
            <DrawerRow
              icon="person-outline"
              title={t('drawer.profile')}
              onPress={() => openRoute('Profile')}
            />
            <DrawerRow
              icon="trophy-outline"
              title={t('drawer.achievements')}
              onPress={() => openRoute('Achievements')}
            />
            <DrawerRow
              icon="bookmark-outline"
              title={t('drawer.savedPlaces')}
              onPress={() => openRoute('SavedPlaces')}
            />
            <DrawerRow
              icon="file-tray-full-outline"
              title={t('drawer.mySubmissions')}
              value={<PendingSubmissionCount />}
              onPress={() => openRoute('MySubmissions')}
            />
          </>
        )}
        <DrawerRow
          icon="cloud-download-outline"
          title={t('drawer.offlineRegions')}
          trailing={!isPro && <ProTag isLocked />}
          onPress={() => openRoute('OfflineRegions')}
        />
        <DrawerRow icon="diamond-outline" title={t('drawer.pro')} onPress={openSubscription} />
        <DrawerRow
          icon="shield-checkmark-outline"
          title={t('drawer.safetyNotice')}
          onPress={() => openRoute('SafetyNotice')}
        />
        {!user && <VisitorSettings />}
        {isReviewer && (
          <View style={styles.section}>
            <Separator />
            <AppText
              role="heading"
              variant="overline"
              color="foregroundSecondary"
              style={styles.sectionTitle}
            >
              {t('drawer.reviewers')}
            </AppText>
            <ReviewQueueRow onPress={() => openRoute('ReviewQueue')} />
          </View>
        )}
      </View>
      {!isPro && <ProCard onPress={openSubscription} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: 20 },
  rows: { flexGrow: 1 },
  section: { paddingTop: 6 },
  sectionTitle: { paddingTop: 14 },
});
