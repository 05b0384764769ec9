import { useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import {
  confirmPurchase,
  purchasePlan,
  restorePurchases,
  type PurchaseOutcome,
  type PurchaseThunk,
} from '../purchaseOutcome';

type Activity = 'purchasing' | 'restoring';

export interface PurchaseFlow {
  activity: Activity | null;
  outcome: PurchaseOutcome | null;
  purchasePlan(planId: string): Promise<void>;
  confirmPurchase(): Promise<void>;
  restorePurchases(): Promise<void>;
  clearOutcome(): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [activity, setActivity] = useState<Activity | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function runActivity(nextActivity: Activity, thunk: PurchaseThunk): Promise<void> {
    setActivity(nextActivity);
    setOutcome(null);
    const nextOutcome = await dispatch(thunk).catch((): PurchaseOutcome => 'storeUnavailable');
    setActivity(null);
    setOutcome(nextOutcome);
    if (nextOutcome === 'purchased' || nextOutcome === 'restored') {
      haptics.triggerHaptic('notificationSuccess');
    } else if (nextOutcome === 'refused') {
      haptics.triggerHaptic('notificationError');
    }
  }

  return {
    activity,
    outcome,
    purchasePlan: planId => runActivity('purchasing', purchasePlan(planId)),
    confirmPurchase: () => runActivity('purchasing', confirmPurchase()),
    restorePurchases: () => runActivity('restoring', restorePurchases()),
    clearOutcome: () => setOutcome(null),
  };
}
