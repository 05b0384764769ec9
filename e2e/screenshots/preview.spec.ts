import { getPorts } from '../../dev/ports';
import { expect, test } from '../support/fixtures';

test.use({
  viewport: { width: 1280, height: 900 },
  isMobile: false,
  deviceScaleFactor: 1,
  colorScheme: null,
});

test('phone frame', async ({ page }) => {
  await page.goto(`http://localhost:${getPorts().preview}`);
  await page.getByRole('button', { name: 'Member', exact: true }).click();
  await page.getByRole('button', { name: 'Dark' }).click();
  await expect(page.frameLocator('iframe').locator('.leaflet-tile-loaded').first()).toBeVisible();
  await page.screenshot({ path: 'screenshots/preview-frame.png' });
});
