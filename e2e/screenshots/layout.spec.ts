import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../src/i18n/languages';
import type { MapFocus, TabParamList } from '../../src/navigation/routes';
import type { ApiClient } from '../support/ApiClient';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { ROOT_DIRECTORY } from '../support/processes';

interface Variant {
  language: Language;
  fontScale: number;
}

type Route = Parameters<AppDriver['navigate']>;

const VARIANTS: Variant[] = [
  { language: 'de', fontScale: 1 },
  { language: 'ru', fontScale: 1 },
  { language: 'en', fontScale: 2 },
];

/** An ellipsis or a line break inside a word leaves the text usable, so those are only printed. */
const FAILING_TYPES = ['clippedText', 'unnamedControl', 'smallControl'];

function getMapRoute(params: TabParamList['Map']): Route {
  return ['Main', { screen: 'Tabs', params: { screen: 'Map', params } }];
}

function getTabRoute(screen: 'Discover' | 'Feed' | 'Tours'): Route {
  return ['Main', { screen: 'Tabs', params: { screen } }];
}

async function findId(api: ApiClient, sql: string): Promise<string> {
  const [{ id }] = await api.queryDatabase<{ id: string }>(sql);
  return id;
}

test.use({ viewport: { width: 320, height: 640 }, deviceScaleFactor: 1 });
test.describe.configure({ timeout: 300_000 });

// The app would otherwise store its language in the seeded accounts, which other scenes use.
test.beforeEach(({ api, page }) =>
  page.route(`${api.url}/me`, route =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  ),
);

for (const { language, fontScale } of VARIANTS) {
  const variantName = `${language}-${fontScale * 100}`;
  const options = { settings: { language }, device: { fontScale }, keepsCelebrations: true };

  function readTexts(namespace: string): Record<string, Record<string, string>> {
    const filePath = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language, `${namespace}.json`);
    return JSON.parse(readFileSync(filePath, 'utf8'));
  }

  async function inspectScreen(app: AppDriver, screenName: string): Promise<void> {
    await app.captureScreenshot(`layout/${variantName}-${screenName}`);
    const problems = await app.page.evaluate(() => window.device.findLayoutProblems());
    for (const line of new Set(problems.map(({ type, detail }) => `${type}: ${detail}`))) {
      console.log(`${variantName} ${screenName} ${line}`);
    }
    expect
      .soft(
        problems.filter(({ type }) => FAILING_TYPES.includes(type)),
        screenName,
      )
      .toEqual([]);
  }

  async function inspectRoutes(app: AppDriver, routes: Route[]): Promise<void> {
    for (const route of routes) {
      await app.navigate(...route);
      await inspectScreen(app, route[0]);
      await app.navigate('Main');
    }
  }

  test(`layout of the tabs in ${variantName}`, async ({ app, api, page }) => {
    await app.open({ ...options, session: await api.getSeededAccount('member') });
    await inspectScreen(app, 'Map');
    for (const controlName of ['layers', 'list']) {
      await page.getByRole('button', { name: readTexts('map').controls[controlName] }).tap();
      await inspectScreen(app, `Map-${controlName}`);
      await app.navigate(...getMapRoute({ sheet: 'none' }));
    }
    await app.navigate(...getMapRoute({ sheet: 'filters' }));
    await inspectScreen(app, 'Map-filters');
    const [focus] = await api.queryDatabase<MapFocus>(
      `SELECT id AS "placeId", lat, lng FROM place WHERE name = 'Halvorn Power Plant'`,
    );
    await app.navigate(...getMapRoute({ sheet: 'none', focus }));
    await inspectScreen(app, 'Map-preview');
    for (const tabName of ['Discover', 'Feed', 'Tours'] as const) {
      await app.navigate(...getTabRoute(tabName));
      await inspectScreen(app, tabName);
    }
    await page.getByRole('button', { name: readTexts('common').header.openMenu }).tap();
    await inspectScreen(app, 'Drawer');
  });

  test(`layout of a member's screens in ${variantName}`, async ({ app, api }) => {
    const session = await api.getSeededAccount('member');
    const placeId = await api.findPlaceId('Halvorn Power Plant');
    const photoId = await findId(
      api,
      `SELECT id FROM photo WHERE place_id = '${placeId}' AND status = 'approved'`,
    );
    const tourId = await findId(api, "SELECT id FROM tour WHERE title = 'Quiet Stones'");
    await app.open({ ...options, session });
    await app.navigate(...getTabRoute('Tours'));
    await inspectRoutes(app, [
      ['Search'],
      ['SavedPlaces'],
      ['PlaceDetail', { placeId }],
      ['PhotoViewer', { placeId, photoId }],
      ['ThenAndNow', { placeId }],
      ['Comments', { placeId }],
      ['SubmitPlace'],
      ['AddPhotos', { placeId }],
      ['SuggestUpdate', { placeId }],
      ['MySubmissions'],
      ['Report', { targetType: 'place', targetId: placeId }],
      ['AddToTour', { placeId }],
      ['NewTour'],
      ['JoinTour'],
      ['TourDetail', { tourId }],
      ['TourMap', { tourId }],
      ['BadgeCelebration', { badgeIds: ['timeKeeper'] }],
      ['Paywall', { trigger: 'general' }],
      ['Notifications'],
      ['NotificationSettings'],
      ['Achievements'],
      ['Profile'],
      ['EditProfile'],
      ['DeleteAccount'],
      ['MemberProfile', { userId: session.user.id }],
    ]);
  });

  test(`layout of the Pro and review screens in ${variantName}`, async ({ app, api }) => {
    await app.open({ ...options, session: await api.getSeededAccount('pro') });
    await inspectRoutes(app, [['Subscription'], ['OfflineRegions'], ['DrawRegion']]);
    await app.open({ ...options, session: await api.getSeededAccount('reviewer') });
    const itemId = await api.findPlaceId('Halvorn Pump House');
    await inspectRoutes(app, [
      ['ReviewQueue'],
      ['ReviewDetail', { itemType: 'place', itemId }],
      ['AuditLog'],
    ]);
  });

  test(`layout of a visitor's screens in ${variantName}`, async ({ app }) => {
    await app.open({ ...options, isOnboarded: false });
    await inspectScreen(app, 'Onboarding');
    await inspectRoutes(app, [['SignIn', { reason: 'general' }], ['SafetyNotice'], ['Language']]);
  });
}
