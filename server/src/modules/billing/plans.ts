/** A plan's id is its product id in both stores. */
export const PERIOD_BY_PLAN_ID = new Map<string, 'monthly' | 'yearly'>([
  ['app.vestige.pro.monthly', 'monthly'],
  ['app.vestige.pro.yearly', 'yearly'],
]);
