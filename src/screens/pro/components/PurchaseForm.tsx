import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignInGate } from '../../../auth/useSignInGate';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { LegalLinks } from '../../../components/common/LegalLinks';
import { useSubscription } from '../../../components/pro/useSubscription';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppStore } from '../../../store/hooks';
import { selectIsPro } from '../../../store/sessionSlice';
import { usePlans } from '../hooks/usePlans';
import type { PurchaseFlow } from '../hooks/usePurchaseFlow';
import { OutcomeBanner } from './OutcomeBanner';
import { PlanPicker } from './PlanPicker';

export function PurchaseForm({ flow }: { flow: PurchaseFlow }): React.JSX.Element {
  const { t } = useTranslation(['paywall', 'common']);
  const store = useAppStore();
  const isOnline = useIsOnline();
  const { requireSignIn } = useSignInGate();
  const { plans, isLoading, reloadPlans } = usePlans();
  // Google Play would sell a second subscription, and bill both once the first one resumes.
  const isOnHold = useSubscription().data?.subscription?.status === 'onHold';
  const [selectedPlanId, selectPlan] = useState<string>();
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0);

  function subscribe(planId: string): void {
    // A visitor may sign in to an account that has Pro already.
    requireSignIn('pro', () => !selectIsPro(store.getState()) && flow.purchasePlan(planId));
  }

  function getMainAction(): ButtonProps {
    if (flow.outcome === 'unconfirmed') {
      return { label: t('checkAgain'), onPress: flow.confirmPurchase };
    }
    if (!plan) {
      return { label: isLoading ? t('plans.loading') : t('common:actions.retry'), onPress: reloadPlans };
    }
    const offer = t(`plans.${plan.period}.subscribe`, { price: plan.displayPrice });
    return {
      label: flow.outcome === 'refused' ? t('common:actions.retry') : offer,
      onPress: () => subscribe(plan.id),
    };
  }

  const isOfferOffline = plan !== undefined && !isOnline;
  return (
    <View style={styles.form}>
      <PlanPicker
        plans={plans}
        selectedPlan={plan}
        isLoading={isLoading}
        isDisabled={flow.activity !== null}
        onSelect={selectPlan}
      />
      {isOnHold && (
        <Banner tone="warning" title={t('notice.onHold.title')} message={t('notice.onHold.message')} />
      )}
      <OutcomeBanner outcome={flow.outcome} />
      {isOfferOffline && <Banner tone="info" icon="cloud-offline-outline" message={t('offline')} />}
      <Button
        {...getMainAction()}
        variant="pro"
        isLoading={flow.activity === 'purchasing'}
        isDisabled={isLoading || isOfferOffline || flow.activity === 'restoring'}
      />
      <AppText variant="caption" color="onProSecondary" isCentered>
        {plan ? t(`plans.${plan.period}.terms`, { price: plan.displayPrice }) : t('plans.terms')}
      </AppText>
      <LegalLinks color="onPro" />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12, marginTop: 20 } });
