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

/**
 * Returns the `LIKE` patterns of `characters` without each pair of neighbours. One typo leaves at least one
 * of them intact. They match more names than `listTypoPatterns`, with a quarter of the index scans.
 */
export function listGapPatterns(characters: string[]): string[] {
  return characters.slice(1).map((_character, index) =>
    [characters.slice(0, index), characters.slice(index + 2)]
      .filter(part => part.length > 0)
      .map(toPattern)
      .join('%'),
  );
}
