import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProGate } from '../../auth/useProGate';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Skeleton } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSubscription } from '../../components/pro/useSubscription';
import { SubscriptionActions } from './components/SubscriptionActions';
import { SubscriptionDetails } from './components/SubscriptionDetails';

export function SubscriptionScreen(): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const insets = useSafeAreaInsets();
  const { requirePro } = useProGate();
  const query = useSubscription();
  return (
    <Screen>
      <StackHeader title={t('subscription.title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
        <OfflineBanner savedAt={query.savedAt} />
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <Skeleton height={268} radius={24} />
              <Skeleton height={109} radius={24} style={styles.rowSkeleton} />
            </>
          }
        >
          {({ subscription }) =>
            subscription ? (
              <>
                <SubscriptionDetails subscription={subscription} />
                <SubscriptionActions subscription={subscription} />
              </>
            ) : (
              <EmptyState
                icon="diamond-outline"
                title={t('subscription.empty.title')}
                message={t('subscription.empty.message')}
                action={{ label: t('seePlans'), onPress: () => requirePro('general') }}
              />
            )
          }
        </QueryBoundary>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingTop: 4 },
  rowSkeleton: { marginTop: 8 },
});
