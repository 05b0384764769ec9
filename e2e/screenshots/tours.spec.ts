import { expect, test } from '../support/fixtures';
import { setSubscription, tapButton } from '../support/paywall';
import { openToursTab } from '../support/tours';

const TOUR_LIST_URL = /\/tours\?/;

test('tours list and its sheets', async ({ app, api, page }) => {
  await openToursTab(app, await api.getSeededAccount('member'));
  await expect(page.getByText('Quiet Stones')).toBeVisible();
  await app.captureScreenshots('tours-list');
  await tapButton(page, 'Enter a code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ab12co');
  await tapButton(page, 'Join tour');
  await expect(page.getByText('Tour not found')).toBeVisible();
  await app.captureScreenshots('tours-join');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().tap();
  await page.getByRole('radio', { name: 'Joined' }).tap();
  await tapButton(page, 'After Closing Time');
  await app.captureScreenshots('tours-detail-locked');
});

test('tours detail of the owner', async ({ app, api, page }) => {
  await openToursTab(app, await api.getSeededAccount('member'));
  await tapButton(page, 'Close to Home');
  await app.captureScreenshots('tours-detail');
  await tapButton(page, 'Show on a map');
  await app.captureScreenshots('tours-map');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add a place');
  await page.getByRole('searchbox').fill('hal');
  await expect(page.getByRole('checkbox', { name: 'Halvorn' })).toBeChecked();
  await app.captureScreenshots('tours-add-places');
  await tapButton(page, 'Done');
  await page.getByRole('button', { name: 'More options', exact: true }).tap();
  await app.captureScreenshots('tours-menu');
  await tapButton(page, 'Export as GPX');
  await expect.poll(() => app.getSystemActions()).toEqual([{ type: 'shareFile', text: 'vestige-tour.gpx' }]);
  await tapButton(page, '4 members');
  await app.captureScreenshots('tours-members');
});

test('tours detail with Pro-only places, for a Pro member', async ({ app, api, page }) => {
  await openToursTab(app, await api.getSeededAccount('pro'));
  await tapButton(page, 'After Closing Time');
  await page
    .getByRole('button', { name: /^Move or remove/ })
    .last()
    .scrollIntoViewIfNeeded();
  await app.captureScreenshots('tours-detail-pro');
});

test('tours from a place', async ({ app, api, page }) => {
  const session = await api.createAccount();
  await api.createTour(session, 'Iron and Steam', ['Brackwater Colliery']);
  await api.createTour(session, 'Quiet Stones', ['Wrenhollow Abbey', 'Aldenmere Belfry']);
  await app.open({ session });
  await app.navigate('PlaceDetail', { placeId: await api.findPlaceId('Halvorn Power Plant') });
  await tapButton(page, 'Add to tour');
  await page.getByRole('checkbox', { name: 'Iron and Steam' }).tap();
  await expect(page.getByRole('checkbox', { name: /Iron and Steam.*2 places/ })).toBeChecked();
  await app.captureScreenshots('tours-add-to-tour');
  await tapButton(page, 'New tour');
  await page.getByRole('textbox', { name: 'Title' }).fill('End of the Line');
  await page.getByRole('radio', { name: 'Railways' }).tap();
  await app.captureScreenshots('tours-new');
  await tapButton(page, 'Create tour');
  await expect(page.getByText('Added to End of the Line')).toBeVisible();
});

test('tours without content', async ({ app, api, page }) => {
  await openToursTab(app);
  await app.captureScreenshots('tours-visitor');
  await page.route(TOUR_LIST_URL, () => undefined);
  await openToursTab(app, await api.createAccount());
  await app.captureScreenshots('tours-loading');
  await page.route(TOUR_LIST_URL, route => route.fulfill({ status: 500 }));
  await page.getByRole('radio', { name: 'Joined' }).tap();
  await expect(page.getByText('Tours didn’t load')).toBeVisible();
  await app.captureScreenshots('tours-error');
  await page.unroute(TOUR_LIST_URL);
  await openToursTab(app, await api.createAccount());
  await app.captureScreenshots('tours-empty');
});

test('tours after Pro has ended, and offline on a small phone', async ({ app, api, page }) => {
  const session = await api.createAccount('pro');
  await api.createTour(session, 'First Finds');
  await api.createTour(session, 'Quiet Stones', ['Wrenhollow Abbey']);
  await api.createTour(session, 'Empty Sidings');
  await api.createTour(session, 'Stillgelegte Eisenbahnausbesserungswerke', [
    'Velmoor Junction',
    'Lunaris Fun Park',
  ]);
  await setSubscription(api, session, 'ended', -1);
  await openToursTab(app, session);
  await expect(page.getByRole('heading', { name: 'Your Pro plan has ended' })).toBeVisible();
  await app.captureScreenshots('tours-lapsed');
  await page.setViewportSize({ width: 320, height: 640 });
  await tapButton(page, 'Stillgelegte');
  await app.captureScreenshots('tours-small-detail');
  await app.setOnline(false);
  await tapButton(page, 'Back');
  await tapButton(page, 'Stillgelegte');
  await app.captureScreenshots('tours-offline');
});

test('tours detail while loading, without places and after its deletion', async ({ app, api, page }) => {
  const session = await api.createAccount('member', 'Ida Brandt');
  const { id: tourId } = await api.createTour(session, 'End of the Line');
  await app.open({ session });
  await page.route(
    `${api.url}/tours/${tourId}`,
    async route => {
      await app.captureScreenshots('tours-detail-loading');
      await route.continue();
    },
    { times: 1 },
  );
  await app.navigate('TourDetail', { tourId });
  await page.getByText('No places yet').waitFor({ timeout: 60_000 });
  await app.captureScreenshots('tours-detail-empty');
  await tapButton(page, 'New code');
  await app.captureScreenshots('tours-new-code');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Add a place');
  await app.captureScreenshots('tours-add-places-prompt');
  await api.send('DELETE', `/tours/${tourId}`, session);
  await app.navigate('TourMap', { tourId });
  await expect(page.getByText('This tour is gone').last()).toBeVisible();
  await app.captureScreenshots('tours-detail-gone');
});
