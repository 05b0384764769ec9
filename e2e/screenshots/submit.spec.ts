import { expect, test } from '../support/fixtures';
import {
  addPhotos,
  confirmCoordinates,
  fillPlaceDetails,
  getButton,
  getPhotoPaths,
  pickLibraryPhotos,
} from '../support/submitForm';

test('submit place', async ({ api, app, page }) => {
  const [{ lat, lng }] = await api.queryDatabase<{ lat: number; lng: number }>(
    'SELECT ST_Y(location::geometry) AS lat, ST_X(location::geometry) AS lng FROM place WHERE name = $1',
    ['Halvorn Power Plant'],
  );
  await app.open({ session: await api.createAccount() });
  await app.navigate('SubmitPlace');
  await page.getByLabel('Coordinates').fill('91, 10');
  await page.getByLabel('Coordinates').blur();
  await app.captureScreenshots('submit-location-error');
  await page.getByLabel('Coordinates').fill(`${(lat + 0.0003).toFixed(5)}, ${(lng - 0.0011).toFixed(5)}`);
  await page.getByLabel('Coordinates').blur();
  await app.captureScreenshots('submit-location');

  await getButton(page, 'Confirm location').tap();
  await getButton(page, 'Submit for review').tap();
  await app.captureScreenshots('submit-errors');

  await fillPlaceDetails(page, 'Brackwater Colliery');
  await page.getByText('Is this already on the map?').scrollIntoViewIfNeeded();
  await app.captureScreenshots('submit-details');

  await addPhotos(app, getPhotoPaths(16));
  await page.getByText(/^Tap a photo/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('submit-photos');

  await page.getByLabel('History').fill('There is a hole in the fence behind the shed.');
  await getButton(page, 'Submit for review').tap();
  await expect(getButton(page, 'Send anyway')).toBeVisible();
  await app.captureScreenshots('submit-entry-instructions');

  await app.setOnline(false);
  await app.restart();
  await app.navigate('SubmitPlace');
  await expect(page.getByText('This is your unsent draft.')).toBeVisible();
  await app.captureScreenshots('submit-draft-offline');
});

test('edit a rejected submission', async ({ api, app, page }) => {
  const placeId = await api.findPlaceId('Rosenhag Manor');
  await app.open({ session: await api.getSeededAccount('member') });
  await page.route(`${api.url}/places/${placeId}`, () => {});
  await app.navigate('SubmitPlace', { placeId });
  await app.captureScreenshots('submit-edit-loading');

  await page.route(`${api.url}/places/${placeId}`, route => route.fulfill({ status: 503 }));
  await app.restart();
  await app.navigate('SubmitPlace', { placeId });
  await app.captureScreenshots('submit-edit-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').tap();
  await app.captureScreenshots('submit-edit');
});

test('my submissions', async ({ api, app, page }) => {
  await app.open({ session: await api.getSeededAccount('member') });
  await app.navigate('MySubmissions');
  await expect(page.getByText('Pending', { exact: true }).first()).toBeVisible();
  await app.captureScreenshots('submissions');

  await app.setOnline(false);
  await getButton(page, 'Submit a place').last().tap();
  await confirmCoordinates(page, '52.1, 12.1');
  await fillPlaceDetails(page, 'Elm Colliery');
  await addPhotos(app, getPhotoPaths(5));
  await getButton(page, 'Submit for review').tap();
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await app.captureScreenshots('submissions-offline');

  await page.route(`${api.url}/media`, () => {});
  await page.route(`${api.url}/media`, route => route.continue(), { times: 2 });
  await app.setOnline(true);
  await expect(page.getByLabel('Photo 2, uploaded')).toBeVisible();
  await app.captureScreenshots('submissions-uploading');

  await page.route(`${api.url}/media`, route =>
    route.fulfill({ status: 400, json: { error: { code: 'validation', message: 'file is not an image' } } }),
  );
  await app.restart();
  await app.navigate('MySubmissions');
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await app.captureScreenshots('submissions-failed');
});

test('my submissions without content', async ({ api, app, page }) => {
  await app.open({ session: await api.createAccount() });
  await page.route('**/me/submissions', () => {});
  await app.navigate('MySubmissions');
  await app.captureScreenshots('submissions-loading');

  await page.route('**/me/submissions', route => route.fulfill({ status: 503 }));
  await app.restart();
  await app.navigate('MySubmissions');
  await app.captureScreenshots('submissions-error');

  await page.unroute('**/me/submissions');
  await getButton(page, 'Try again').tap();
  await app.captureScreenshots('submissions-empty');
});

test('add photos and suggest an update', async ({ api, app, page }) => {
  const placeId = await api.findPlaceId('Halvorn Power Plant');
  await app.open({ session: await api.createAccount() });
  await app.navigate('PlaceDetail', { placeId });
  await app.navigate('AddPhotos', { placeId });
  await app.captureScreenshots('add-photos-empty');
  await addPhotos(app, getPhotoPaths(2));
  await app.captureScreenshots('add-photos');
  await pickLibraryPhotos(app, getPhotoPaths(4).slice(2));
  await getButton(page, 'Send 4 photos').tap();
  await app.captureScreenshots('add-photos-undated');

  await app.restart();
  await app.navigate('SuggestUpdate', { placeId });
  await page.getByRole('radio', { name: 'Demolished' }).tap();
  await app.captureScreenshots('suggest-update');
});
