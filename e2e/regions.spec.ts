import type { Locator, Page } from '@playwright/test';
import type { Session } from '../dev/presetApp';
import type { Coordinates } from '../src/services/geo';
import type { ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getUnusedPosition } from './support/getUnusedPosition';
import { downloadRegion } from './support/regions';

const ELSEWHERE = { lat: -60, lng: -120, zoom: 5 };
const HALF_SIDE_DEGREES = 0.02;

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

/** With the connection off, only a file on the device can load. */
function countLoadedImages(container: Locator): Promise<number> {
  return container
    .locator('img')
    .evaluateAll(images => images.filter(image => (image as HTMLImageElement).naturalWidth > 0).length);
}

/** Downloads the area around a position that the map has never shown. */
async function downloadArea(app: AppDriver, session: Session, { lat, lng }: Coordinates): Promise<void> {
  await app.open({ session, camera: ELSEWHERE });
  await app.page.route(
    url => url.pathname === '/places',
    route => route.abort(),
  );
  await downloadRegion(app, 'Outback', {
    west: lng - HALF_SIDE_DEGREES,
    south: lat - HALF_SIDE_DEGREES,
    east: lng + HALF_SIDE_DEGREES,
    north: lat + HALF_SIDE_DEGREES,
  });
}

/** Creates a Pro-only place near `start` and downloads the area around it. */
async function downloadPlace(
  app: AppDriver,
  api: ApiClient,
  start: Coordinates,
): Promise<{ name: string; session: Session }> {
  const position = getUnusedPosition(start);
  const { name } = await api.createApprovedPlace({ ...position, proOnly: true });
  const session = await api.createAccount('pro');
  await downloadArea(app, session, position);
  return { name, session };
}

async function openRegionOffline(app: AppDriver): Promise<void> {
  await app.setOnline(false);
  await app.restart();
  await app.navigate('OfflineRegions');
  await getButton(app.page, /^Outback, 1 place.*Downloaded/).tap();
  await getButton(app.page, 'Show on the map').tap();
  await expect(app.page.getByText('Offline · using “Outback”')).toBeVisible();
}

test.slow();

test('after a cold start in airplane mode, a region gives its tiles, places and thumbnails', async ({
  app,
  api,
  page,
}) => {
  const { name } = await downloadPlace(app, api, { lat: -24.21, lng: 131.2 });

  await openRegionOffline(app);

  // The layers are the bundled tiles, the region's and the server's.
  const regionLayer = page.getByTestId('map-view').locator('.leaflet-layer[style*="z-index: 1;"]');
  await expect.poll(() => countLoadedImages(regionLayer)).toBeGreaterThan(0);
  await getButton(page, `${name}, Industrial`).tap();
  await expect.poll(() => countLoadedImages(getButton(page, `Open ${name}`))).toBe(1);
  await getButton(page, `Open ${name}`).tap();
  await expect(page.getByText('A ring kiln and two drying sheds')).toBeVisible();
});

test('the list, the filter count and search use a region in airplane mode', async ({ app, api, page }) => {
  const { name } = await downloadPlace(app, api, { lat: -24.51, lng: 131.2 });

  await openRegionOffline(app);

  await getButton(page, /^Filters/).tap();
  await getButton(page, 'Show 1 place').tap();
  await getButton(page, 'Show as a list').tap();
  await expect(page.getByText(name)).toBeVisible();
  await app.restart();
  await app.navigate('Search');
  await page.getByPlaceholder('Search places').fill(name.toUpperCase());
  await expect(page.getByText(name)).toBeVisible();
});

test("a region's place shows the member's rating and mark in airplane mode", async ({ app, api, page }) => {
  const position = getUnusedPosition({ lat: -24.81, lng: 131.2 });
  const { id } = await api.createApprovedPlace(position);
  const session = await api.createAccount('pro');
  await api.send('POST', `/places/${id}/ratings`, session, { stars: 4 });
  await api.send('PUT', `/places/${id}/marks/visited`, session, { isMarked: true });
  await downloadArea(app, session, position);

  await openRegionOffline(app);
  await app.navigate('PlaceDetail', { placeId: id });

  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Visited' })).toBeChecked();
});

test('regions are removed when Pro ends', async ({ app, api, page }) => {
  const { session } = await downloadPlace(app, api, { lat: -25.11, lng: 131.2 });

  await api.queryDatabase(
    "UPDATE subscription SET expires_at = now() - interval '1 day' WHERE user_id = $1",
    [session.user.id],
  );
  await app.restart();

  await app.navigate('OfflineRegions');
  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
  await expect(page.getByText('Outback')).toBeHidden();
});

test('an area is refused with the limit until a corner is dragged within it', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro'), camera: ELSEWHERE });
  await app.navigate('DrawRegion', { bbox: { west: -130, south: -3, east: -124, north: 3 } });
  const limitMessage = page.getByText(/can be up to .* on each side and hold up to 5,000 places/);
  await expect(limitMessage).toBeVisible();
  await expect(getButton(page, 'Download region')).toBeDisabled();

  await app.touch.swipe(page.getByRole('slider', { name: 'Top left corner' }), { x: 200, y: 200 });

  await expect(limitMessage).toBeHidden();
});
