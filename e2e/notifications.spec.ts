import type { Locator, Page } from '@playwright/test';
import type { Session } from '../dev/presetApp';
import type { ListNotificationsApiResponse } from '../src/api/generatedApi';
import type { ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getNotificationRow, insertBadgeNotifications, postReplies } from './support/notifications';

const REPLIES = ['The boiler room.', 'The lamp room.', 'The pay office.'];
const ROW_MARGIN = 16;
const PAGE_SIZE = 30;
const SECOND_PAGE_URL = /\/notifications\?.*cursor=/;

async function openReplies(api: ApiClient, app: AppDriver, bodies = REPLIES): Promise<Session> {
  const session = await api.createAccount();
  await postReplies(api, session, bodies);
  await app.open({ session });
  await app.navigate('Notifications');
  await expect(getNotificationRow(app.page, bodies[bodies.length - 1])).toBeVisible();
  return session;
}

async function listServerReplies(api: ApiClient, session: Session): Promise<(string | null)[]> {
  const { items } = await api.send<ListNotificationsApiResponse>('GET', '/notifications', session);
  return items.map(item => item.replyExcerpt);
}

async function expectNoOffset(page: Page, text: string): Promise<void> {
  await expect.poll(async () => (await getNotificationRow(page, text).boundingBox())?.x).toBe(ROW_MARGIN);
}

async function scrollUntilVisible(page: Page, target: Locator): Promise<void> {
  await getNotificationRow(page, 'Time Keeper').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('a rejection arrives live, names the reviewer, and shows its reason in My submissions', async ({
  api,
  app,
  page,
}) => {
  const [session, reviewer] = [
    await api.createAccount(),
    await api.createAccount('reviewer', 'Ruben Oakhart'),
  ];
  const place = await api.submitPlace(session);
  await app.open({ session });
  const reason = 'The photo shows another building.';

  await api.send('POST', `/review/places/${place.id}/reject`, reviewer, { version: place.version, reason });

  await page.getByRole('button', { name: /Notifications.*1/ }).tap();
  await expect(getNotificationRow(page, `Ruben Oakhart rejected ${place.name}`)).toContainText(reason);
  await page.getByRole('button', { name: 'Back' }).tap();
  await app.navigate('MySubmissions');
  await expect(page.getByText(reason).filter({ visible: true })).toBeVisible();
});

test('a swiped row stays dismissed after a restart during the undo period', async ({ api, app, page }) => {
  const session = await openReplies(api, app);

  await app.touch.swipe(getNotificationRow(page, 'The pay office.'), { x: -190 });

  await expect(getNotificationRow(page, 'The pay office.')).toBeHidden();
  await expectNoOffset(page, 'The lamp room.');
  await expectNoOffset(page, 'The boiler room.');
  await app.restart();
  await app.navigate('Notifications');
  await expect(getNotificationRow(page, 'The lamp room.')).toBeVisible();
  await expect(getNotificationRow(page, 'The pay office.')).toBeHidden();
  await expect.poll(() => listServerReplies(api, session)).toEqual(['The lamp room.', 'The boiler room.']);
});

test('Undo restores the rows of swipes in both directions', async ({ api, app, page }) => {
  await openReplies(api, app);
  await app.extendUndoPeriod();
  await app.touch.swipe(getNotificationRow(page, 'The boiler room.'), { x: 190 });
  await app.touch.swipe(getNotificationRow(page, 'The pay office.'), { x: -190 });
  await expect(page.getByText('2 notifications dismissed')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expectNoOffset(page, 'The boiler room.');
  await expectNoOffset(page, 'The pay office.');
});

test('a short swipe springs back, and a vertical one scrolls', async ({ api, app, page }) => {
  await openReplies(
    api,
    app,
    Array.from({ length: 9 }, (_, index) => `Room ${index}.`),
  );
  const row = getNotificationRow(page, 'Room 4.');
  const startBox = await row.boundingBox();

  await app.touch.swipe(row, { x: -70 }, () =>
    expect.poll(async () => (await row.boundingBox())?.x).toBeLessThan(0),
  );
  await expectNoOffset(page, 'Room 4.');
  await app.touch.swipe(row, { x: -40, y: -200 });

  await expect.poll(async () => (await row.boundingBox())?.y).toBeLessThan(Number(startBox?.y) - 50);
  await expectNoOffset(page, 'Room 4.');
});

test('an offline dismissal reaches another device when the connection returns', async ({
  api,
  app,
  page,
  secondApp,
}) => {
  const session = await openReplies(api, app);
  await secondApp.open({ session });
  await secondApp.navigate('Notifications');
  await expect(getNotificationRow(secondApp.page, 'The pay office.')).toBeVisible();
  await app.setOnline(false);
  // The banner moves the rows down.
  await expect(page.getByText('Anything you post').filter({ visible: true })).toBeVisible();
  await app.touch.swipe(getNotificationRow(page, 'The pay office.'), { x: -190 });
  await expect(getNotificationRow(page, 'The pay office.')).toBeHidden();
  await app.restart();

  await app.setOnline(true);

  await expect(getNotificationRow(secondApp.page, 'The pay office.')).toBeHidden();
  await expect(getNotificationRow(secondApp.page, 'The lamp room.')).toBeVisible();
});

test('with Reduce Motion, a swiped row leaves and the next one takes its position', async ({
  api,
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openReplies(api, app);
  const row = getNotificationRow(page, 'The pay office.');
  const startBox = await row.boundingBox();

  await app.touch.swipe(row, { x: -190 });

  await expect(row).toBeHidden();
  await expect.poll(() => getNotificationRow(page, 'The lamp room.').boundingBox()).toEqual(startBox);
});

test('a second page that failed loads on retry', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await postReplies(api, session, ['The oldest reply.']);
  await insertBadgeNotifications(api, session, PAGE_SIZE);
  await page.route(SECOND_PAGE_URL, route => route.abort());
  await app.open({ session });
  await app.navigate('Notifications');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await scrollUntilVisible(page, retryButton);
  await page.unroute(SECOND_PAGE_URL);

  await retryButton.tap();

  await expect(getNotificationRow(page, 'The oldest reply.')).toBeVisible();
});

test('a badge notification opens that badge', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await insertBadgeNotifications(api, session, 1);
  await app.open({ session });
  await app.navigate('Notifications');

  await getNotificationRow(page, 'Time Keeper').tap();

  await expect(page.getByText('Show one place in photos from two different years.')).toBeVisible();
});
