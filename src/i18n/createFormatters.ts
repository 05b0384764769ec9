import type { Locale } from 'date-fns';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { cs } from 'date-fns/locale/cs';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import type { Language } from './languages';

/** An ISO 8601 string, or milliseconds since the epoch. */
type Instant = string | number;

export interface Formatters {
  /** The length of the unit in which `formatDistance` gives long distances. */
  metersPerDistanceUnit: number;
  /** `2,140`; with `fractionDigits` 1, `4.0`. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** `€2.50` */
  formatCurrency(amount: number, currencyCode: string): string;
  /** `850 m`, `3.2 km`, or `2 mi` where road distances are in miles. */
  formatDistance(meters: number): string;
  /** `Jan 10, 2027` */
  formatDate(instant: Instant): string;
  /** `just now`, `5 minutes ago` */
  formatRelativeTime(instant: Instant, now?: number): string;
}

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, de, fr, es, it, pt, nl, pl, cs, ru, ja };
const JUST_NOW: Record<Language, string> = {
  en: 'just now',
  de: 'gerade eben',
  fr: 'à l’instant',
  es: 'ahora mismo',
  it: 'proprio ora',
  pt: 'agora mesmo',
  nl: 'zojuist',
  pl: 'przed chwilą',
  cs: 'právě teď',
  ru: 'только что',
  ja: 'たった今',
};

type DistanceUnit = 'm' | 'km' | 'ft' | 'mi';

/** The languages that do not write the international symbols. */
const UNIT_SYMBOLS: Partial<Record<Language, Record<DistanceUnit, string>>> = {
  ru: { m: 'м', km: 'км', ft: 'фт', mi: 'ми' },
  ja: { m: 'm', km: 'km', ft: 'フィート', mi: 'マイル' },
};
const MILE_REGION_PATTERN = /-(US|GB|LR|MM)\b/;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

function getDistance(meters: number, usesMiles: boolean): { value: number; unit: DistanceUnit } {
  if (usesMiles) {
    return meters < METERS_PER_MILE / 10
      ? { value: roundToTens(meters / METERS_PER_FOOT), unit: 'ft' }
      : { value: meters / METERS_PER_MILE, unit: 'mi' };
  }
  return roundToTens(meters) < 1000
    ? { value: roundToTens(meters), unit: 'm' }
    : { value: meters / 1000, unit: 'km' };
}

/** Words follow `language`. Units follow the region of `deviceLocale`. */
export function createFormatters(language: Language, deviceLocale: string): Formatters {
  const locale = deviceLocale.startsWith(language) ? deviceLocale : language;
  const usesMiles = MILE_REGION_PATTERN.test(deviceLocale);
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  return {
    metersPerDistanceUnit: usesMiles ? METERS_PER_MILE : 1000,
    formatNumber: (value, fractionDigits = 0) =>
      value.toLocaleString(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    formatCurrency: (amount, currency) => amount.toLocaleString(locale, { style: 'currency', currency }),
    formatDistance: meters => {
      const { value, unit } = getDistance(meters, usesMiles);
      const symbol = UNIT_SYMBOLS[language]?.[unit] ?? unit;
      return `${decimalFormat.format(value < 10 ? value : Math.round(value))} ${symbol}`;
    },
    formatDate: instant => dateFormat.format(new Date(instant)),
    // The first branch also covers a server clock that runs ahead of the device's.
    formatRelativeTime: (instant, now = Date.now()) =>
      differenceInMinutes(now, instant) < 1
        ? JUST_NOW[language]
        : formatDistanceStrict(instant, now, {
            addSuffix: true,
            roundingMethod: 'floor',
            locale: DATE_LOCALES[language],
          }),
  };
}
