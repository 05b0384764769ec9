import type { Page } from '@playwright/test';
import type { Place, Session, Submission } from '../src/api/generatedApi';
import type { ApiClient } from './support/ApiClient';
import { expect, test } from './support/fixtures';
import { getUnusedPosition } from './support/getUnusedPosition';
import {
  addPhotos,
  confirmCoordinates,
  fillPlaceDetails,
  getButton,
  getPhotoPaths,
  waitForPhotoGrid,
} from './support/submitForm';

async function listSubmissions(api: ApiClient, session: Session): Promise<Submission[]> {
  return (await api.send<{ items: Submission[] }>('GET', '/me/submissions', session)).items;
}

async function expectPending(page: Page): Promise<void> {
  await expect(page.getByText('Pending', { exact: true })).toBeVisible({ timeout: 30_000 });
}

test('submits a place with its photos in the chosen order and years', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await app.open({ session });
  await getButton(page, 'Submit a place').tap();
  await confirmCoordinates(page, '48,1234, 11,5678');
  await fillPlaceDetails(page, 'Elm Brickworks');
  await addPhotos(app, getPhotoPaths(2));

  await waitForPhotoGrid(page);
  await page.getByRole('button', { name: /^Photo 2/ }).tap();
  await page.getByRole('radio', { name: 'Earlier…' }).tap();
  await page.getByRole('textbox', { name: 'Year taken, photo 2' }).fill('1998');
  await getButton(page, 'Make cover').tap();
  await getButton(page, 'Submit for review').tap();

  await expectPending(page);
  const [submission] = await listSubmissions(api, session);
  const place = await api.send<Place>('GET', `/places/${submission.id}`, session);
  expect(place).toMatchObject({ name: 'Elm Brickworks', lat: 48.1234, lng: 11.5678 });
  expect(place.photos.map(photo => photo.takenYear)).toEqual([1998, new Date().getFullYear()]);
});

test('reorders photos by dragging', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  await app.navigate('SubmitPlace');
  await confirmCoordinates(page, '48.2, 11.6');
  await addPhotos(app, getPhotoPaths(2));
  const [cover, second] = [1, 2].map(position =>
    page.getByRole('button', { name: new RegExp(`^Photo ${position}`) }),
  );
  const secondSource = await second.locator('img').getAttribute('src');

  await waitForPhotoGrid(page);
  await app.touch.drag(second, cover);

  await expect(cover.locator('img')).toHaveAttribute('src', String(secondSource));
});

test('sends an offline submission once, after a restart and a reconnection', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await app.open({ session });
  await app.setOnline(false);
  await app.navigate('SubmitPlace');
  await confirmCoordinates(page, '48.3, 11.7');
  await fillPlaceDetails(page, 'Signal Box');
  await addPhotos(app, getPhotoPaths(2));
  await getButton(page, 'Submit for review').tap();
  await expect(page.getByText('Waiting for connection')).toBeVisible();

  await app.restart();
  await app.navigate('MySubmissions');
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await app.setOnline(true);

  await expectPending(page);
  expect(await listSubmissions(api, session)).toMatchObject([{ place: { photoCount: 2 } }]);
});

test('creates one place when the response to the submission is lost', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await app.open({ session });
  await page.route(`${api.url}/places`, route => route.fetch().then(() => route.abort()), { times: 1 });
  await app.navigate('SubmitPlace');
  await confirmCoordinates(page, '48.4, 11.8');
  await fillPlaceDetails(page, 'Lime Kiln');
  await addPhotos(app, getPhotoPaths(1));

  await getButton(page, 'Submit for review').tap();

  await expectPending(page);
  await expect(getButton(page, 'Discard Lime Kiln')).toBeHidden();
  expect(await listSubmissions(api, session)).toHaveLength(1);
});

test('keeps the status pending when the owner edits the name', async ({ api, app, page }) => {
  const session = await api.createAccount();
  const place = await api.submitPlace(session);
  await app.open({ session });
  await app.navigate('MySubmissions');

  await getButton(page, `Edit ${place.name}`).tap();
  await page.getByLabel('Name').fill('Old Mill');
  await getButton(page, 'Save changes').tap();

  await expect(getButton(page, 'Withdraw Old Mill')).toBeVisible();
  await expectPending(page);
});

test('keeps the typed text when the version is stale', async ({ api, app, page }) => {
  const session = await api.createAccount();
  const { id, name, version } = await api.submitPlace(session);
  await app.open({ session });
  await app.navigate('MySubmissions');
  await getButton(page, `Edit ${name}`).tap();
  await page.getByLabel('Name').fill('Typed Name');
  await api.send('PATCH', `/places/${id}`, session, { version, name: 'Other Device' });
  await getButton(page, 'Save changes').tap();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();

  await getButton(page, 'Edit Typed Name').tap();
  await getButton(page, 'Save changes').tap();

  await expectPending(page);
  expect(await api.send<Place>('GET', `/places/${id}`, session)).toMatchObject({ name: 'Typed Name' });
});

test('resubmits a rejected place with its photos', async ({ api, app, page }) => {
  const [session, reviewer] = await Promise.all([api.createAccount(), api.createAccount('reviewer')]);
  const { id, name, version } = await api.submitPlace(session);
  await api.send('POST', `/review/places/${id}/reject`, reviewer, { version, reason: 'not_abandoned' });
  await app.open({ session });
  await app.navigate('MySubmissions');
  await expect(page.getByText('This place isn’t abandoned.')).toBeVisible();

  await getButton(page, `Edit and resubmit ${name}`).tap();
  await getButton(page, 'Submit for review').tap();

  await expectPending(page);
  expect(await listSubmissions(api, session)).toMatchObject([
    { status: 'pending', place: { photoCount: 1 } },
  ]);
});

test('withdraws a pending place', async ({ api, app, page }) => {
  const session = await api.createAccount();
  const { name } = await api.submitPlace(session);
  await app.open({ session });
  await app.navigate('MySubmissions');

  await getButton(page, `Withdraw ${name}`).tap();
  await getButton(page, 'Withdraw').tap();

  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
});

test('moves the photos of a duplicate to the existing place', async ({ api, app, page }) => {
  const session = await api.createAccount();
  const { lat, lng } = getUnusedPosition({ lat: 47.5, lng: 10.5 });
  const place = await api.createApprovedPlace({ lat, lng });
  await app.open({ session });
  await app.navigate('SubmitPlace');
  await confirmCoordinates(page, `${(lat + 0.0005).toFixed(4)}, ${lng.toFixed(4)}`);
  await addPhotos(app, getPhotoPaths(2));

  await getButton(page, 'Add my photos there').tap();
  await getButton(page, 'Send 2 photos').tap();

  await expect
    .poll(() => listSubmissions(api, session))
    .toMatchObject([{ type: 'photos', place: { id: place.id }, photos: [{}, {}] }]);
});

test('warns about a locked duplicate without naming it', async ({ api, app, page }) => {
  const place = await api.createApprovedPlace({ lat: 47.6, lng: 10.6, proOnly: true });
  await app.open({ session: await api.createAccount() });
  await app.navigate('SubmitPlace');
  await confirmCoordinates(page, '47.6005, 10.6');
  await fillPlaceDetails(page, 'Pump House');
  await addPhotos(app, getPhotoPaths(1));

  await getButton(page, 'Submit for review').tap();

  await expect(page.getByText('This may already be on the map')).toBeVisible();
  await expect(page.getByText(place.name)).toBeHidden();
});

test('suggests only the changed condition', async ({ api, app, page }) => {
  const session = await api.createAccount();
  const place = await api.createApprovedPlace({ lat: 47.7, lng: 10.7 });
  await app.open({ session });
  await app.navigate('SuggestUpdate', { placeId: place.id });

  await page.getByRole('radio', { name: 'Demolished' }).tap();
  await getButton(page, 'Suggest 1 change').tap();

  await expect
    .poll(async () => (await listSubmissions(api, session)).map(({ changes }) => changes))
    .toEqual([{ condition: 'demolished' }]);
});
