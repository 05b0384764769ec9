import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const PLACE_NAME = 'Halvorn Power Plant';
const COMMENTS_URL = /\/places\/.+\/comments/;
const FEED_URL = /\/feed(\?|$)/;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const EMPTY_PAGE = { json: { items: [], nextCursor: null }, headers: CORS_HEADERS };
const SERVER_ERROR = {
  status: 500,
  json: { error: { code: 'internal', message: 'Failed' } },
  headers: CORS_HEADERS,
};

async function sendComment(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Send' }).tap();
}

test('comments', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('member', 'Mara Lind') });
  await app.navigate('Comments', { placeId: await api.findPlaceId(PLACE_NAME) });
  await expect(page.getByText('My grandfather worked')).toBeVisible();
  await page.getByRole('button', { name: 'Reply to Jonas Weidner' }).tap();
  await page.getByRole('textbox').fill('That would be wonderful');
  await app.captureScreenshots('comments');
  await page.getByRole('button', { name: 'View 2 earlier replies' }).tap();
  await page.getByText('Is the path suitable for a pram too?').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Options for the comment by Sanne Veldkamp' }).tap();
  await app.captureScreenshots('comments-menu');
  await page.getByRole('button', { name: 'Reply', exact: true }).tap();
  await page.getByRole('button', { name: 'Cancel reply' }).tap();
  await app.setOnline(false);
  await sendComment(page, 'The station clock was still there in 2019.');
  await page
    .getByRole('textbox')
    .fill('Does anyone know who designed the towers, and whether the drawings survive?');
  await app.captureScreenshots('comments-offline');
});

test('comments at a reply on a small phone, signed out', async ({ app, api, page }) => {
  const [{ id: commentId, place_id: placeId }] = await api.queryDatabase(
    "SELECT id, place_id FROM comment WHERE body LIKE 'The county archive%'",
  );
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await app.navigate('Comments', { placeId, commentId });
  await expect(page.getByText('Does anyone know when')).toBeVisible();
  await app.captureScreenshots('comments-highlight');
});

test('comments loading, failed, empty and refused', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount() });
  const placeId = await api.findPlaceId('Marrowby Castle');
  await page.route(COMMENTS_URL, route => route.fulfill(SERVER_ERROR));
  await app.navigate('Comments', { placeId });
  await expect(page.getByText('Comments didn’t load')).toBeVisible();
  await app.captureScreenshots('comments-error');
  let releaseResponses;
  const release = new Promise(resolve => (releaseResponses = resolve));
  await page.route(COMMENTS_URL, route => release.then(() => route.continue()));
  await page.getByRole('button', { name: 'Try again' }).tap();
  await app.captureScreenshots('comments-loading');
  releaseResponses();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await app.captureScreenshots('comments-empty');
  const refusal = {
    ...SERVER_ERROR,
    status: 403,
    json: { error: { code: 'forbidden', message: 'Suspended' } },
  };
  await page.route(`${api.url}/comments`, route => route.fulfill(refusal));
  await sendComment(page, 'The keep looks best from the mill road.');
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await app.captureScreenshots('comments-refused');
});

test('translation and comments in place detail', async ({ app, api, page }) => {
  await app.open();
  await app.navigate('PlaceDetail', { placeId: await api.findPlaceId('Théâtre Belisande') });
  await page.getByText('A spa hotel built').evaluate(text => text.scrollIntoView({ block: 'center' }));
  await app.captureScreenshots('place-translated');
  await page.getByRole('button', { name: 'Back' }).tap();
  await app.navigate('PlaceDetail', { placeId: await api.findPlaceId(PLACE_NAME) });
  await page.getByText('My grandfather worked').evaluate(text => text.scrollIntoView({ block: 'center' }));
  await app.captureScreenshots('place-comments');
});

test('feed', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount('pro', 'Mara Lind') });
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await expect(page.getByRole('button', { name: /^Open the profile/ }).first()).toBeVisible();
  await app.captureScreenshots('feed');
  await page.getByRole('radio', { name: 'Photos' }).tap();
  await expect(page.getByRole('button', { name: /^Photo of/ }).first()).toBeVisible();
  const { id: placeId } = await api.createApprovedPlace({ proOnly: true });
  const [author, reviewer] = [
    await api.createAccount('pro', 'Aiko Mori'),
    await api.createAccount('reviewer'),
  ];
  const photos = await Promise.all(
    [2011, 2016, 2021, 2026].map(async takenYear => ({
      takenYear,
      mediaId: (await api.uploadPhoto(author)).id,
    })),
  );
  const submission = await api.send('POST', `/places/${placeId}/photos`, author, { photos });
  await api.send('POST', `/review/photos/${submission.id}/decide`, reviewer, {});
  await expect(page.getByRole('button', { name: 'New posts' })).toBeVisible();
  await app.captureScreenshots('feed-new-posts');
  await page.getByRole('button', { name: 'New posts' }).tap();
  await expect(page.getByText(/^Added 4 photos/)).toBeVisible();
  await app.captureScreenshots('feed-photos');
  await app.setOnline(false);
  await page.getByRole('radio', { name: 'All' }).tap();
  await app.navigate('Comments', { placeId });
  await sendComment(page, 'The station clock was still there in 2019.');
  await expect(page.getByRole('textbox')).toBeEmpty();
  await page.getByRole('button', { name: 'Back' }).tap();
  await app.captureScreenshots('feed-offline');
});

test('feed loading, failed and empty', async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount() });
  await page.route(FEED_URL, () => {});
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await app.captureScreenshots('feed-loading');
  await page.route(FEED_URL, route => route.fulfill(SERVER_ERROR));
  await page.getByRole('radio', { name: 'Photos' }).tap();
  await expect(page.getByText('The feed didn’t load')).toBeVisible();
  await app.captureScreenshots('feed-error');
  await page.route(FEED_URL, route => route.fulfill(EMPTY_PAGE));
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await app.captureScreenshots('feed-empty');
});

test('feed signed out', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await app.captureScreenshots('feed-visitor');
});
