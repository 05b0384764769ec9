import { expect, test } from '../support/fixtures';
import { getButton } from '../support/submitForm';

test('achievements', async ({ api, app, page }) => {
  await app.open({ session: await api.getSeededAccount('member') });
  await app.navigate('Achievements');
  await expect(page.getByText('Winter light')).toBeVisible();
  await app.captureScreenshots('achievements');

  await getButton(page, 'Show all badges').tap();
  await app.captureScreenshots('achievements-badges');
  await page.getByRole('button', { name: /^Cartographer/ }).tap();
  await app.captureScreenshots('achievements-badge');
  await getButton(page, 'Close').first().tap();

  await page.getByRole('radio', { name: 'Leaderboard' }).tap();
  await expect(page.getByText('You', { exact: true })).toBeVisible();
  await app.captureScreenshots('leaderboard');

  await app.setOnline(false);
  await page.getByRole('radio', { name: 'All time' }).tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreenshots('leaderboard-error');
  await page.getByRole('radio', { name: 'Progress' }).tap();
  await expect(page.getByText('Winter light')).toBeAttached();
  await app.captureScreenshots('achievements-offline');
});

test('badge celebration', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await api.queryDatabase("INSERT INTO user_badge (user_id, badge_id) VALUES ($1, 'firstFind')", [
    session.user.id,
  ]);
  await app.open({ session, keepsCelebrations: true });
  await expect(page.getByRole('heading', { name: 'First Find' })).toBeVisible();
  await app.captureScreenshots('badge-celebration');
});
