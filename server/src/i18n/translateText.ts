import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import type { Language } from './language.js';

const LOCALES_DIRECTORY = new URL('../../locales/', import.meta.url);

const i18n = createInstance();
await i18n.init({ fallbackLng: 'en', resources: {}, interpolation: { escapeValue: false } });

for (const language of readdirSync(LOCALES_DIRECTORY)) {
  for (const fileName of readdirSync(new URL(language, LOCALES_DIRECTORY))) {
    const content = readFileSync(new URL(`${language}/${fileName}`, LOCALES_DIRECTORY), 'utf8');
    i18n.addResourceBundle(language, basename(fileName, '.json'), JSON.parse(content));
  }
}

/** `key` is `<file name>:<path>` in locales/. The result is plain text: a page must escape it. */
export function translateText(
  language: Language,
  key: string,
  values: Record<string, string | number> = {},
): string {
  return i18n.t(key, {
    lng: language,
    replace: values,
    count: typeof values.count === 'number' ? values.count : undefined,
  });
}

/** Returns the keys directly below `key`, in the order of the English file. */
export function listTextKeys(key: string): string[] {
  return Object.keys(i18n.t(key, { lng: 'en', returnObjects: true }));
}
