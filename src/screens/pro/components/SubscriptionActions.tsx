import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subscription } from '../../../api/generatedApi';
import { useProGate } from '../../../auth/useProGate';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useConfirm } from '../../../components/common/useConfirm';
import { useErrorSnackbar } from '../../../components/common/useErrorSnackbar';
import type { BillingPlan } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';
import { useBillingStatus } from '../hooks/useBillingStatus';
import { usePlans } from '../hooks/usePlans';
import { usePurchaseFlow } from '../hooks/usePurchaseFlow';
import { OutcomeBanner } from './OutcomeBanner';
import { OutcomeSheet } from './OutcomeSheet';

export function SubscriptionActions({ subscription }: { subscription: Subscription }): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const { links } = useServices();
  const { requirePro } = useProGate();
  const requestConfirmation = useConfirm();
  const showError = useErrorSnackbar();
  const flow = usePurchaseFlow();
  const billingStatus = useBillingStatus();
  const { store, status, planId } = subscription;
  const otherPlan = usePlans().plans.find(plan => plan.id !== planId);
  const isBilled = store !== 'manual' && status !== 'ended';
  // A purchase in the other store would be billed as a second subscription.
  const isManagedHere = isBilled && billingStatus?.store === store;
  const isCancelledHere = isManagedHere && status === 'ending';

  async function switchPlan({ id, period, displayPrice }: BillingPlan): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`plans.${period}.switch`),
      message: t(`plans.${period}.terms`, { price: displayPrice }),
      confirmLabel: t(`plans.${period}.subscribe`, { price: displayPrice }),
    });
    if (isConfirmed) {
      await flow.purchasePlan(id);
    }
  }

  return (
    <View style={styles.actions}>
      <OutcomeBanner outcome={flow.outcome} />
      {isBilled && billingStatus !== undefined && !isCancelledHere && (
        <AppText variant="caption" color="foregroundSecondary" isCentered>
          {t(isManagedHere ? 'subscription.manageHint' : 'subscription.otherStoreHint', {
            store: t(`stores.${store}`),
          })}
        </AppText>
      )}
      {status === 'ended' && <Button label={t('renew')} onPress={() => requirePro('general')} />}
      {isManagedHere && (
        <Button
          label={t('manage')}
          icon="open-outline"
          onPress={() => links.openUrl(billingStatus.managementUrl).catch(showError)}
        />
      )}
      {isManagedHere && status === 'renewing' && otherPlan && (
        <Button
          label={t(`plans.${otherPlan.period}.switch`)}
          variant="tonal"
          isLoading={flow.activity === 'purchasing'}
          isDisabled={flow.activity === 'restoring'}
          onPress={() => switchPlan(otherPlan)}
        />
      )}
      <Button
        label={t('restore')}
        variant="text"
        isLoading={flow.activity === 'restoring'}
        isDisabled={flow.activity === 'purchasing'}
        onPress={flow.restorePurchases}
      />
      <OutcomeSheet outcome={flow.outcome} onClose={flow.clearOutcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 8, paddingTop: 8 },
});
