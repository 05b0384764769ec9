import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const PLACE_NAME = 'Halvorn Power Plant';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}

test('place top to bottom', async ({ app, api, page }) => {
  await app.open({ session: await api.getSeededAccount('member') });
  await app.navigate('PlaceDetail', { placeId: await api.findPlaceId(PLACE_NAME) });
  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
  await app.captureScreenshots('place-top');
  await scrollToHeading(page, 'Through the years');
  await app.captureScreenshots('place-gallery');
  await page
    .getByRole('radio', { name: '4 stars' })
    .evaluate(star => star.scrollIntoView({ block: 'center' }));
  await app.captureScreenshots('place-rating');
  await scrollToHeading(page, 'Location');
  await app.captureScreenshots('place-location');
  await page.getByRole('button', { name: 'More options' }).tap();
  await app.captureScreenshots('place-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Open in maps' }).tap();
  await app.captureScreenshots('place-safety-reminder');
});

test('place offline', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount() });
  await app.navigate('PlaceDetail', { placeId: await api.findPlaceId(PLACE_NAME) });
  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
  await app.setOnline(false);
  await page.getByRole('button', { name: 'Save place' }).tap();
  await app.captureScreenshots('place-offline');
  await page.getByRole('radio', { name: '4 stars' }).tap();
  await page.getByText('Your rating').evaluate(label => label.scrollIntoView({ block: 'center' }));
  await app.captureScreenshots('place-rating-queued');
});

test('place on a small phone', async ({ app, api, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await app.navigate('PlaceDetail', { placeId: await api.findPlaceId(PLACE_NAME) });
  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
  await app.captureScreenshots('place-small-top');
  await page.getByRole('radio', { name: '4 stars' }).scrollIntoViewIfNeeded();
  await app.captureScreenshots('place-small-rating');
});

test('place without a photo', async ({ app, api, page }) => {
  const place = await api.createApprovedPlace({ name: 'Mildenberg Brickworks' });
  await api.queryDatabase('DELETE FROM photo WHERE place_id = $1', [place.id]);
  await app.open();
  await app.navigate('PlaceDetail', { placeId: place.id });
  await expect(page.getByRole('heading', { name: place.name })).toBeVisible();
  await app.captureScreenshots('place-no-photo');
  await scrollToHeading(page, 'Through the years');
  await app.captureScreenshots('place-no-ratings');
});

test('place pending', async ({ app, api, page }) => {
  const session = await api.createAccount();
  const place = await api.submitPlace(session, { name: 'Zehden Reading Room', categoryId: 'civic' });
  await app.open({ session });
  await app.navigate('PlaceDetail', { placeId: place.id });
  await expect(page.getByText('Waiting for review')).toBeVisible();
  await app.captureScreenshots('place-pending');
});

test('place locked', async ({ app, api, page }) => {
  const place = await api.createApprovedPlace({ proOnly: true });
  await app.open();
  await app.navigate('PlaceDetail', { placeId: place.id });
  await expect(page.getByRole('heading', { name: 'Unlock every place in the archive' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByText('This is a Pro place')).toBeVisible();
  await app.captureScreenshots('place-locked');
});

test('place removed', async ({ app, page }) => {
  await app.open();
  await app.navigate('PlaceDetail', { placeId: crypto.randomUUID() });
  await expect(page.getByText('This place is no longer on the map')).toBeVisible();
  await app.captureScreenshots('place-removed');
});

test('place loading and error', async ({ app, api, page }) => {
  const placeId = await api.findPlaceId(PLACE_NAME);
  await app.open();
  await page.route(`${api.url}/places/${placeId}`, async route => {
    await app.captureScreenshots('place-loading');
    await route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await app.navigate('PlaceDetail', { placeId });
  await page.getByText('This place didn’t load').waitFor();
  await app.captureScreenshots('place-error');
});

test('crash screen', async ({ app, api, page }) => {
  const placeId = await api.findPlaceId(PLACE_NAME);
  await app.open();
  // A response without the place's fields makes the screen throw while it renders.
  await page.route(`${api.url}/places/${placeId}`, route =>
    route.fulfill({ json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.navigate('PlaceDetail', { placeId });
  await expect(page.getByRole('button', { name: /^Restart/ })).toBeVisible();
  await app.captureScreenshots('crash');
  app.consoleProblems.length = 0;
});
