import type { ResourceLanguage } from 'i18next';
import type { Language } from './languages';
import * as cs from './locales/cs';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as it from './locales/it';
import * as ja from './locales/ja';
import * as nl from './locales/nl';
import * as pl from './locales/pl';
import * as pt from './locales/pt';
import * as ru from './locales/ru';

export const resources: Record<Language, ResourceLanguage> = { cs, de, en, es, fr, it, ja, nl, pl, pt, ru };
