export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl', 'cs', 'ru', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  cs: 'Čeština',
  ru: 'Русский',
  ja: '日本語',
};

/** Maps a BCP 47 tag such as `de-AT` to a supported language. */
export function resolveLanguage(locale: string): Language {
  const [primarySubtag] = locale.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === primarySubtag) ?? FALLBACK_LANGUAGE;
}
