import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from './languages';
import { resources } from './resources';

const SERVER_LOCALES_DIRECTORY = path.join(__dirname, '../../server/locales');
// The suffix _zero is not listed: i18next uses it for 0 in every language, so it is an ordinary key.
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

function readServerTexts(language) {
  const directory = path.join(SERVER_LOCALES_DIRECTORY, language);
  return Object.fromEntries(
    readdirSync(directory).map(fileName => [
      fileName,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/\{\{[^}]*\}\}|<\/?\w+>/g))].sort();
  // The singular may spell the number out.
  return key.endsWith('_one')
    ? placeholders.filter(placeholder => !placeholder.startsWith('{{count'))
    : placeholders;
}

/** The English text for each key that `language` needs: a plural has one key per category of that language. */
function listExpectedTexts(englishTexts, language) {
  const englishKeys = new Set(englishTexts.map(([key]) => key));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return englishTexts.flatMap(([key, text]) => {
    const stem = key.replace(PLURAL_SUFFIX_PATTERN, '');
    if (stem === key || !englishKeys.has(`${stem}_one`)) {
      return [[key, text]];
    }
    return key.endsWith('_other') ? pluralCategories.map(category => [`${stem}_${category}`, text]) : [];
  });
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(texts.map(([key, text]) => [key, listPlaceholders(key, text)]));
}

describe.each([
  ['app', language => resources[language]],
  ['server', readServerTexts],
])('the texts of the %s', (_owner, getTexts) => {
  it.each(LANGUAGES)('have every key, plural form and placeholder in %s', language => {
    const expectedTexts = listExpectedTexts(flattenTexts(getTexts('en')), language);

    expect(getPlaceholdersByKey(flattenTexts(getTexts(language)))).toEqual(
      getPlaceholdersByKey(expectedTexts),
    );
  });
});
