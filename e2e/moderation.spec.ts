import type { Page } from '@playwright/test';
import type { Place, ReportTargetType } from '../src/api/generatedApi';
import { createEmail, type ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getUnusedPosition } from './support/getUnusedPosition';
import { getButton } from './support/submitForm';

async function openReport(
  api: ApiClient,
  app: AppDriver,
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  await api.send('POST', '/reports', await api.createAccount(), { targetType, targetId, reason: 'spam' });
  const [{ id }] = await api.queryDatabase<{ id: string }>(
    'SELECT id FROM report_case WHERE target_id = $1',
    [targetId],
  );
  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('ReviewDetail', { itemType: 'report', itemId: id });
}

async function openAuditLog(app: AppDriver): Promise<void> {
  await app.restart();
  await app.navigate('AuditLog');
}

async function restoreFromAuditLog(app: AppDriver, placeName: string): Promise<void> {
  await openAuditLog(app);
  await app.page.getByRole('button', { name: new RegExp(`Report upheld.*${placeName}`) }).tap();
  await getButton(app.page, 'Restore').tap();
  await expect(app.page.getByText('The content is visible again.')).toBeVisible();
}

async function hideOpenTarget(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).tap();
  await expect(page.getByText('Hidden. You can restore it from the audit log.')).toBeVisible();
}

test('a hidden comment is restored from the audit log', async ({ api, app, page }) => {
  const { id: placeId, name } = await api.createApprovedPlace({ lat: 45.5, lng: 22.5 });
  const comment = await api.send<{ id: string }>('POST', '/comments', await api.createAccount(), {
    placeId,
    body: 'The chimney was still standing in May.',
  });
  await openReport(api, app, 'comment', comment.id);
  await hideOpenTarget(page, 'Hide comment');
  expect(await api.send<Place>('GET', `/places/${placeId}`)).toMatchObject({ commentCount: 0 });

  await restoreFromAuditLog(app, name);

  expect(await api.send<Place>('GET', `/places/${placeId}`)).toMatchObject({ commentCount: 1 });
});

test('a hidden place returns to the map when it is restored', async ({ api, app, page }) => {
  const position = getUnusedPosition({ lat: 45.6, lng: 22.6 });
  const { id, name } = await api.createApprovedPlace(position);
  await openReport(api, app, 'place', id);
  await hideOpenTarget(page, 'Hide place');
  await expect(api.send('GET', `/places/${id}`)).rejects.toThrow('status 404');

  await restoreFromAuditLog(app, name);

  await app.open({ camera: { ...position, zoom: 12 } });
  await expect(getButton(page, `${name}, Industrial`)).toBeVisible();
});

test('a suspension reaches the audit log with its note', async ({ api, app, page }) => {
  const name = `Member ${createEmail().slice(0, 6)}`;
  const member = await api.createAccount('member', name);
  await openReport(api, app, 'member', member.user.id);

  await getButton(page, 'Suspend member').last().tap();
  await page.getByRole('textbox', { name: 'Note for the audit log' }).fill('Sells prints in every thread.');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend member' }).tap();
  await expect(page.getByText('Report upheld.')).toBeVisible();

  await openAuditLog(app);
  await expect(page.getByRole('button', { name: new RegExp(`Member suspended.*${name}`) })).toContainText(
    'Sells prints in every thread.',
  );
});

test('a reviewer suspends a reinstated member again from the audit log', async ({ api, app, page }) => {
  const name = `Member ${createEmail().slice(0, 6)}`;
  const [member, reviewer] = await Promise.all([
    api.createAccount('member', name),
    api.createAccount('reviewer'),
  ]);
  await api.send('POST', `/review/members/${member.user.id}/suspension`, reviewer, { isSuspended: false });
  await app.open({ session: reviewer });
  await app.navigate('AuditLog');

  await page.getByRole('button', { name }).tap();
  await getButton(page, 'Suspend member').tap();
  await page
    .getByRole('dialog', { name: 'Suspend this member?' })
    .getByRole('button', { name: 'Suspend member' })
    .tap();

  await expect.poll(() => api.send('GET', '/me', member)).toMatchObject({ isSuspended: true });
});
