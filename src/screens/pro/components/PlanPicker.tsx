import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { BillingPlan } from '../../../services/billing';
import { getYearlySavingPercent } from '../planPricing';
import { PlanCard } from './PlanCard';
import { PlanCardSkeleton } from './PlanCardSkeleton';

interface PlanPickerProps {
  plans: BillingPlan[];
  selectedPlan?: BillingPlan;
  isLoading: boolean;
  isDisabled: boolean;
  onSelect(planId: string): void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isLoading,
  isDisabled,
  onSelect,
}: PlanPickerProps): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const isOnline = useIsOnline();

  if (isLoading) {
    return (
      <View style={styles.plans}>
        <PlanCardSkeleton />
        <PlanCardSkeleton />
      </View>
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        tone="error"
        title={t('plans.unavailable')}
        message={isOnline ? t('outcomes.storeUnavailable') : t('offline')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={plan.period === 'yearly' ? getYearlySavingPercent(plans) : 0}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
