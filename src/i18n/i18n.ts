// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';
import type * as en from './locales/en';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  supportedLngs: LANGUAGES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML, so escaping would show entities.
  interpolation: { escapeValue: false },
});
