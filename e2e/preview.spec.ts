import { getPorts } from '../dev/ports';
import { createEmail } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test('a sign-in mail appears as a banner', async ({ app, api, page }) => {
  const email = createEmail();
  const subscription = page.waitForResponse('**/events');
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
