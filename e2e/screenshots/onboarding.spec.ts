import { createEmail } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';

test('onboarding', async ({ app, page }) => {
  await app.open({ isOnboarded: false });
  await app.captureScreenshots('onboarding-welcome');
  await page.getByRole('button', { name: /Language/ }).tap();
  await app.captureScreenshots('onboarding-language');
  await page.getByRole('radio', { name: 'English' }).tap();
  await page.getByRole('button', { name: 'Get started' }).tap();
  await page.getByRole('checkbox', { name: 'I understand' }).tap();
  await app.captureScreenshots('onboarding-safety');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await app.captureScreenshots('onboarding-location');
  await page.getByRole('button', { name: 'Allow location' }).tap();
  await app.captureScreenshots('onboarding-sign-in');
});

test('sign-in', async ({ api, app, page }) => {
  const email = createEmail();
  await app.open();
  await app.navigate('SignIn', { reason: 'rate' });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.captureScreenshots('sign-in-email');

  await app.setOnline(false);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByText(/can’t be reached/)).toBeVisible();
  await app.captureScreenshots('sign-in-offline');

  await app.setOnline(true);
  await page.getByRole('button', { name: 'Send code' }).tap();
  const code = await api.readSignInCode(email);
  const codeInput = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeInput.fill(code.slice(0, 4));
  await app.captureScreenshots('sign-in-code');

  await codeInput.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText(/wrong or has expired/)).toBeVisible();
  await app.captureScreenshots('sign-in-wrong-code');

  await codeInput.fill(code);
  await page.getByRole('button', { name: 'Create account' }).tap();
  await app.captureScreenshots('sign-in-new-member');
});

for (const type of ['visitor', 'member', 'reviewer'] as const) {
  test(`drawer of a ${type}`, async ({ api, app, page }) => {
    await app.open({ session: type === 'visitor' ? undefined : await api.getSeededAccount(type) });
    await page.getByRole('button', { name: 'Open menu' }).tap();
    await app.captureScreenshots(`drawer-${type}`);
  });
}

test('safety notice and legal documents', async ({ app }) => {
  await app.open();
  await app.navigate('SafetyNotice');
  await app.captureScreenshots('safety-notice');
  for (const document of ['terms', 'privacy', 'contact'] as const) {
    await app.navigate('Legal', { document });
    await app.captureScreenshots(`legal-${document}`);
  }
});
