import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const EUROPE = { lat: 48.5, lng: 12, zoom: 5 };
const POTSDAM = { lat: 52.39, lng: 13.06, zoom: 10 };
const isMapRequest = (url: URL): boolean => url.pathname === '/places';
const isSavedRequest = (url: URL): boolean => url.pathname === '/me/marks/saved';

function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().tap();
}

async function waitForMarkers(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /^Group of/ }).first()).toBeAttached();
}

/** A tap during the slide would make Playwright scroll the sheet's container. */
async function openFilters(page: Page): Promise<void> {
  await tapButton(page, 'Filters');
  await expect(page.getByRole('button', { name: /^Show \d+ places/ })).toBeInViewport({ ratio: 1 });
}

test('map of a free member', async ({ app, api, page }) => {
  await app.open({ session: await api.getSeededAccount('member'), camera: EUROPE });
  await waitForMarkers(page);
  await app.captureScreenshots('map');

  await tapButton(page, 'Map layer');
  await app.captureScreenshots('map-layers');
  await page.getByRole('button', { name: 'Close', exact: true }).tap();

  await openFilters(page);
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Industrial' }).tap();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Transport' }).tap();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Decaying' }).tap();
  await expect(page.getByRole('button', { name: /^Show \d+ places/ })).toBeVisible();
  await app.captureScreenshots('map-filters');

  await tapButton(page, /^Show \d+ places/);
  await app.captureScreenshots('map-filtered');
});

test('map of a Pro member', async ({ app, api, page }) => {
  await app.open({ session: await api.getSeededAccount('pro'), camera: EUROPE });
  await tapButton(page, 'Map layer');
  await page.getByRole('radio', { name: 'Satellite' }).tap();
  await waitForMarkers(page);
  await app.captureScreenshots('map-satellite');

  await openFilters(page);
  await expect(page.getByTestId('year-histogram-bar').first()).toBeAttached();
  await page.getByRole('heading', { name: 'Minimum rating' }).hover();
  await page.mouse.wheel(0, 600);
  await app.captureScreenshots('map-filters-pro');
});

test('preview card and list', async ({ app, page }) => {
  await app.open({ camera: POTSDAM });
  await tapButton(page, /^Halvorn/);
  await expect(page.getByText(/photos ·/)).toBeVisible();
  await app.captureScreenshots('map-preview');

  await tapButton(page, 'Close preview');
  await tapButton(page, 'Show as a list');
  await expect(page.getByRole('dialog').getByText(/^Halvorn/)).toBeVisible();
  await app.captureScreenshots('map-list');
});

test('map on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ camera: POTSDAM });
  await app.captureScreenshots('map-small');

  await tapButton(page, /^Halvorn/);
  await app.captureScreenshots('map-small-preview');
});

test('map while loading', async ({ app, page }) => {
  await page.route(isMapRequest, () => undefined);
  await app.open({ camera: EUROPE });
  await expect(page.getByText('Loading places')).toBeVisible();
  await app.captureScreenshots('map-loading');
});

test('map after an error', async ({ app, page }) => {
  await page.route(isMapRequest, route => route.abort());
  await app.open({ camera: EUROPE });
  await expect(page.getByText('Places didn’t load')).toBeVisible();
  await app.captureScreenshots('map-error');
});

test('map without places', async ({ app, page }) => {
  await app.open({ camera: { lat: 38, lng: -36, zoom: 5 } });
  await expect(page.getByText('No places recorded here yet')).toBeVisible();
  await app.captureScreenshots('map-empty');
});

test('map offline', async ({ app, page }) => {
  await app.open({ camera: EUROPE });
  await waitForMarkers(page);
  await app.setOnline(false);
  await app.captureScreenshots('map-offline');

  await tapButton(page, 'Show as a list');
  await app.captureScreenshots('map-list-offline');
});

test('search', async ({ app, page }) => {
  await app.open({ camera: POTSDAM });
  await app.navigate('Search');
  await app.captureScreenshots('search-intro');

  await page.getByRole('searchbox').fill('Velmoor');
  await tapButton(page, /Velmoor Junction.*(km|mi)/);
  await tapButton(page, 'Search places');
  await page.getByRole('searchbox').fill('Hal');
  await expect(page.getByRole('heading', { name: 'The 20 best matches' })).toBeVisible();
  await app.captureScreenshots('search-results');

  await page.getByRole('searchbox').fill('Qqzzxw');
  await expect(page.getByText(/^Nothing found/)).toBeVisible();
  await app.captureScreenshots('search-empty');

  await page.getByRole('searchbox').fill('52 30 00 N 13 24 00 E');
  await app.captureScreenshots('search-coordinates');

  await app.setOnline(false);
  await page.getByRole('searchbox').fill('Abbey');
  await expect(page.getByText('Search didn’t work')).toBeVisible();
  await app.captureScreenshots('search-offline');
});

test('saved places', async ({ app, api, page }) => {
  const session = await api.createAccount();
  for (const name of ['Halvorn Power Plant', 'Velmoor Junction', 'Norrick Viaduct']) {
    await api.send('PUT', `/places/${await api.findPlaceId(name)}/marks/saved`, session, { isMarked: true });
  }
  await app.open({ session });
  await app.navigate('SavedPlaces');
  await expect(page.getByText('Norrick Viaduct')).toBeVisible();
  await app.captureScreenshots('saved');

  await page.getByText('Visited', { exact: true }).tap();
  await expect(page.getByText('No visits marked yet')).toBeVisible();
  await app.captureScreenshots('saved-empty');

  await app.setOnline(false);
  await app.restart();
  await app.navigate('SavedPlaces');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await app.captureScreenshots('saved-offline');
});

test('saved places while loading', async ({ app, api, page }) => {
  await page.route(isSavedRequest, () => undefined);
  await app.open({ session: await api.createAccount() });
  await app.navigate('SavedPlaces');
  await expect(page.getByText('Visited', { exact: true })).toBeVisible();
  await app.captureScreenshots('saved-loading');
});

test('saved places after an error', async ({ app, api, page }) => {
  await page.route(isSavedRequest, route => route.abort());
  await app.open({ session: await api.createAccount() });
  await app.navigate('SavedPlaces');
  await expect(page.getByText('Your places didn’t load')).toBeVisible();
  await app.captureScreenshots('saved-error');
});

test('map without matches', async ({ app, page }) => {
  await app.open({ camera: POTSDAM });
  await openFilters(page);
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Demolished' }).tap();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Other' }).tap();
  await expect(page.getByRole('button', { name: 'No places match' })).toBeVisible();
  await app.captureScreenshots('map-filters-empty');
});

test('list, preview and search while loading', async ({ app, api, page }) => {
  const placeId = await api.findPlaceId('Halvorn Power Plant');
  await page.route(new RegExp(`/places/(list|search|${placeId})`), () => undefined);
  await app.open({ camera: POTSDAM });
  await tapButton(page, /^Halvorn/);
  await app.captureScreenshots('map-preview-loading');

  await tapButton(page, 'Show as a list');
  await app.captureScreenshots('map-list-loading');

  await app.navigate('Search');
  await page.getByRole('searchbox').fill('Hal');
  await app.captureScreenshots('search-loading');
});

test('search on a small phone, in French', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ camera: POTSDAM, settings: { language: 'fr' } });
  await app.captureScreenshots('map-small-french');

  await tapButton(page, 'Rechercher un lieu');
  await app.captureScreenshots('search-small-french');
});
