import { screen, waitFor } from '@testing-library/react-native';
import React from 'react';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { TranslatedText } from './TranslatedText';

const FAILURE_NOTE = 'Couldn’t translate. Showing the original.';

let api: InMemoryApi;
let isTranslated: boolean;

function GermanText({ sourceId = 'a', text = 'Hallo' }): React.JSX.Element {
  return <TranslatedText source={{ sourceId, field: 'body', text, lang: 'de' }} />;
}

function listRequestedIds(): unknown[] {
  return api.requests
    .filter(({ url }) => url.startsWith('/translations'))
    .map(({ query }) => query.sourceIds);
}

/** Shows a translation, and returns the services whose storage then holds it. */
async function cacheTranslation() {
  const { services } = await renderWithProviders(<GermanText />, { api });
  await waitFor(() => expect([...services.storage.items.values()].join()).toContain('Hello a'));
  screen.unmount();
  return services;
}

beforeEach(async () => {
  api = await startTestApi();
  isTranslated = true;
  api.overrides.get('/translations/batch', ({ query }, response) => {
    const sourceIds = String(query.sourceIds).split(',');
    response.json({
      items: sourceIds.map(sourceId => ({ sourceId, isTranslated, text: `Hello ${sourceId}` })),
    });
  });
});

it('shows the original while the translation loads', async () => {
  api.isStalled = true;

  await renderWithProviders(<GermanText />, { api });

  expect(screen.getByText('Hallo')).toBeOnTheScreen();
});

it('requests texts that appear together in one batch', async () => {
  await renderWithProviders(
    <>
      <GermanText sourceId="a" />
      <GermanText sourceId="b" />
    </>,
    { api },
  );
  await screen.findByText('Hello b');

  expect(listRequestedIds()).toEqual(['a,b']);
});

it('shows the original with a note when the translation fails', async () => {
  isTranslated = false;

  await renderWithProviders(<GermanText />, { api });

  expect(await screen.findByText(FAILURE_NOTE)).toBeOnTheScreen();
  expect(screen.getByText('Hallo')).toBeOnTheScreen();
});

it('shows a saved translation when the server is unreachable', async () => {
  const services = await cacheTranslation();
  api.isReachable = false;

  await renderWithProviders(<GermanText />, { api, services });

  expect(await screen.findByText('Hello a')).toBeOnTheScreen();
});

it('ignores the saved translation of a text that was edited since', async () => {
  const services = await cacheTranslation();
  api.isReachable = false;

  await renderWithProviders(<GermanText text="Guten Tag" />, { api, services });

  expect(await screen.findByText(FAILURE_NOTE)).toBeOnTheScreen();
});
