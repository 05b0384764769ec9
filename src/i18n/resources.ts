import type { ResourceLanguage } from 'i18next';
import type { Language } from './languages';
import { cs } from './locales/cs';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { nl } from './locales/nl';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { ru } from './locales/ru';

export const resources: Record<Language, ResourceLanguage> = { cs, de, en, es, fr, it, ja, nl, pl, pt, ru };
