import type { BillingPlan } from '../../services/billing';

export const MONTHS_PER_YEAR = 12;

/** What the yearly plan saves against twelve monthly payments. Rounded down, so that it never overstates. */
export function getYearlySavingPercent(plans: BillingPlan[]): number {
  const yearly = plans.find(plan => plan.period === 'yearly');
  const monthly = plans.find(plan => plan.period === 'monthly');
  if (!yearly || !monthly?.price) {
    return 0;
  }
  const monthlyTotal = monthly.price * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (monthlyTotal - yearly.price)) / monthlyTotal));
}
