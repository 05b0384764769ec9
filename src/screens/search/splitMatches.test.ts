import { splitMatches } from './splitMatches';

function getMatches(name: string, searchText: string): string[] {
  return splitMatches(name, searchText)
    .filter(part => part.isMatch)
    .map(part => part.text);
}

describe('splitMatches', () => {
  it.each([
    ['Norrick Halt', 'hal', ['Hal']],
    ['Château Miranda', 'chateau', ['Château']],
    ['Halvorn Power Plant', 'plant halv', ['Halv', 'Plant']],
    ['Старый завод', 'ЗАВ', ['зав']],
    ['摩耶観光ホテル', '観光', ['観光']],
    ['Halvorn', 'halvron', []],
  ])('in %s, "%s" matches %j', (name, searchText, expected) => {
    expect(getMatches(name, searchText)).toEqual(expected);
  });

  it('keeps every character of the name', () => {
    const parts = splitMatches('Café 𠮷田 (1920)', 'cafe (');

    expect(parts.map(part => part.text).join('')).toBe('Café 𠮷田 (1920)');
  });
});
