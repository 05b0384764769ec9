const COORDINATE_PATTERN = /^([nsew]?)([+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?)°?([nsew]?)$/;
const HEMISPHERE_SIGNS: Record<'lat' | 'lng', Record<string, number>> = {
  lat: { n: 1, s: -1 },
  lng: { e: 1, w: -1 },
};

/** Parses decimal degrees such as `52,52`, `−13.4` or `13.4° W`. Returns NaN for anything else. */
export function parseCoordinate(text: string, axis: 'lat' | 'lng'): number {
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/[−–]/, '-').replace(',', '.');
  const match = COORDINATE_PATTERN.exec(normalizedText.replace(/(?<!\d)\s|\s(?!\d)/g, ''));
  const [, prefix = '', digits, suffix = ''] = match ?? [];
  const degrees = Number(digits);
  if (prefix + suffix === '') {
    return degrees;
  }
  return degrees < 0 ? NaN : degrees * (HEMISPHERE_SIGNS[axis][prefix + suffix] ?? NaN);
}

/** Parses `1974`, `1974.0`, `1,974` or a date with a four-digit year. Returns NaN for anything else. */
export function parseYear(cellText: string): number {
  const text = cellText.normalize('NFKC').replace(/^([12])[,. ](\d{3})$/, '$1$2');
  if (/^\d{3,}([.,]0{1,2})?$/.test(text)) {
    return parseInt(text, 10);
  }
  const years = text.match(/(?<!\d)\d{4}(?!\d)/g);
  return years?.length === 1 && !/^-|\bBCE?\b/i.test(text) ? Number(years[0]) : NaN;
}

/** Normalises Unicode and line breaks, and removes control and zero-width characters. */
export function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\u200B\uFEFF]/gu, '')
    .trim();
}
