import { expect, test } from '../support/fixtures';
import { purchaseYearlyPlan, setSubscription, tapButton } from '../support/paywall';

test('paywall triggers', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  for (const trigger of ['lockedPlace', 'satellite', 'filters', 'offlineRegions', 'tours'] as const) {
    await app.navigate('Paywall', { trigger, lockedCount: trigger === 'lockedPlace' ? 38 : undefined });
    await app.captureScreenshots(`paywall-${trigger}`);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await app.captureScreenshots('paywall-small');
});

test('paywall loading', async ({ app }) => {
  await app.open({ device: { billingOutcome: 'unresponsive' } });
  await app.navigate('Paywall', { trigger: 'filters' });
  await app.captureScreenshots('paywall-loading');
});

test('paywall failures', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount(), device: { billingOutcome: 'unavailable' } });
  await app.navigate('Paywall', { trigger: 'tours' });
  await app.captureScreenshots('paywall-unavailable');
  await app.updateDevice({ billingOutcome: 'refused' });
  await tapButton(page, 'Try again');
  await tapButton(page, /^Subscribe for/);
  await app.captureScreenshots('paywall-refused');
  await tapButton(page, 'Restore purchases');
  await app.captureScreenshots('paywall-nothing-to-restore');
  await tapButton(page, /^OK$/);
  await app.updateDevice({ billingOutcome: 'pending' });
  await tapButton(page, /^Subscribe for/);
  await app.captureScreenshots('paywall-pending');
  await app.setOnline(false);
  await app.captureScreenshots('paywall-offline');
});

test('paywall purchase', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  await app.navigate('Paywall', { trigger: 'lockedPlace' });
  await page.route('**/me/purchases', () => undefined);
  await tapButton(page, /^Subscribe for/);
  await app.captureScreenshots('paywall-purchasing');
  await page.route('**/me/purchases', route => route.abort());
  await app.restart();
  await app.navigate('Paywall', { trigger: 'lockedPlace' });
  await tapButton(page, /^Subscribe for/);
  await app.captureScreenshots('paywall-unconfirmed');
  await page.unrouteAll();
  await tapButton(page, 'Check again');
  await app.captureScreenshots('paywall-success');
});

test('paywall for a purchase of another account', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  await app.navigate('Paywall', { trigger: 'general' });
  await purchaseYearlyPlan(page);
  await app.open({ session: await api.createAccount() });
  await app.navigate('Paywall', { trigger: 'offlineRegions' });
  await tapButton(page, 'Restore purchases');
  await app.captureScreenshots('paywall-other-account');
});

test('subscription', async ({ api, app, page }) => {
  await page.route('**/me/subscription', route => route.abort());
  await app.open({ session: await api.getSeededAccount('pro') });
  await app.navigate('Subscription');
  await app.captureScreenshots('subscription-error');
  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await app.captureScreenshots('subscription-renewing');
  await app.setOnline(false);
  await app.restart();
  await app.navigate('Subscription');
  await app.captureScreenshots('subscription-offline');
});

test('subscription of a free member', async ({ api, app }) => {
  await app.open({ session: await api.createAccount() });
  await app.navigate('Subscription');
  await app.captureScreenshots('subscription-empty');
});

test('subscription loading', async ({ api, app, page }) => {
  await page.route('**/me/subscription', () => undefined);
  await app.open({ session: await api.getSeededAccount('pro') });
  await app.navigate('Subscription');
  await app.captureScreenshots('subscription-loading');
});

for (const [status, dayCount] of [
  ['ending', 3],
  ['grace', 12],
  ['ended', -1],
] as const) {
  test(`subscription ${status}`, async ({ api, app, page }) => {
    const session = await api.createAccount('pro');
    await setSubscription(api, session, status, dayCount);
    await app.open({ session });
    await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
    await app.captureScreenshots(`pro-notice-${status}`);
    await app.navigate('Subscription');
    await app.captureScreenshots(`subscription-${status}`);
  });
}
