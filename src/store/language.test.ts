import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSession } from '../../dev/testing/factories';
import { startStore } from '../../dev/testing/startStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import { i18n } from '../i18n/i18n';
import { languageChosen } from './settingsSlice';

it('follows the device on the first launch', async () => {
  const services = createFakeServices();
  services.systemPreferences = { getLocale: () => 'cs-CZ' };

  await startStore({ services });

  expect(i18n.language).toBe('cs');
});

it('follows the account until a language is chosen', async () => {
  await startStore({ session: createSession({ language: 'fr' }) });

  expect(i18n.language).toBe('fr');
});

it('switches without a restart', async () => {
  const { store } = await startStore();

  store.dispatch(languageChosen('ja'));

  expect(i18n.language).toBe('ja');
});

it('saves the chosen language to the account', async () => {
  const api = await startTestApi();
  const { store } = await startStore({ api, session: createSession() });

  store.dispatch(languageChosen('pl'));

  await waitFor(() =>
    expect(api.requests.find(request => request.method === 'PATCH')?.body).toEqual({ language: 'pl' }),
  );
});
