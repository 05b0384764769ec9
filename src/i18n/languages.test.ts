import { resolveLanguage } from './languages';

it.each([
  ['de-AT', 'de'],
  ['pt_BR', 'pt'],
  ['JA', 'ja'],
  ['zh-Hans-CN', 'en'],
  ['', 'en'],
])('resolves the locale "%s" to %s', (locale, expected) => {
  expect(resolveLanguage(locale)).toBe(expected);
});
