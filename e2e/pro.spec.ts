import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { expectSuccess, purchaseYearlyPlan, setSubscription, tapButton } from './support/paywall';

async function chooseSatellite(page: Page): Promise<void> {
  await tapButton(page, 'Map layer');
  await page.getByRole('radio', { name: 'Satellite' }).tap();
}

test('a purchase continues to the satellite layer that opened the paywall', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  await chooseSatellite(page);

  await purchaseYearlyPlan(page);
  await tapButton(page, 'Continue to the satellite map');

  await expect(page.locator('img[src*="/tiles/satellite/"]').first()).toBeAttached();
});

test('the divider of the satellite preview follows a drag', async ({ app, page }) => {
  await app.open();
  await app.navigate('Paywall', { trigger: 'satellite' });
  const divider = page.getByRole('slider', { name: 'Satellite map' });
  // The divider is at the left edge until the preview has been measured.
  await expect.poll(async () => (await divider.boundingBox())?.x).toBeGreaterThan(100);

  await app.touch.swipe(divider, { x: 140 });

  await expect(divider).toHaveAttribute('aria-valuenow', '70');
});

test('a shortcut after a purchase replaces the blocked action', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  await chooseSatellite(page);

  await purchaseYearlyPlan(page);
  await tapButton(page, 'Try the Pro filters');

  await expect(page.getByRole('heading', { name: 'Filters', exact: true })).toBeVisible();
  await expect(page.locator('img[src*="/tiles/satellite/"]')).toHaveCount(0);
});

test('a visitor signs in, subscribes and sees the locked place', async ({ api, app, page }) => {
  const { user } = await api.createAccount();
  const place = await api.createApprovedPlace({ proOnly: true, lat: -41.2, lng: -25.3 });
  await app.open();
  await app.navigate('PlaceDetail', { placeId: place.id });

  await tapButton(page, /^Subscribe for/);
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await tapButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(user.email));
  await tapButton(page, 'Continue to the place');

  await expect(page.getByRole('heading', { name: place.name })).toBeVisible();
});

test('Restore purchases brings back a subscription that the server does not have', async ({
  api,
  app,
  page,
}) => {
  const session = await api.createAccount();
  await app.open({ session });
  await app.navigate('Paywall', { trigger: 'general' });
  await purchaseYearlyPlan(page);
  await expect(page.getByText(/^Yearly · renews/)).toBeVisible();
  await api.queryDatabase('DELETE FROM subscription WHERE user_id = $1', [session.user.id]);
  await app.restart();
  // The stored user is Pro until the server answers, and only a free member's map offers locked places.
  await page.getByText(/here with Pro/).waitFor();

  await app.navigate('Paywall', { trigger: 'general' });
  await tapButton(page, 'Restore purchases');

  await expectSuccess(page);
});

test("Manage subscription opens the store's page", async ({ api, app, page }) => {
  await app.open({ session: await api.getSeededAccount('pro') });
  await app.navigate('Subscription');

  await tapButton(page, 'Manage subscription');

  await expect
    .poll(() => app.getSystemActions())
    .toEqual([{ type: 'openUrl', text: 'https://apps.apple.com/account/subscriptions' }]);
});

test('a monthly subscriber switches to the yearly plan', async ({ api, app, page }) => {
  const session = await api.createAccount('pro');
  await setSubscription(api, session, 'renewing', 20);
  await app.open({ session });
  await app.navigate('Subscription');

  await tapButton(page, 'Switch to the yearly plan');
  await tapButton(page, /^Subscribe for .* a year/);

  await expect(page.getByRole('heading', { name: 'Yearly plan', exact: true })).toBeVisible();
});

test("a subscriber of the other platform's store cannot switch plans", async ({ api, app, page }) => {
  const session = await api.createAccount('pro');
  await setSubscription(api, session, 'renewing', 20);
  await api.queryDatabase("UPDATE subscription SET store = 'google' WHERE user_id = $1", [session.user.id]);
  await app.open({ session });

  await app.navigate('Subscription');

  await expect(page.getByText(/open your Google Play account on the device/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Switch to/ })).toBeHidden();
});

test('the paywall tells a member whose plan is on hold to resume it', async ({ api, app, page }) => {
  const session = await api.createAccount('pro');
  await setSubscription(api, session, 'onHold', -40);
  await app.open({ session });

  await app.navigate('Paywall', { trigger: 'general' });

  await expect(page.getByText('Your Pro plan is on hold')).toBeVisible();
});

test('a lapse shows a notice until it is dismissed', async ({ api, app, page }) => {
  const session = await api.createAccount('pro');
  await setSubscription(api, session, 'ended', -1);
  await app.open({ session });
  await expect(page.getByText('Your Pro plan has ended')).toBeVisible();

  await tapButton(page, 'Dismiss');

  await expect(page.getByText('Your Pro plan has ended')).toBeHidden();
});
