import type { Session } from '../dev/presetApp';
import type { Place } from '../src/api/generatedApi';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openPlace(
  app: AppDriver,
  place: Pick<Place, 'id' | 'name'>,
  session?: Session,
): Promise<void> {
  await app.open({ session });
  await app.navigate('PlaceDetail', { placeId: place.id });
  await expect(app.page.getByRole('heading', { name: place.name })).toBeVisible();
}

test('Rate prompts a visitor to sign in', async ({ app, api, page }) => {
  await openPlace(app, await api.createApprovedPlace());

  await page.getByRole('radio', { name: '4 stars' }).tap();

  await expect(page.getByRole('heading', { name: 'Sign in to rate this place' })).toBeVisible();
});

test('Comment prompts a visitor to sign in', async ({ app, api, page }) => {
  await openPlace(app, await api.createApprovedPlace());

  await page.getByRole('button', { name: 'Be the first to comment' }).tap();

  await expect(page.getByRole('heading', { name: 'Sign in to comment' })).toBeVisible();
});

test('the rating that prompted sign-in is sent afterwards', async ({ app, api, page }) => {
  const { user } = await api.createAccount();
  await openPlace(app, await api.createApprovedPlace());
  await page.getByRole('radio', { name: '4 stars' }).tap();

  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await api.readSignInCode(user.email));

  await expect(page.getByText('4.0 (1)')).toBeVisible();
});

test('ratings of 4 and 5 by two members show as 4.5 (2) after a reload', async ({ app, secondApp, api }) => {
  const place = await api.createApprovedPlace();
  await openPlace(app, place, await api.createAccount());
  await app.page.getByRole('radio', { name: '4 stars' }).tap();
  await expect(app.page.getByText('4.0 (1)')).toBeVisible();
  await openPlace(secondApp, place, await api.createAccount());
  await secondApp.page.getByRole('radio', { name: '5 stars' }).tap();
  await expect(secondApp.page.getByText('2 ratings')).toBeVisible();

  await app.restart();
  await app.navigate('PlaceDetail', { placeId: place.id });

  await expect(app.page.getByText('4.5 (2)')).toBeVisible();
});

test('a rating made offline survives a restart and is sent on reconnect', async ({ app, api, page }) => {
  const place = await api.createApprovedPlace();
  await openPlace(app, place, await api.createAccount());
  await app.setOnline(false);
  await page.getByRole('radio', { name: '3 stars' }).tap();
  await expect(page.getByText('Waiting for connection')).toBeVisible();

  await app.restart();
  await app.navigate('PlaceDetail', { placeId: place.id });
  await expect(page.getByRole('radio', { name: '3 stars' })).toBeChecked();
  await app.setOnline(true);

  await expect(page.getByText('3.0 (1)')).toBeVisible();
});

test('Save and Visited reach the server', async ({ app, api, page }) => {
  const session = await api.createAccount();
  const place = await api.createApprovedPlace();
  await openPlace(app, place, session);

  await page.getByRole('button', { name: 'Save place' }).tap();
  await page.getByRole('switch', { name: 'Visited' }).tap();

  await expect
    .poll(() => api.send('GET', `/places/${place.id}`, session))
    .toMatchObject({ isSaved: true, isVisited: true });
});

test('a swipe on the hero shows the next photo', async ({ app, api, page }) => {
  const name = 'Halvorn Power Plant';
  await openPlace(app, { id: await api.findPlaceId(name), name });

  await app.touch.swipe({ x: 340, y: 200 }, { x: -280 });

  await expect(page.getByText(/^2 \/ \d+$/)).toBeVisible();
});

test('the menu opens again after it was dragged closed', async ({ app, api, page }) => {
  const place = await api.createApprovedPlace();
  await openPlace(app, place);
  await page.getByRole('button', { name: 'More options' }).tap();
  await expect(page.getByRole('button', { name: 'Report this place' })).toBeInViewport({ ratio: 1 });
  // A trial tap waits until the sheet has stopped moving.
  await page.getByRole('button', { name: 'Close' }).tap({ trial: true });
  await app.touch.swipe(page.getByRole('dialog').getByRole('heading'), { y: 260 });
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'More options' }).tap();

  await expect(page.getByRole('button', { name: 'Report this place' })).toBeInViewport();
});

const DESTINATIONS = [
  { destination: 'the photo viewer', buttonName: /^Photo 1 of/, heading: /^\d of \d+$/ },
  { destination: 'Then and now', buttonName: 'Then and now', heading: 'Then and now' },
  { destination: 'Comments', buttonName: /^\d+ comments?$/, heading: /^\d+ comments?$/ },
  { destination: 'Add to tour', buttonName: 'Add to tour', heading: 'Add to a tour' },
];

for (const { destination, buttonName, heading } of DESTINATIONS) {
  test(`a place opens ${destination}`, async ({ app, api, page }) => {
    const name = 'Halvorn Power Plant';
    await openPlace(app, { id: await api.findPlaceId(name), name }, await api.createAccount());

    await page.getByRole('button', { name: buttonName }).tap();

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}
