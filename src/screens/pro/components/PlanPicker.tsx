import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Skeleton } from '../../../components/common/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { BillingPlan } from '../../../services/billing';
import { getYearlySavingPercent } from '../planPricing';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';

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
        {['yearly', 'monthly'].map(period => (
          <Skeleton
            key={period}
            height={PLAN_CARD_HEIGHT}
            radius={20}
            color="proControlBackground"
            style={styles.skeleton}
          />
        ))}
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
  skeleton: { flex: 1 },
});
