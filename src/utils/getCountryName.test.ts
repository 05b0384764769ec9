import { LANGUAGES } from '../i18n/languages';
import { getCountryName } from './getCountryName';

it.each([
  ['DE', 'de', 'Deutschland'],
  ['DE', 'ja', 'ドイツ'],
  ['RU', 'en', 'Russia'],
  ['US', 'en', 'United States'],
  ['KR', 'en', 'South Korea'],
])('names %s in %s as %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

it.each(LANGUAGES)('has names in %s', language => {
  expect(getCountryName('FR', language)).toEqual(expect.any(String));
});

it.each([null, 'ZZ'])('returns null for countryCode %s', countryCode => {
  expect(getCountryName(countryCode, 'en')).toBeNull();
});
