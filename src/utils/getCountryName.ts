import { getName, registerLocale } from 'i18n-iso-countries';
import cs from 'i18n-iso-countries/langs/cs.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import ru from 'i18n-iso-countries/langs/ru.json';

[cs, de, en, es, fr, it, ja, nl, pl, pt, ru].forEach(registerLocale);

const ABBREVIATION_PATTERN = /^[A-ZА-Я.\s]+$/;

/**
 * Returns the everyday name, which is the shortest one that is not an abbreviation: "Russia", not
 * "Russian Federation". Hermes has no `Intl.DisplayNames`.
 */
export function getCountryName(countryCode: string | null, language: string): string | null {
  const names = countryCode ? (getName(countryCode, language, { select: 'all' }) ?? []) : [];
  const fullNames = names.filter(name => !ABBREVIATION_PATTERN.test(name));
  return fullNames.sort((first, second) => first.length - second.length)[0] ?? names[0] ?? null;
}
