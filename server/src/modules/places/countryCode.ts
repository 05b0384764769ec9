import { iso1A2Code } from '@rapideditor/country-coder';

/** Returns the ISO 3166-1 code of the country or territory, or `null` on the open sea. */
export function getCountryCode({ lat, lng }: { lat: number; lng: number }): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}
