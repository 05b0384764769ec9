import type { Page, Route } from '@playwright/test';
import type { RegionEstimate } from '../../src/api/generatedApi';
import { expect, test } from '../support/fixtures';
import { DOWNLOAD_TIMEOUT_MS, downloadRegion, startRegionDownload } from '../support/regions';

const HOME = { west: 12.8, south: 52.2, east: 13.4, north: 52.6 };
const COAST = { west: 13.55, south: 54.35, east: 13.7, north: 54.45 };

/** Exceeds the free space of the simulated device. */
function replyWithOversizedEstimate(route: Route): Promise<void> {
  const json: RegionEstimate = {
    sideKilometers: 40,
    placeCount: 4200,
    placeBytes: 9e9,
    tileBytes: 4e6,
    maxZoom: 12,
    tileKeys: [],
  };
  return route.fulfill({ json });
}

/** The deletion completes when the next restart closes the database. */
async function removeDeviceFiles(page: Page): Promise<void> {
  await page.evaluate(() => void indexedDB.deleteDatabase('vestige-files'));
}

test.slow();

test('offline regions without Pro', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount() });
  await app.navigate('OfflineRegions');
  await expect(page.getByText('Take the map with you')).toBeVisible();
  await app.captureScreenshots('regions-locked');
});

test('drawing a region', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro') });
  await app.navigate('OfflineRegions');
  await app.captureScreenshots('regions-empty');
  await app.navigate('DrawRegion', { bbox: HOME, name: 'Close to home' });
  await expect(page.getByText(/^≈/)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await app.captureScreenshots('region-draw');

  await page.route(/\/regions\/estimate/, route => route.abort());
  await page.getByRole('button', { name: 'Smaller area' }).tap();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreenshots('region-draw-error');
  await app.setOnline(false);
  await app.captureScreenshots('region-draw-offline');

  await app.setOnline(true);
  await app.restart();
  await app.navigate('DrawRegion', { bbox: { west: 5, south: 44, east: 17, north: 52 } });
  await expect(page.getByText('This area is too large')).toBeVisible();
  await app.captureScreenshots('region-draw-too-large');
});

test('downloaded regions', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro') });
  await downloadRegion(app, 'Close to home', HOME);
  await page.route(/\/tiles\/dark\/12\//, () => undefined);
  await startRegionDownload(app, 'Baltic coast', COAST);
  await page.waitForRequest(/\/tiles\/dark\/12\//, { timeout: DOWNLOAD_TIMEOUT_MS });
  await app.captureScreenshots('regions-downloading');
  await page.getByRole('button', { name: 'Pause: Baltic coast' }).tap();

  await page.getByRole('button', { name: 'Delete region: Close to home' }).tap();
  await app.captureScreenshots('region-delete');

  await app.setOnline(false);
  await app.restart();
  await app.navigate('OfflineRegions');
  await page.getByRole('button', { name: /^Close to home, / }).tap();
  await app.captureScreenshots('region-actions');
  await page.getByRole('button', { name: 'Show on the map' }).tap();
  await page.getByRole('button', { name: /^St. Orla Sanatorium/ }).tap();
  await expect(page.getByText('Available offline')).toBeVisible();
  await app.captureScreenshots('region-in-use');
});

test('estimating a region', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro') });
  await page.route(/\/regions\/estimate/, () => undefined);
  await app.navigate('DrawRegion', { bbox: HOME });
  await app.captureScreenshots('region-draw-loading');

  await page.route(/\/regions\/estimate/, replyWithOversizedEstimate);
  await page.getByRole('button', { name: 'Smaller area' }).tap();
  await expect(page.getByText('Not enough space', { exact: true })).toBeVisible();
  await app.captureScreenshots('region-draw-storage-full');
});

test('a region that needs repair', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro') });
  await downloadRegion(app, 'Baltic coast', COAST);
  await removeDeviceFiles(page);
  await app.restart();
  await app.navigate('OfflineRegions');
  await expect(page.getByText('Incomplete · needs repair')).toBeVisible();
  await app.captureScreenshots('regions-incomplete');

  await page.route(/\/regions\/estimate/, replyWithOversizedEstimate);
  await page.getByRole('button', { name: 'Repair: Baltic coast' }).tap();
  await expect(page.getByText('Not enough space on this phone')).toBeVisible();
  await app.captureScreenshots('regions-storage-full');
});
