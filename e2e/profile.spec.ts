import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { DataExport, MemberProfile, User } from '../src/api/generatedApi';
import { createEmail } from './support/ApiClient';
import { expect, test } from './support/fixtures';
import { SERVER_DIRECTORY } from './support/processes';

const GPS_PHOTO_PATH = path.join(SERVER_DIRECTORY, 'test/fixtures/rotated-with-gps.heic');

test('a member changes their name and sets a picture, which is stored without its position', async ({
  api,
  app,
  page,
}) => {
  const session = await api.createAccount();
  await app.open({ session });
  await app.navigate('Profile');
  await page.getByRole('button', { name: 'Edit profile' }).tap();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ida Brandt');
  await page.getByRole('button', { name: 'Change picture' }).tap();
  await app.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), [GPS_PHOTO_PATH]);
  await page.getByRole('button', { name: 'Remove picture' }).waitFor();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByRole('heading', { name: 'Ida Brandt' })).toBeVisible();
  const { avatarUrl } = await api.send<User>('GET', '/me', session);
  const avatar = await page.request.get(String(avatarUrl));
  expect(avatar.headers()['content-type']).toBe('image/jpeg');
  expect(await avatar.text()).not.toMatch(/Exif|GPS/);
});

test('signing up through an invite link earns the inviter a badge', async ({ api, app, page }) => {
  const { user: inviter } = await api.createAccount('member', 'Mara Lind');
  const email = createEmail();
  await app.open({ link: `/i/${inviter.inviteCode}` });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(email));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ida Brandt');
  await page.getByRole('checkbox', { name: /I accept the Terms/ }).tap();
  await page.getByRole('button', { name: 'Create account' }).tap();

  await expect(page.getByText('You joined through Mara Lind’s invite.')).toBeVisible();
  expect((await api.send<MemberProfile>('GET', `/members/${inviter.id}`)).badgeIds).toEqual(['ambassador']);
});

test('a member who is blocked from their profile can be unblocked from the list', async ({
  api,
  app,
  page,
}) => {
  const { user: member } = await api.createAccount('member', 'Otto Falk');
  await app.open({ session: await api.createAccount() });
  await app.navigate('MemberProfile', { userId: member.id });
  await page.getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('button', { name: 'Block member' }).tap();
  await page.getByRole('button', { name: 'Block', exact: true }).tap();
  await expect(page.getByText('You blocked this member')).toBeVisible();

  await app.navigate('BlockedMembers');
  await page.getByRole('button', { name: 'Unblock Otto Falk' }).tap();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('the data export reaches the share sheet', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await app.open({ session });
  await app.navigate('Profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export my data' }).tap(),
  ]);

  const { sections }: DataExport = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(sections.account).toMatchObject([{ email: session.user.email }]);
});

test('deleting the account removes it from the server and the device', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await app.open({ session });
  await app.navigate('Profile');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('button', { name: 'Delete for good' }).tap();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(api.send('GET', '/me', session)).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate(async () => String(await window.device.listStorageKeys())))
    .not.toContain(session.user.id);
});

test('the web page deletes an account with a mailed code', async ({ api, page }) => {
  const { user } = await api.createAccount();
  await page.goto(`${api.url}/account/delete`);
  await page.getByLabel('Email of your account').fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByLabel('Code').fill(await api.readSignInCode(user.email));
  await page.getByRole('button', { name: 'Delete my account' }).tap();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
});
