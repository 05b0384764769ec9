import { useEffect, useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { BillingPlan } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';

export interface Plans {
  /** Yearly first. Empty while they load, and if the store has none to offer. */
  plans: BillingPlan[];
  isLoading: boolean;
  reloadPlans(): void;
}

function sortYearlyFirst(plans: BillingPlan[]): BillingPlan[] {
  return ['yearly', 'monthly'].flatMap(period => plans.filter(plan => plan.period === period));
}

export function usePlans(): Plans {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [plans, setPlans] = useState<BillingPlan[] | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getPlans().then(
      storePlans => isCurrent && setPlans(sortYearlyFirst(storePlans)),
      () => isCurrent && setPlans(previousPlans => previousPlans ?? []),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, attempt, isOnline]);

  function reloadPlans(): void {
    setPlans(null);
    setAttempt(attempt + 1);
  }

  return { plans: plans ?? [], isLoading: plans === null, reloadPlans };
}
