import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function sendComment(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Send' }).tap();
}

test('a German comment shows in English until "Show original" is tapped', async ({ app, api, page }) => {
  await app.open();
  await app.navigate('Comments', { placeId: await api.findPlaceId('Halvorn Power Plant') });

  await expect(page.getByText('My grandfather worked the night shift')).toBeVisible();
  await expect(page.getByText('Translated from German').first()).toBeVisible();
  await page.getByRole('button', { name: 'Show original' }).first().tap();

  await expect(page.getByText('Mein Großvater hat hier')).toBeVisible();
});

test('a comment written offline survives a restart and is sent once', async ({ app, api, page }) => {
  const { id: placeId } = await api.createApprovedPlace();
  await app.open({ session: await api.createAccount() });
  await app.navigate('Comments', { placeId });
  await expect(page.getByText('No comments yet')).toBeVisible();
  await app.setOnline(false);
  await sendComment(page, 'The kiln still has its roof.');
  await expect(page.getByText('Waiting for connection')).toBeVisible();

  await app.restart();
  await app.navigate('Comments', { placeId });
  await expect(page.getByText('The kiln still has its roof.')).toBeVisible();
  await app.setOnline(true);

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(page.getByText('The kiln still has its roof.')).toHaveCount(1);
});

test("another member's reply arrives live, and stays when the parent is deleted", async ({
  app,
  api,
  page,
}) => {
  const { id: placeId } = await api.createApprovedPlace();
  const [author, replier] = [await api.createAccount('member', 'Ada Author'), await api.createAccount()];
  const parent = await api.send('POST', '/comments', author, { placeId, body: 'When did it close?' });
  await app.open({ session: author });
  await app.navigate('Comments', { placeId });
  await expect(page.getByText('When did it close?')).toBeVisible();

  await api.send('POST', '/comments', replier, {
    placeId,
    parentId: parent.id,
    body: 'In the winter of 1974.',
  });
  await expect(page.getByText('In the winter of 1974.')).toBeVisible();
  await page.getByRole('button', { name: 'Options for the comment by Ada Author' }).tap();
  await page.getByRole('button', { name: 'Delete comment' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('This comment was deleted.')).toBeVisible();
  await expect(page.getByText('In the winter of 1974.')).toBeVisible();
});

test('the "New posts" pill shows a question, which opens its comments', async ({ app, api, page }) => {
  const { id: placeId, name } = await api.createApprovedPlace();
  await app.open({ session: await api.createAccount() });
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await page.getByRole('radio', { name: 'Questions' }).tap();
  await expect(page.getByText('Does anyone know when the east wing')).toBeVisible();

  await api.send('POST', '/comments', await api.createAccount(), {
    placeId,
    kind: 'question',
    body: 'Who built the kiln?',
  });
  await page.getByRole('button', { name: 'New posts' }).tap();
  await page.getByRole('button', { name: `Open the comments on ${name}` }).tap();

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
});

test('a photo in the feed opens the viewer at that photo', async ({ app, api, page }) => {
  const { id: placeId, name } = await api.createApprovedPlace();
  const [author, reviewer] = [await api.createAccount(), await api.createAccount('reviewer')];
  const photos = [{ takenYear: 2011, mediaId: (await api.uploadPhoto(author)).id }];
  const submission = await api.send('POST', `/places/${placeId}/photos`, author, { photos });
  await api.send('POST', `/review/photos/${submission.id}/decide`, reviewer, {});
  await app.open({ session: await api.createAccount() });
  await page.getByRole('tab', { name: 'Feed' }).tap();

  await page.getByRole('button', { name: `Photo of ${name}` }).tap();

  await expect(page.getByRole('img', { name: /^Photo \d of 2.*2011/ })).toBeInViewport({ ratio: 0.9 });
});

test('a reported comment reaches the review queue, where it is hidden', async ({ app, api, page }) => {
  const { id: placeId, name } = await api.createApprovedPlace();
  const author = await api.createAccount('member', 'Sam Seller');
  await api.send('POST', '/comments', author, { placeId, body: 'Cheap torches in my shop.' });
  await app.open({ session: await api.createAccount() });
  await app.navigate('Comments', { placeId });
  await page.getByRole('button', { name: 'Options for the comment by Sam Seller' }).tap();
  await page.getByRole('button', { name: /^Report/ }).tap();
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await Promise.all([
    page.waitForResponse(
      response => response.url().endsWith('/reports') && response.request().method() === 'POST',
    ),
    page.getByRole('button', { name: 'Send report' }).tap(),
  ]);

  await app.open({ session: await api.createAccount('reviewer') });
  await app.navigate('ReviewQueue');
  await page.getByRole('radio', { name: /^Reports/ }).tap();
  await page.getByRole('button', { name }).tap();
  await page.getByRole('button', { name: 'Hide comment' }).tap();

  await expect(page.getByText('Hidden. You can restore it')).toBeVisible();
  expect(await api.send('GET', `/places/${placeId}/comments`)).toMatchObject({ items: [] });
});

test("a blocked member's posts leave the comments and the cached feed", async ({ app, api, page }) => {
  await app.open({ session: await api.createAccount() });
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await page.getByRole('radio', { name: 'Questions' }).tap();
  await page.getByRole('button', { name: 'Open the comments on St. Orla Sanatorium' }).tap();
  await page.getByRole('button', { name: 'Options for the comment by Élise Varenne' }).tap();
  await page.route(/\/(feed|comments)(\?|$)/, route => route.abort());

  await page.getByRole('button', { name: 'Block Élise Varenne' }).tap();
  await page.getByRole('button', { name: 'Block', exact: true }).tap();
  await expect(page.getByText('This comment is hidden.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByText('Which quarry did the stone')).toBeVisible();
  await expect(page.getByText('Does anyone know when the east wing')).toBeHidden();
});
