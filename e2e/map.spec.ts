import type { Locator, Page } from '@playwright/test';
import type { MapMarkers } from '../src/api/generatedApi';
import { formatTileKey, getTileAt } from '../src/utils/geo/tiles';
import { expect, test } from './support/fixtures';
import { getUnusedPosition } from './support/getUnusedPosition';

const EUROPE = { lat: 48.5, lng: 12, zoom: 4 };

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

function getMarkers(page: Page): Locator {
  return page.getByTestId('map-view').getByRole('button');
}

async function countMarkedPlaces(page: Page): Promise<number> {
  const labels = await getMarkers(page).evaluateAll(markers => markers.map(marker => marker.ariaLabel ?? ''));
  const counts = labels.map(label => Number(/^Group of ([\d,]+)/.exec(label)?.[1].replace(',', '') ?? 1));
  return counts.reduce((sum, count) => sum + count, 0);
}

test('a visitor opens a place from its pin', async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: -30.1, lng: -20.1 });
  const { name } = await api.createApprovedPlace(position);
  await app.open({ camera: { ...position, zoom: 9 } });

  await getButton(page, `${name}, Industrial`).tap();
  await getButton(page, `Open ${name}`).tap();

  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('markers do not overlap', async ({ app, page }) => {
  await app.open({ camera: EUROPE });
  await expect(getButton(page, /^Group of/).first()).toBeAttached();

  const boxes = await getMarkers(page).evaluateAll(markers =>
    markers.map(marker => marker.getBoundingClientRect().toJSON()),
  );

  // Leaflet rounds positions to whole pixels.
  const overlaps = boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter(
        second =>
          Math.min(first.right, second.right) - Math.max(first.left, second.left) > 1 &&
          Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 1,
      ),
  );
  expect(overlaps).toEqual([]);
});

test('cluster counts and pins total the matches', async ({ app, page }) => {
  const response = page.waitForResponse(/\/places\?/, { timeout: 0 });
  await app.open({ camera: EUROPE });
  const { placeCount }: MapMarkers = await (await response).json();

  await expect.poll(() => countMarkedPlaces(page)).toBe(placeCount);
});

test('a tap on a cluster separates its members', async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: -35, lng: -25 });
  const west = await api.createApprovedPlace(position);
  const east = await api.createApprovedPlace({ ...position, lng: -24.95 });
  await app.open({ camera: { ...position, zoom: 9 } });

  await getButton(page, 'Group of 2 places').tap();

  await expect(getButton(page, west.name)).toBeInViewport();
  await expect(getButton(page, east.name)).toBeInViewport();
});

test('a tap on a cluster of two places at one coordinate lists them', async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: -40.123456789, lng: -30.123456789 });
  const places = [await api.createApprovedPlace(position), await api.createApprovedPlace(position)];
  await app.open({ camera: { ...position, zoom: 10 } });

  await getButton(page, 'Group of 2 places').tap();

  for (const { name } of places) {
    await expect(page.getByRole('dialog').getByText(name)).toBeVisible();
  }
});

test('places on both sides of the antimeridian show together', async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: 30, lng: 180 });
  const west = await api.createApprovedPlace({ ...position, lng: 179.5 });
  const east = await api.createApprovedPlace({ ...position, lng: -179.5 });

  await app.open({ camera: { ...position, zoom: 8 } });

  await expect(getButton(page, west.name)).toBeInViewport();
  await expect(getButton(page, east.name)).toBeInViewport();
});

test('the viewed area and its markers return after an offline restart', async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: -45, lng: -35 });
  const { name } = await api.createApprovedPlace(position);
  await app.open({ camera: { ...position, zoom: 9 } });
  const tileKey = formatTileKey(getTileAt(position, 9));
  await expect
    .poll(() => page.evaluate(() => window.device.listStorageKeys()))
    .toContainEqual(expect.stringContaining(`markers/${tileKey}/`));

  await app.setOnline(false);
  await app.restart();

  await expect(getButton(page, name)).toBeInViewport();
});

test('"Not visited" hides a visited place', async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: -50, lng: -20 });
  const visited = await api.createApprovedPlace(position);
  const other = await api.createApprovedPlace({ ...position, lng: -19.8 });
  const session = await api.createAccount('pro');
  await api.send('PUT', `/places/${visited.id}/marks/visited`, session, { isMarked: true });
  await app.open({ session, camera: { ...position, zoom: 9 } });

  await getButton(page, 'Filters').tap();
  await expect(getButton(page, 'Show 2 places')).toBeInViewport({ ratio: 1 });
  await page.getByRole('switch', { name: /Not visited/ }).tap();
  await getButton(page, 'Show 1 place').tap();

  await expect(getMarkers(page)).toHaveCount(1);
  await expect(getButton(page, other.name)).toBeVisible();
});

test('satellite opens the paywall for a free member', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount(), camera: EUROPE });

  await getButton(page, 'Map layer').tap();
  await page.getByRole('radio', { name: 'Satellite' }).tap();

  await expect(getButton(page, /Restore purchases/)).toBeVisible();
});

test('satellite shows imagery to a Pro member', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro'), camera: EUROPE });
  const tileResponse = page.waitForResponse(/\/tiles\/satellite\//, { timeout: 0 });

  await getButton(page, 'Map layer').tap();
  await page.getByRole('radio', { name: 'Satellite' }).tap();

  expect((await tileResponse).headers()['content-type']).toBe('image/webp');
});

test('search finds a name despite a typo and shows the place', async ({ app, page }) => {
  await app.open({ camera: EUROPE });

  await getButton(page, 'Search places').tap();
  await page.getByRole('searchbox').fill('halvarn');
  await getButton(page, /Halvorn Power Plant/).tap();

  await expect(getButton(page, 'Open Halvorn Power Plant')).toBeVisible();
});
