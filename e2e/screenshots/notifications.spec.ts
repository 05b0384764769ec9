import type { Session } from '../../dev/presetApp';
import type { ApiClient } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';
import { getNotificationRow } from '../support/notifications';

/** Gives a new account a notification of each type, about seeded places. */
async function createNotifiedAccount(api: ApiClient): Promise<Session> {
  const session = await api.createAccount();
  const { id: tourId } = await api.send<{ id: string }>('POST', '/tours', session, {
    title: 'Iron and Steam',
    theme: 'Industry',
  });
  await api.send('POST', `/tours/${tourId}/places`, session, {
    placeId: await api.findPlaceId('Brackwater Colliery'),
  });
  await api.queryDatabase(
    `INSERT INTO notification (user_id, actor_id, type, target_id, place_id, details, is_read, created_at)
     SELECT $1, (SELECT id FROM app_user WHERE display_name = actor ORDER BY created_at LIMIT 1), type,
       coalesce(
         (SELECT id FROM comment WHERE type = 'reply' AND place_id = place.id AND parent_id IS NOT NULL LIMIT 1),
         place.id, $2),
       place.id, details::jsonb, age_hours > 24, now() - age_hours * interval '1 hour'
     FROM (VALUES
       ('reply', 'Jonas Weidner', 'Velmoor Junction', '{}', 0.2),
       ('approved', 'Nadia Ferrant', 'Halvorn Power Plant', '{"submissionType": "place", "xp": 60}', 1),
       ('tourJoin', 'Aiko Moriyane', NULL, '{}', 3),
       ('badge', NULL, NULL, '{"badgeId": "timeKeeper"}', 25),
       ('rejected', 'Ruben Oakhart', 'Marrowby Castle', '{"submissionType": "photos", "rejectReason": "unusable_photos"}', 26),
       ('reply', 'Élise Varenne', 'Lunaris Fun Park', '{}', 200)
     ) AS scene (type, actor, place_name, details, age_hours) LEFT JOIN place ON place.name = place_name`,
    [session.user.id, tourId],
  );
  return session;
}

test('notifications', async ({ api, app, page }) => {
  await app.open({ session: await createNotifiedAccount(api) });
  await app.navigate('Notifications');
  const row = getNotificationRow(page, 'Nadia Ferrant approved');
  await expect(row).toBeVisible();
  await app.captureScreenshots('notifications');

  await app.touch.swipe(row, { x: -115 }, () => app.captureScreenshots('notifications-swipe'));
  await app.extendUndoPeriod();
  await app.touch.swipe(row, { x: -185 }, () => app.captureScreenshots('notifications-threshold'));
  await app.captureScreenshots('notifications-undo');
  await page.getByRole('button', { name: 'Undo' }).tap();

  const markRead = page.getByRole('button', { name: 'Mark as read' });
  // Headless Chromium ends a long touch with a click, which would hit the sheet's backdrop.
  await getNotificationRow(page, 'Aiko Moriyane joined').hover();
  await page.mouse.down();
  await expect(markRead).toBeVisible();
  await page.mouse.up();
  await app.captureScreenshots('notifications-actions');
  await markRead.tap();

  await app.setOnline(false);
  await app.restart();
  await page.setViewportSize({ width: 320, height: 640 });
  await app.navigate('Notifications');
  await app.captureScreenshots('notifications-offline-narrow');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('button', { name: 'Dismiss all' }).tap();
  await app.setOnline(true);
  await expect(page.getByText('All quiet')).toBeVisible();
  await app.captureScreenshots('notifications-empty');

  await page.getByRole('button', { name: 'Notification settings' }).tap();
  await page.getByRole('switch', { name: /^Badges/ }).tap();
  await app.captureScreenshots('notification-settings');
});

test('notifications while loading and after an error', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  const listRequest = new Promise<() => Promise<void>>(resolve => {
    page.route(`${api.url}/notifications`, route => resolve(() => route.abort()), { times: 1 });
  });
  await app.navigate('Notifications');
  const failRequest = await listRequest;
  await app.captureScreenshots('notifications-loading');

  await page.route(`${api.url}/notifications`, route => route.abort());
  await failRequest();
  await app.captureScreenshots('notifications-error');
});
