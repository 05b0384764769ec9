import { expect, it } from 'vitest';
import { createLibreTranslator } from '../src/adapters/translator.js';
import { setUpLibreTranslateMock } from './support/libreTranslateMock.js';

const mock = await setUpLibreTranslateMock();

function translateGreeting(settings = {}) {
  const config = { TRANSLATION_URL: mock.url, TRANSLATION_TIMEOUT_MS: 30_000, ...settings };
  return createLibreTranslator(config).translateText('Hallo', 'de', 'en');
}

it('returns translatedText', async () => {
  expect(await translateGreeting()).toBe('[en] Hallo');
});

it('sends both languages, the plain-text format and the key', async () => {
  await translateGreeting({ TRANSLATION_API_KEY: 'key' });

  expect(mock.requests).toEqual([{ q: 'Hallo', source: 'de', target: 'en', format: 'text', api_key: 'key' }]);
});

it.each([400, 403, 429, 500])('rejects on status %i', async status => {
  mock.respond = (_body, response) => response.status(status).json({ error: 'Fehler' });

  await expect(translateGreeting()).rejects.toThrow(`status ${status}`);
});

it('rejects an empty translation', async () => {
  mock.respond = (_body, response) => response.json({ translatedText: '' });

  await expect(translateGreeting()).rejects.toThrow('translatedText');
});

it('rejects when no response arrives within the timeout', async () => {
  mock.respond = () => {};

  await expect(translateGreeting({ TRANSLATION_TIMEOUT_MS: 50 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('rejects without TRANSLATION_URL', async () => {
  await expect(translateGreeting({ TRANSLATION_URL: undefined })).rejects.toThrow('TRANSLATION_URL');
});
