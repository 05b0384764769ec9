import { getPorts } from '../dev/ports';
import { createEmail } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test('a sign-in mail appears as a banner', async ({ app, api, page }) => {
  const email = createEmail();
  const subscription = page.waitForResponse('**/events', { timeout: 0 });
  await app.open({ device: { showsBanners: true } });
  await subscription;

  await api.send('POST', '/auth/code', null, { email });

  await expect(page.locator('.system-banner')).toContainText(await api.readSignInCode(email));
});

test('requests to the API fail while the device is offline', async ({ app, api, page }) => {
  await app.open();

  await app.setOnline(false);

  await expect(page.evaluate(url => fetch(url), `${api.url}/health`)).rejects.toThrow('Failed to fetch');
});

test('the map shows bundled tiles after a restart while offline', async ({ app, page }) => {
  await app.open({ camera: { lat: 52.39, lng: 13.06, zoom: 4 }, device: { isOnline: false } });

  await app.restart();

  await expect(page.locator('.leaflet-tile-loaded[src^="blob:"]').first()).toBeVisible();
});

test('a pinch zooms the map', async ({ app, page }) => {
  await app.open({ camera: { lat: 0, lng: -30, zoom: 3 }, device: { locationPermission: 'denied' } });
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  const request = page.waitForRequest(/\/places\?.*zoom=(?!3\b)/, { timeout: 0 });

  await app.touch.pinch({ x: 170, y: 400 }, 3);

  expect(new URL((await request).url()).searchParams.get('zoom')).toMatch(/^[45]$/);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('the account buttons work past the limit of sign-in codes', async ({ page }) => {
    await page.goto(`http://localhost:${getPorts().preview}`);

    for (let attempt = 0; attempt < 4; attempt++) {
      const refresh = page.waitForResponse(response => response.url().endsWith('/sessions') && response.ok());
      await page.getByRole('button', { name: 'Pro member' }).click();
      expect(await (await refresh).json()).toMatchObject({ user: { email: 'pro@vestige.test' } });
    }
  });
});
