import type { Page } from '@playwright/test';
import type { Place, Session } from '../src/api/generatedApi';
import { createEmail, type ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getUnusedPosition } from './support/getUnusedPosition';
import {
  addPhotos,
  confirmCoordinates,
  fillPlaceDetails,
  getButton,
  getPhotoPaths,
} from './support/submitForm';

async function approveOpenItem(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'No access advice in text or photos' }).tap();
  await getButton(page, 'Approve').tap();
}

async function editName(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Edit Name/ }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Done').tap();
}

async function openPendingPlace(
  api: ApiClient,
  app: AppDriver,
): Promise<{ owner: Session; id: string; name: string; version: number }> {
  const owner = await api.createAccount();
  const place = await api.submitPlace(owner);
  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('ReviewDetail', { itemType: 'place', itemId: place.id });
  await expect(getButton(app.page, `Edit Name: ${place.name}`)).toBeVisible();
  return { owner, ...place };
}

test('a new member submits a place, a reviewer approves it and a visitor opens it', async ({
  api,
  app,
  page,
  secondApp,
}) => {
  test.slow();
  const email = createEmail();
  const name = `Kiln ${email.slice(0, 6)}`;
  const position = getUnusedPosition({ lat: 46.2187, lng: 21.4402 });

  await test.step('the member signs up and submits', async () => {
    await app.open();
    await getButton(page, 'Submit a place').tap();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await getButton(page, 'Send code').tap();
    await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(email));
    await page.getByRole('textbox', { name: 'Display name' }).fill('Ida Brandt');
    await page.getByRole('checkbox', { name: /I accept the Terms/ }).tap();
    await getButton(page, 'Create account').tap();
    await confirmCoordinates(page, `${position.lat}, ${position.lng}`);
    await fillPlaceDetails(page, name);
    await addPhotos(app, getPhotoPaths(2));
    await getButton(page, 'Submit for review').tap();
    await expect(page.getByText('Pending', { exact: true })).toBeVisible({ timeout: 30_000 });
  });

  await test.step('the reviewer approves', async () => {
    const reviewerPage = secondApp.page;
    // Other tests leave pending places, and the oldest is listed first.
    await api.queryDatabase("UPDATE place SET created_at = now() - interval '1 year' WHERE name = $1", [
      name,
    ]);
    await secondApp.open({ session: await api.createAccount('reviewer') });
    await getButton(reviewerPage, 'Open menu').tap();
    await reviewerPage.getByRole('button', { name: /^Review queue/ }).tap();
    await reviewerPage.getByRole('button', { name }).tap();
    await approveOpenItem(reviewerPage);
    await expect(getButton(reviewerPage, 'Edit Name: Halvorn Pump House')).toBeVisible();
    await expect(page.getByText('Approved · +70 XP')).toBeVisible();
  });

  await test.step('the visitor opens it from the map', async () => {
    const visitorPage = secondApp.page;
    await secondApp.open({ camera: { ...position, zoom: 12 } });
    await getButton(visitorPage, `${name}, Industrial`).tap();
    await visitorPage.getByRole('button', { name: `Open ${name}` }).tap();
    await expect(visitorPage.getByRole('heading', { name })).toBeVisible();
  });
});

test('a rejection reaches the member with its reason and message', async ({ api, app, page }) => {
  const { owner, name } = await openPendingPlace(api, app);

  await getButton(page, 'Reject').tap();
  await page.getByRole('radio', { name: 'Not abandoned' }).tap();
  await page.getByRole('textbox', { name: 'Message to the member' }).fill('It reopened in May.');
  await getButton(page, 'Reject submission').tap();
  await expect(page.getByText(`Rejected: ${name}`)).toBeVisible();

  await app.open({ session: owner });
  await app.navigate('MySubmissions');
  await expect(page.getByText('This place isn’t abandoned. It reopened in May.')).toBeVisible();
});

test('keeps the reviewer’s edits when the owner changes the place first', async ({ api, app, page }) => {
  const { owner, id, version } = await openPendingPlace(api, app);
  const description = 'The owner rewrote this while the reviewer was reading.';
  await editName(page, 'Corrected Name');
  await page.getByRole('switch', { name: /^Pro only/ }).tap();
  await api.send('PATCH', `/places/${id}`, owner, { version, description });

  await approveOpenItem(page);
  await expect(page.getByText('This changed while you were reading')).toBeVisible();
  await approveOpenItem(page);

  await expect
    .poll(() => api.send<Place>('GET', `/places/${id}`, owner))
    .toMatchObject({ status: 'approved', name: 'Corrected Name', description, proOnly: true });
});

test('tells the reviewer that another reviewer decided first', async ({ api, app, page }) => {
  const { id, version } = await openPendingPlace(api, app);
  await api.send('POST', `/review/places/${id}/reject`, await api.createAccount('reviewer'), {
    version,
    reason: 'duplicate',
  });

  await approveOpenItem(page);

  await expect(page.getByText('No longer waiting')).toBeVisible();
});

test('asks for a rejection reason when every photo of a place is rejected', async ({ api, app, page }) => {
  await openPendingPlace(api, app);

  await getButton(page, 'Reject photo 1').tap();
  await approveOpenItem(page);

  await expect(getButton(page, 'Reject submission')).toBeVisible();
});

test('approves a photo set without the rejected photo', async ({ api, app, page }) => {
  const [member, place] = await Promise.all([
    api.createAccount(),
    api.createApprovedPlace({ lat: 45.1, lng: 22.1 }),
  ]);
  const uploads = await Promise.all(getPhotoPaths(2).map(path => api.uploadPhoto(member, path)));
  const photos = uploads.map((upload, index) => ({ mediaId: upload.id, takenYear: 2001 + index }));
  const { id } = await api.send<{ id: string }>('POST', `/places/${place.id}/photos`, member, { photos });
  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('ReviewDetail', { itemType: 'photos', itemId: id });

  await getButton(page, 'Reject photo 1').tap();
  await approveOpenItem(page);
  await page.getByRole('radio', { name: 'Photos are unusable' }).tap();
  await getButton(page, 'Approve the other photos').tap();

  await expect
    .poll(async () =>
      (await api.send<Place>('GET', `/places/${place.id}`)).photos.map(photo => photo.takenYear),
    )
    .toEqual([2020, 2002]);
});

test('an owner’s report lets a reviewer remove the place', async ({ api, app, page }) => {
  const { id, name } = await api.createApprovedPlace({ lat: 45.2, lng: 22.2 });
  await app.open({ session: await api.createAccount() });
  await app.navigate('PlaceDetail', { placeId: id });
  await getButton(page, 'More options').tap();
  await page.getByRole('button', { name: /^Report/ }).tap();
  await page.getByRole('radio', { name: /^I own this property/ }).tap();
  await page.getByRole('textbox', { name: 'Details' }).fill('The yard is ours.');
  await Promise.all([
    page.waitForResponse(
      response => response.url().endsWith('/reports') && response.request().method() === 'POST',
    ),
    getButton(page, 'Send report').tap(),
  ]);

  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('ReviewQueue');
  await page.getByRole('radio', { name: /^Reports/ }).tap();
  await page.getByRole('button', { name }).tap();
  await expect(page.getByText('The yard is ours.')).toBeVisible();
  await getButton(page, 'Remove place').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove place' }).tap();

  await expect(page.getByText('The content has been removed.')).toBeVisible();
  await expect(api.send('GET', `/places/${id}`)).rejects.toThrow('status 404');
});

test('a reviewer makes an approved place Pro-only from its menu', async ({ api, app, page }) => {
  const { id } = await api.createApprovedPlace({ lat: 45.3, lng: 22.3 });
  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('PlaceDetail', { placeId: id });

  await getButton(page, 'More options').tap();
  await page.getByRole('button', { name: /^Revise or remove/ }).tap();
  await page.getByRole('switch', { name: /^Pro only/ }).tap();
  await getButton(page, 'Save changes').tap();

  await expect(page.getByRole('heading', { name: 'Revise place' })).toBeHidden();
  await expect(api.send('GET', `/places/${id}`)).rejects.toThrow('pro_required');
});

test('a reviewer reinstates a member from the audit log', async ({ api, app, page }) => {
  const name = `Member ${createEmail().slice(0, 6)}`;
  const [member, reviewer] = await Promise.all([
    api.createAccount('member', name),
    api.createAccount('reviewer'),
  ]);
  await api.send('POST', `/review/members/${member.user.id}/suspension`, reviewer, { isSuspended: true });
  await app.open({ session: reviewer });
  await app.navigate('AuditLog');

  await page.getByRole('button', { name }).tap();
  await getButton(page, 'Reinstate member').tap();

  await expect.poll(() => api.send('GET', '/me', member)).toMatchObject({ isSuspended: false });
});

test('an approved update appears in the condition history', async ({ api, app, page }) => {
  const place = await api.createApprovedPlace({ lat: 45.4, lng: 22.4 });
  const { id } = await api.send<{ id: string }>(
    'POST',
    `/places/${place.id}/updates`,
    await api.createAccount(),
    { changes: { condition: 'demolished' } },
  );
  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('ReviewDetail', { itemType: 'update', itemId: id });

  await approveOpenItem(page);

  await expect
    .poll(async () =>
      (await api.send<Place>('GET', `/places/${place.id}`)).conditionHistory
        .map(entry => entry.condition)
        .sort(),
    )
    .toEqual(['decaying', 'demolished']);
});
