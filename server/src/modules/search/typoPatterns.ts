/** The wildcard of `LIKE` for one character. */
const ANY_CHARACTER = '_';

function toPattern(characters: string[]): string {
  return ` ${characters.join(' ')} `;
}

/**
 * Returns the `LIKE` patterns of Japanese `characters` with one wrong, extra, swapped or missing
 * character. At either end, dropping the character also covers a wrong or missing one.
 */
export function listTypoPatterns(characters: string[]): string[] {
  const lastIndex = characters.length - 1;
  const variants = characters.flatMap((character, index) => [
    characters.toSpliced(index, 1),
    ...(index > 0 && index < lastIndex ? [characters.with(index, ANY_CHARACTER)] : []),
    ...(index < lastIndex
      ? [
          characters.toSpliced(index, 1).toSpliced(index + 1, 0, character),
          characters.toSpliced(index + 1, 0, ANY_CHARACTER),
        ]
      : []),
  ]);
  return variants.map(toPattern);
}

/** Returns the parts before and after the middle character. One typo leaves at least one of them intact. */
export function listHalves(characters: string[]): string[] {
  const middleIndex = Math.floor(characters.length / 2);
  return [characters.slice(0, middleIndex), characters.slice(middleIndex + 1)].map(toPattern);
}
