import { expect, test } from '../support/fixtures';

test('profile and its sheets', async ({ app, api, page }) => {
  await app.open({ session: await api.getSeededAccount('pro') });
  await app.navigate('Profile');
  await app.captureScreenshots('profile');
  await page.getByRole('button', { name: 'Appearance' }).tap();
  await app.captureScreenshots('profile-appearance');
  await page.getByRole('radio', { name: 'System' }).tap();
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await app.captureScreenshots('profile-scrolled');
  await app.navigate('DeleteAccount');
  await app.captureScreenshots('profile-delete');
  await app.navigate('EditProfile');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ma');
  await app.captureScreenshots('profile-edit');
});

test('profile of a free member', async ({ app, api }) => {
  await app.open({ session: await api.getSeededAccount('member') });
  await app.navigate('Profile');
  await app.captureScreenshots('profile-free');
});

test('profile of a new member, offline on a small phone', async ({ app, api, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open({ session: await api.createAccount('member', 'Maximiliane Schwarzenberger') });
  await app.setOnline(false);
  await app.navigate('Profile');
  await app.captureScreenshots('profile-offline');
});

test('member profile and blocking', async ({ app, api, page }) => {
  const { user } = await api.getSeededAccount('member');
  await app.open({ session: await api.createAccount() });
  await app.navigate('BlockedMembers');
  await app.captureScreenshots('blocked-members-empty');
  await app.navigate('MemberProfile', { userId: user.id });
  await app.captureScreenshots('member-photos');
  await page.getByRole('radiogroup', { name: 'Contributions' }).getByText('Places').tap();
  await app.captureScreenshots('member-places');
  await page.getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('button', { name: 'Block member' }).tap();
  await page.getByRole('button', { name: 'Block', exact: true }).tap();
  await expect(page.getByText('You blocked this member')).toBeVisible();
  await app.captureScreenshots('member-blocked');
  await app.navigate('BlockedMembers');
  await app.captureScreenshots('blocked-members');
});

test('member profile that is loading, fails or is deleted', async ({ app, api, page }) => {
  const userId = crypto.randomUUID();
  await app.open();
  await page.route(
    `${api.url}/members/${userId}`,
    async route => {
      await app.captureScreenshots('member-loading');
      await route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
    },
    { times: 1 },
  );
  await app.navigate('MemberProfile', { userId });
  await page.getByText('This profile didn’t load').waitFor();
  await app.captureScreenshots('member-error');
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('This member has left')).toBeVisible();
  await app.captureScreenshots('member-deleted');
});

test('account web pages', async ({ app, api, page }) => {
  await page.goto(`${api.url}/account/delete`);
  await app.captureScreenshots('web-delete-account');
  await page.goto(`${api.url}/legal/contact`);
  await app.captureScreenshots('web-contact');
});
