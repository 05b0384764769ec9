import { expect, test } from '../support/fixtures';
import { getButton } from '../support/submitForm';

const CHALLENGES_URL = /\/challenges$/;
const LEADERBOARD_URL = /\/leaderboard\?/;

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

test('achievements loading, failed and empty', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount('member', 'Ida Brandt') });
  await page.route(CHALLENGES_URL, route => route.fulfill({ status: 500 }));
  await app.navigate('Achievements');
  await expect(page.getByText('Achievements didn’t load')).toBeVisible();
  await app.captureScreenshots('achievements-error');
  await page.route(CHALLENGES_URL, () => undefined);
  await getButton(page, 'Try again').tap();
  await app.captureScreenshots('achievements-loading');

  await page.route(LEADERBOARD_URL, () => undefined);
  await page.getByRole('radio', { name: 'Leaderboard' }).tap();
  await app.captureScreenshots('leaderboard-loading');
  await page.route(LEADERBOARD_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), items: [] } });
  });
  await page.getByRole('radio', { name: 'All time' }).tap();
  await expect(page.getByText('Nobody has earned XP yet')).toBeVisible();
  await app.captureScreenshots('leaderboard-empty');
});
