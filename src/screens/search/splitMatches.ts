interface NamePart {
  text: string;
  isMatch: boolean;
}

/** Folds case and accents one character at a time, so that indexes in the result are indexes in `text`. */
function foldText(text: string): string {
  return text
    .split('')
    .map(character => character.normalize('NFD').toLowerCase()[0])
    .join('');
}

/** Splits `name` into the runs that equal a word of `searchText` and the runs between them. */
export function splitMatches(name: string, searchText: string): NamePart[] {
  const foldedName = foldText(name);
  const ranges = foldText(searchText)
    .split(/\s+/)
    .map(word => ({ start: foldedName.indexOf(word), length: word.length }))
    .filter(({ start }) => start >= 0);

  const parts: NamePart[] = [];
  name.split('').forEach((character, index) => {
    const isMatch = ranges.some(({ start, length }) => index >= start && index < start + length);
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) {
      lastPart.text += character;
    } else {
      parts.push({ text: character, isMatch });
    }
  });
  return parts;
}
