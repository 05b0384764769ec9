import type { Page } from '@playwright/test';
import { createEmail } from './support/ApiClient';
import { expect, test } from './support/fixtures';

async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
}

test('a visitor who skips sign-in reaches the map', async ({ app, page }) => {
  await app.open({ isOnboarded: false });
  await page.getByRole('button', { name: 'Get started' }).tap();
  await page.getByRole('checkbox', { name: 'I understand' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Not now' }).tap();
  await page.getByRole('button', { name: 'Skip' }).tap();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a new member signs up with a mailed code', async ({ api, app, page }) => {
  const email = createEmail();
  await app.open();
  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(email));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ida Brandt');
  await page.getByRole('checkbox', { name: /I accept the Terms/ }).tap();
  await page.getByRole('button', { name: 'Create account' }).tap();

  await expect(page.getByRole('heading', { name: 'Ida Brandt' })).toBeVisible();
});

test('an earlier code still signs in after the address has used up its codes', async ({ api, app, page }) => {
  const { user } = await api.createAccount('member', 'Ida Brandt');
  for (let codeCount = 0; codeCount < 3; codeCount++) {
    await api.send('POST', '/auth/code', null, { email: user.email });
  }
  await app.open();
  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await requestCode(page, user.email);
  await page.getByRole('button', { name: 'I already have a code' }).tap();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(user.email));

  await expect(page.getByRole('heading', { name: 'Ida Brandt' })).toBeVisible();
});

test('a member stays signed in through an offline restart', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount('member', 'Ida Brandt') });
  await app.setOnline(false);

  await app.restart();
  await page.getByRole('button', { name: 'Open menu' }).tap();

  await expect(page.getByRole('heading', { name: 'Ida Brandt' })).toBeVisible();
});

test('a revoked session asks to sign in again', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await api.send('POST', '/auth/sign-out', session);

  await app.open({ session });

  await expect(page.getByRole('heading', { name: 'Sign in again to carry on' })).toBeVisible();
});

test('an invite link that launches the app opens the sign-in sheet', async ({ app, page }) => {
  await app.open({ link: '/i/K7MQ2XPA' });

  await expect(page.getByRole('heading', { name: 'A friend invited you to Vestige' })).toBeVisible();
});
