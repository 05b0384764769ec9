import type { BillingPlan } from '../../services/billing';
import { getYearlySavingPercent } from './planPricing';

function createPlan(period: BillingPlan['period'], price: number): BillingPlan {
  return { id: period, period, price, displayPrice: `€${price}`, currencyCode: 'EUR' };
}

it.each([
  [29.99, 4.99, 49],
  [30, 5, 50],
  [70, 5, 0],
])('%d a year against %d a month saves %d percent', (yearlyPrice, monthlyPrice, expected) => {
  expect(
    getYearlySavingPercent([createPlan('yearly', yearlyPrice), createPlan('monthly', monthlyPrice)]),
  ).toBe(expected);
});

it('claims no saving without a monthly plan', () => {
  expect(getYearlySavingPercent([createPlan('yearly', 30)])).toBe(0);
});
