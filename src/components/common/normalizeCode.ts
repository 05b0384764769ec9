const EXCLUDED_CHARACTERS = { digits: /[^0-9]/g, alphanumeric: /[^0-9A-Z]/g };

export type CodeAlphabet = keyof typeof EXCLUDED_CHARACTERS;

/** NFKC converts the full-width characters of Japanese keyboards to ASCII. */
export function normalizeCode(text: string, alphabet: CodeAlphabet, length: number): string {
  return text.normalize('NFKC').toUpperCase().replace(EXCLUDED_CHARACTERS[alphabet], '').slice(0, length);
}
