import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const isDiscoverRequest = (url: URL): boolean => url.pathname === '/discover';

async function openDiscover(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Discover' }).tap();
}

async function chooseNearMe(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^Near me/ }).tap();
}

test.use({ locale: 'en-IE' });

test('discover and the viewer', async ({ app, api, page }) => {
  await app.open({ session: await api.getSeededAccount('member') });
  await openDiscover(page);
  await expect(page.getByRole('button', { name: /^Then and now: / })).toBeVisible();
  await app.captureScreenshots('discover');
  await page.getByRole('list', { name: 'Photos' }).evaluate(grid => (grid.scrollTop = 900));
  await app.captureScreenshots('discover-locked-tile');
  await page.getByRole('button', { name: 'Newest' }).tap();
  await app.captureScreenshots('discover-sort');
  await page.getByRole('radio', { name: 'Best rated' }).tap();
  await chooseNearMe(page);
  await expect(page.getByText(/photos nearby/)).toBeVisible();
  await app.captureScreenshots('discover-nearby');
  await page.getByRole('button', { name: /^Aldenmere Belfry/ }).tap();
  await expect(page.getByRole('heading', { name: '1 of 3' })).toBeVisible();
  await app.captureScreenshots('viewer');
  await page.getByRole('button', { name: 'Zoom in' }).tap();
  await app.captureScreenshots('viewer-zoomed');
  await page.getByRole('button', { name: 'More options' }).tap();
  await app.captureScreenshots('viewer-menu');
  await app.navigate('ThenAndNow', { placeId: await api.findPlaceId('Halvorn Power Plant') });
  await expect(page.getByText('17 years apart')).toBeVisible();
  await app.captureScreenshots('then-and-now');
});

test('discover location states', async ({ app, page }) => {
  await app.open({ device: { locationPermission: 'undetermined', locationPromptResult: 'denied' } });
  await openDiscover(page);
  await chooseNearMe(page);
  await app.captureScreenshots('discover-location-prompt');
  await page.getByRole('button', { name: 'Allow location' }).tap();
  await app.captureScreenshots('discover-location-refused');
  await app.open({ device: { locationPermission: 'blocked' } });
  await openDiscover(page);
  await app.captureScreenshots('discover-location-blocked');
  await app.open({ device: { position: null } });
  await openDiscover(page);
  await chooseNearMe(page);
  await app.captureScreenshots('discover-no-fix');
  await app.updateDevice({ position: { lat: -48, lng: -123 } });
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('Nothing within 25 km yet')).toBeVisible();
  await app.captureScreenshots('discover-empty');
});

test('discover loading, failed and offline', async ({ app, page }) => {
  await app.open();
  await page.route(isDiscoverRequest, () => undefined);
  await openDiscover(page);
  await app.captureScreenshots('discover-loading');
  await page.route(isDiscoverRequest, route =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.getByRole('checkbox', { name: 'Medical' }).tap();
  await expect(page.getByText('Photos didn’t load')).toBeVisible();
  await app.captureScreenshots('discover-error');
  await page.unrouteAll();
  await app.restart();
  await openDiscover(page);
  await expect(page.getByRole('listitem').first()).toBeVisible();
  await app.setOnline(false);
  await app.captureScreenshots('discover-offline');
});

test('viewer states and a small phone', async ({ app, api, page }) => {
  const { id: placeId } = await api.createApprovedPlace();
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await openDiscover(page);
  await app.captureScreenshots('discover-small');
  await page.getByRole('listitem').first().tap();
  await app.captureScreenshots('viewer-small');
  await app.navigate('ThenAndNow', { placeId });
  await app.captureScreenshots('then-and-now-empty');
  await app.navigate('PhotoViewer', { placeId, photoId: placeId });
  await app.captureScreenshots('viewer-missing');
});

test('shared links', async ({ app, api, page }) => {
  await app.open({ link: `/p/${await api.findPlaceId('Lunaris Fun Park')}` });
  await expect(page.getByRole('button', { name: 'See Pro plans' })).toBeVisible();
  await app.captureScreenshots('shared-place-locked');
  await app.openLink('/p/unknown');
  await app.captureScreenshots('shared-place-removed');
  await page.goto(`${api.url}/p/${await api.findPlaceId('Halvorn Power Plant')}`);
  await app.captureScreenshots('landing-place');
  await page.goto(`${api.url}/t/AB12CD`);
  await app.captureScreenshots('landing-tour');
});

test('viewer, Then and now and a shared link without an answer', async ({ app, api, page }) => {
  const placeId = await api.findPlaceId('Halvorn Power Plant');
  const placeUrl = `${api.url}/places/${placeId}{,/**}`;
  await app.open();
  await page.route(placeUrl, route => route.abort());
  await app.navigate('PhotoViewer', { placeId, photoId: placeId });
  await expect(page.getByRole('button', { name: 'Try again' }).last()).toBeVisible();
  await app.captureScreenshots('viewer-error');
  await app.navigate('ThenAndNow', { placeId });
  await app.captureScreenshots('then-and-now-error');

  await page.route(placeUrl, () => undefined);
  await app.restart(`/p/${placeId}`);
  await app.captureScreenshots('shared-place-loading');
  await app.navigate('PhotoViewer', { placeId, photoId: placeId });
  await app.captureScreenshots('viewer-loading');
  await app.navigate('ThenAndNow', { placeId });
  await app.captureScreenshots('then-and-now-loading');
});
