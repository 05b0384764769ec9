import type { Tour } from '../src/api/generatedApi';
import type { ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { purchaseYearlyPlan, tapButton } from './support/paywall';
import { openToursTab } from './support/tours';

const [HALVORN, VELMOOR, NORRICK] = ['Halvorn Power Plant', 'Velmoor Junction', 'Norrick Viaduct'];

/** Returns a function that reads the place names of the opened tour from the server. */
async function openOwnTour(app: AppDriver, api: ApiClient): Promise<() => Promise<unknown[]>> {
  const session = await api.createAccount();
  const { id } = await api.createTour(session, 'End of the Line', [HALVORN, VELMOOR, NORRICK]);
  await app.open({ session });
  await app.navigate('TourDetail', { tourId: id });
  await expect(app.page.getByRole('heading', { name: '3 places' })).toBeVisible();
  return async () =>
    (await api.send<Tour>('GET', `/tours/${id}`, session)).places.map(place => !place.locked && place.name);
}

test('New tour opens the paywall for a free member with 3 tours, and continues after a purchase', async ({
  app,
  api,
  page,
}) => {
  const session = await api.createAccount();
  await Promise.all(['One', 'Two', 'Three'].map(title => api.createTour(session, title)));
  await openToursTab(app, session);
  await expect(page.getByRole('radio', { name: 'My tours · 3' })).toBeVisible();

  await tapButton(page, 'New tour');

  await expect(page.getByRole('heading', { name: 'Make room for every tour' })).toBeVisible();
  await purchaseYearlyPlan(page);
  await tapButton(page, 'Continue to your new tour');
  await page.getByRole('textbox', { name: 'Title' }).fill('Four');
  await page.getByRole('radio', { name: 'Architecture' }).tap();
  await tapButton(page, 'Create tour');
  await expect(page.getByRole('heading', { name: 'Four' })).toBeVisible();
});

test('the code AB12CD puts the tour and its places under joined tours', async ({ app, api, page }) => {
  await openToursTab(app, await api.createAccount());

  await tapButton(page, 'Enter a code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('AB12CD');
  await tapButton(page, 'Join tour');

  await expect(page.getByRole('button', { name: HALVORN })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Joined · 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Iron and Steam.*5 places/ })).toBeVisible();
});

test('a link with a replaced code shows "Tour not found"', async ({ app, api, page }) => {
  const owner = await api.createAccount();
  const tour = await api.createTour(owner, 'End of the Line');
  await api.send('POST', `/tours/${tour.id}/code`, owner);
  await app.open({ session: await api.createAccount(), link: `/t/${tour.inviteCode}` });

  await tapButton(page, 'Join tour');

  await expect(page.getByRole('alert')).toContainText('Tour not found');
});

test('a member who joins appears live, and opens their profile', async ({ app, api, page }) => {
  const [owner, member] = [await api.createAccount(), await api.createAccount('member', 'Otto Falk')];
  const tour = await api.createTour(owner, 'End of the Line');
  await app.open({ session: owner });
  await app.navigate('TourDetail', { tourId: tour.id });

  await api.send('POST', '/tours/join', member, { code: tour.inviteCode });
  await tapButton(page, '2 members');
  await tapButton(page, 'Otto Falk');

  await expect(page.getByRole('heading', { name: 'Otto Falk' })).toBeVisible();
});

test('dragging a place saves the order', async ({ app, api, page }) => {
  const getPlaceNames = await openOwnTour(app, api);

  await app.touch.drag(
    page.getByRole('button', { name: `Move or remove ${HALVORN}` }),
    page.getByRole('button', { name: `Move or remove ${NORRICK}` }),
  );

  await expect.poll(getPlaceNames).toEqual([VELMOOR, NORRICK, HALVORN]);
});

test('Move up saves the order without a drag', async ({ app, api, page }) => {
  const getPlaceNames = await openOwnTour(app, api);

  await tapButton(page, `Move or remove ${NORRICK}`);
  await tapButton(page, 'Move up');

  await expect.poll(getPlaceNames).toEqual([HALVORN, NORRICK, VELMOOR]);
});

test('Undo returns a removed place to its position', async ({ app, api, page }) => {
  const getPlaceNames = await openOwnTour(app, api);
  await app.extendUndoPeriod();
  await tapButton(page, `Move or remove ${HALVORN}`);
  await tapButton(page, 'Remove from tour');

  await tapButton(page, 'Undo');

  await expect.poll(getPlaceNames).toEqual([HALVORN, VELMOOR, NORRICK]);
});

test('an opened tour is readable after a restart without a connection', async ({ app, api, page }) => {
  await openOwnTour(app, api);
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Tours' }).tap();
  await expect
    .poll(() => page.evaluate(() => window.device.listStorageKeys()))
    .toContainEqual(expect.stringContaining('tours/owner'));
  await app.setOnline(false);

  await app.restart();
  await page.getByRole('tab', { name: 'Tours' }).tap();
  await tapButton(page, 'End of the Line');

  await expect(page.getByRole('button', { name: VELMOOR })).toBeVisible();
});
