import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/submitForm';

async function openItem(page: Page, filter: string, name: string): Promise<void> {
  await page.getByRole('radio', { name: filter }).tap();
  await page.getByRole('button', { name }).tap();
  await expect(page.getByText('Joined')).toBeAttached();
}

test.beforeEach(async ({ api, app }) => {
  await app.open({ session: await api.getSeededAccount('reviewer') });
});

test('review a place', async ({ app, page }) => {
  await app.navigate('ReviewQueue');
  await expect(page.getByText('Halvorn Pump House')).toBeVisible();
  await app.captureScreenshots('review-queue');

  await openItem(page, 'Places', 'Halvorn Pump House');
  await app.captureScreenshots('review-place');
  await getButton(page, 'Suspend member').scrollIntoViewIfNeeded();
  await app.captureScreenshots('review-place-nearby');
  await getButton(page, 'Reject').tap();
  await page.getByRole('radio', { name: 'Already on the map' }).tap();
  await page
    .getByRole('textbox', { name: 'Message to the member' })
    .fill('This is part of Halvorn Power Plant. Please add your photos there.');
  await app.captureScreenshots('review-reject');
});

test('review entry instructions', async ({ app, page }) => {
  await app.navigate('ReviewQueue');
  await openItem(page, 'Places', 'Eschenau Signal Station');
  await app.captureScreenshots('review-entry-instructions');
  await page.getByRole('button', { name: /^Edit Description/ }).tap();
  await app.captureScreenshots('review-edit');
});

test('review an update and photos', async ({ app, page }) => {
  await app.navigate('ReviewQueue');
  await openItem(page, 'Updates', 'Halvorn Power Plant');
  await app.captureScreenshots('review-update');
  await getButton(page, 'Back').tap();

  await openItem(page, 'Photos', 'Velmoor Junction');
  await getButton(page, 'Reject photo 1').tap();
  await app.captureScreenshots('review-photos');
  await page.getByRole('button', { name: /^Photo 1/ }).tap();
  await app.captureScreenshots('review-photo-viewer');
});

test('review reports', async ({ app, page }) => {
  await app.navigate('ReviewQueue');
  await page.getByRole('radio', { name: 'Reports' }).tap();
  await expect(getButton(page, 'Keep hidden')).toBeVisible();
  await app.captureScreenshots('review-reports');
  await openItem(page, 'Reports', 'Aldenmere Belfry');
  await app.captureScreenshots('review-report');
  await getButton(page, 'Remove place').tap();
  await app.captureScreenshots('review-removal');

  await app.navigate('AuditLog');
  await expect(page.getByText('Place approved').first()).toBeVisible();
  await app.captureScreenshots('review-audit-log');
});

test('review queue states', async ({ api, app, page }) => {
  await page.route(`${api.url}/review/queue?type=photos`, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.route(`${api.url}/review/queue?type=update`, route => route.abort());
  await page.route(`${api.url}/review/queue?type=place`, () => undefined);
  await app.navigate('ReviewQueue');
  for (const [filter, state] of [
    ['Places', 'loading'],
    ['Photos', 'empty'],
    ['Updates', 'error'],
  ]) {
    await page.getByRole('radio', { name: filter }).tap();
    await app.captureScreenshots(`review-queue-${state}`);
  }
  await app.setOnline(false);
  await page.getByRole('radio', { name: 'All' }).tap();
  await app.captureScreenshots('review-queue-offline');
});

test('review detail states', async ({ api, app, page }) => {
  const itemId = await api.findPlaceId('Halvorn Pump House');
  const isDetailUrl = (url: URL): boolean => url.pathname.endsWith(itemId);
  await page.route(isDetailUrl, () => undefined);
  await app.navigate('ReviewDetail', { itemType: 'place', itemId });
  await app.captureScreenshots('review-detail-loading');

  await page.route(isDetailUrl, route => route.fulfill({ status: 503 }));
  await app.restart();
  await app.navigate('ReviewDetail', { itemType: 'place', itemId });
  await app.captureScreenshots('review-detail-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').tap();
  await getButton(page, 'Approve').tap();
  await app.setOnline(false);
  await app.captureScreenshots('review-detail-offline');
});

test('report sheet and revision', async ({ api, app, page }) => {
  const placeId = await api.findPlaceId('Halvorn Power Plant');
  await app.navigate('PlaceDetail', { placeId });
  await app.navigate('Report', { targetType: 'place', targetId: placeId });
  await page.getByRole('radio', { name: 'Wrong location or facts' }).tap();
  await app.captureScreenshots('report');
  await getButton(page, 'Close').first().tap();

  await app.navigate('RevisePlace', { placeId });
  await app.captureScreenshots('review-revision');
});
