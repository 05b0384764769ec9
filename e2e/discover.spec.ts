import type { Locator, Page, Request } from '@playwright/test';
import type { DiscoverItem, Photo, Place } from '../src/api/generatedApi';
import type { ApiClient } from './support/ApiClient';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getUnusedPosition } from './support/getUnusedPosition';

const PLACE_NAME = 'Halvorn Power Plant';

function getGrid(page: Page): Locator {
  return page.getByRole('list', { name: 'Photos' });
}

async function openDiscover(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Discover' }).tap();
  await expect(getGrid(page).getByRole('listitem').first()).toBeVisible();
}

/** Shows the only photo of a new place to another member. */
async function openViewer(app: AppDriver, api: ApiClient): Promise<Photo> {
  const { id: placeId } = await api.createApprovedPlace();
  const { photos } = await api.send<Place>('GET', `/places/${placeId}`);
  await app.open({ session: await api.createAccount() });
  await app.navigate('PhotoViewer', { placeId, photoId: photos[0].id });
  return photos[0];
}

async function getBox(locator: Locator): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return box;
}

test('a Pro member’s nearby request has rounded coordinates and no session token', async ({
  app,
  api,
  page,
}) => {
  const session = await api.createAccount('pro');
  const position = getUnusedPosition({ lat: -24.39123, lng: 133.06456 });
  const place = await api.createApprovedPlace({ ...position, lng: 133.1, proOnly: true });
  const requests: Request[] = [];
  page.on('request', request => /[?&]lat=/.test(request.url()) && requests.push(request));
  await app.open({ session, device: { position } });
  await openDiscover(page);

  await page.getByRole('radio', { name: /^Near me/ }).tap();

  await expect(page.getByText('1 photo nearby')).toBeVisible();
  await expect(page.getByRole('button', { name: place.name })).toBeVisible();
  expect(new Set(requests.map(request => new URL(request.url()).search))).toEqual(
    new Set([`?lat=${position.lat.toFixed(2)}&lng=133.06&radius=25`]),
  );
  const headers = await Promise.all(requests.map(request => request.allHeaders()));
  expect(JSON.stringify(headers)).not.toContain(session.token);
});

test('the viewer zooms, pages and closes by gesture', async ({ app, api, page }) => {
  const placeId = await api.findPlaceId(PLACE_NAME);
  const photo = page.getByRole('img', { name: /^Photo \d of 3/ });
  const getPhotoWidth = async (): Promise<number> => Math.round((await getBox(photo)).width);
  const center = { x: 195, y: 360 };
  await app.open();
  await app.navigate('PlaceDetail', { placeId });
  await page.getByRole('button', { name: /^Photo 1 of 3/ }).tap();
  await expect(page.getByRole('heading', { name: '1 of 3' })).toBeVisible();
  await expect.poll(getPhotoWidth).toBe(390);

  await test.step('a pinch zooms in', async () => {
    await app.touch.pinch(center, 3);
    await expect.poll(getPhotoWidth).toBeGreaterThan(600);
  });
  await test.step('a drag pans the zoomed photo instead of paging', async () => {
    const { x } = await getBox(photo);
    await app.touch.swipe(center, { x: -150 });
    await expect.poll(async () => (await getBox(photo)).x).toBeLessThan(x - 50);
    await expect(page.getByRole('heading', { name: '1 of 3' })).toBeVisible();
  });
  await test.step('a double tap zooms out', async () => {
    await app.touch.doubleTap(center);
    await expect.poll(getPhotoWidth).toBe(390);
  });
  await test.step('a swipe shows the next photo', async () => {
    await app.touch.swipe({ x: 340, y: 360 }, { x: -280 });
    await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
  });
  await test.step('a drag down closes the viewer', async () => {
    await app.touch.swipe(center, { y: 220 });
    await expect(page.getByRole('button', { name: 'View place' })).toBeHidden();
  });
});

test('the grid keeps its scroll position after a place was opened from the viewer', async ({ app, page }) => {
  await app.open();
  await openDiscover(page);
  await expect(page.getByRole('button', { name: /^Then and now: / })).toBeVisible();
  // The list recycles its elements, so after a scroll only the label identifies a tile.
  const label = await getGrid(page)
    .getByRole('button', { name: /taken in/i })
    .nth(4)
    .getAttribute('aria-label');
  const tile = getGrid(page)
    .getByRole('button', { name: String(label) })
    .first();
  await tile.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await tile.tap({ trial: true });
  const scrollTop = await getGrid(page).evaluate(grid => grid.scrollTop);
  expect(scrollTop).toBeGreaterThan(0);

  await tile.tap();
  await page.getByRole('button', { name: 'View place' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect.poll(() => getGrid(page).evaluate(grid => grid.scrollTop)).toBe(scrollTop);
});

test('the divider of the featured pair follows a drag in Then and now', async ({ app, page }) => {
  await app.open();
  await openDiscover(page);
  await page.getByRole('button', { name: /^Then and now: / }).tap();
  const divider = page.getByRole('slider', { name: /^Divider between/ });
  // The divider reaches the centre of the window once the photos have been measured.
  await expect
    .poll(async () => {
      const { x, width } = await getBox(divider);
      return Math.round(x + width / 2);
    })
    .toBe(195);

  await app.touch.swipe(divider, { x: 117 });

  await expect(divider).toHaveAttribute('aria-valuenow', '80');
});

test('the featured pair leads to its place', async ({ app, page }) => {
  await app.open();
  await openDiscover(page);
  await page.getByRole('button', { name: /^Then and now: / }).tap();

  await page.getByRole('button', { name: 'View place' }).tap();

  await expect(page.getByRole('button', { name: /^Photo 1 of/ })).toBeVisible();
});

test('the credit in the viewer opens the profile of the author', async ({ app, api, page }) => {
  const { author } = await openViewer(app, api);

  await page.getByRole('link', { name: author.displayName }).tap();

  await expect(page.getByRole('heading', { name: author.displayName })).toBeVisible();
});

test('the menu of the viewer reports the photo', async ({ app, api, page }) => {
  const { id } = await openViewer(app, api);

  await page.getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('button', { name: 'Report this photo' }).tap();
  await page.getByRole('radio', { name: 'Shows another place' }).tap();
  await page.getByRole('button', { name: 'Send report' }).tap();

  await expect
    .poll(() => api.queryDatabase('SELECT status FROM report_case WHERE target_id = $1', [id]))
    .toEqual([{ status: 'open' }]);
});

test('scrolling 2,000 tiles keeps fewer than 40 mounted and loads only thumbnails', async ({
  app,
  api,
  page,
}) => {
  test.slow();
  const { items } = await api.send<{ items: DiscoverItem[] }>('GET', '/discover?limit=100');
  const pageCount = 20;
  let lastPageIndex = 0;
  await page.route(`${api.url}/discover?*`, route => {
    lastPageIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    return route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        items: items.map(item => ({ ...item, id: `${item.id}-${lastPageIndex}` })),
        nextCursor: lastPageIndex + 1 < pageCount ? String(lastPageIndex + 1) : null,
      },
    });
  });
  const mediaSizes = new Set<string | undefined>();
  page.on(
    'request',
    request => request.url().includes('/media/') && mediaSizes.add(request.url().split('-').at(-1)),
  );
  await app.open();
  await openDiscover(page);

  const mountedCounts: number[] = [];
  await expect(async () => {
    await getGrid(page).evaluate(grid => (grid.scrollTop = grid.scrollHeight));
    mountedCounts.push(await getGrid(page).getByRole('listitem').count());
    expect(lastPageIndex).toBe(pageCount - 1);
  }).toPass({ intervals: [100], timeout: 240_000 });

  expect(Math.max(...mountedCounts)).toBeLessThan(40);
  expect([...mediaSizes]).toEqual(['thumbnail.jpg']);
});

test('a link opens its place from a cold start, and a notice from a warm start', async ({
  app,
  api,
  page,
}) => {
  await app.open({ link: `/p/${await api.findPlaceId(PLACE_NAME)}` });
  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();

  await app.openLink(`/p/${await api.findPlaceId('Lunaris Fun Park')}`);
  await expect(page.getByRole('heading', { name: 'This place is in the full archive' })).toBeVisible();

  await app.openLink('/p/00000000-0000-4000-8000-000000000000');
  await expect(page.getByRole('heading', { name: 'This place is no longer listed' })).toBeVisible();
});

test('a tap on the active tab shows a new photo, whose viewer shares the place', async ({
  app,
  api,
  page,
}) => {
  await app.open();
  await openDiscover(page);
  const place = await api.createApprovedPlace();

  await page.getByRole('tab', { name: 'Discover' }).tap();
  await getGrid(page).getByRole('button', { name: place.name }).tap();
  await page.getByRole('button', { name: 'Share' }).tap();

  await expect
    .poll(() => app.getSystemActions())
    .toEqual([{ type: 'shareLink', text: expect.stringContaining(`/p/${place.id}`) }]);
});

test('a locked tile opens the paywall', async ({ app, api, page }) => {
  await api.createApprovedPlace({ proOnly: true });
  await app.open({ session: await api.createAccount() });
  await openDiscover(page);

  await getGrid(page)
    .getByRole('button', { name: /^Pro place/ })
    .first()
    .tap();

  await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
});
