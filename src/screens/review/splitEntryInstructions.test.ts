import { splitEntryInstructions } from './splitEntryInstructions';

describe('splitEntryInstructions', () => {
  const text = 'Two radomes. There is a hole in the fence, and you can climb in through a window.';

  it('flags a phrase that explains entry', () => {
    expect(splitEntryInstructions(text)).toContainEqual({ text: 'hole in the fence', isFlagged: true });
  });

  it('keeps every character in order', () => {
    expect(
      splitEntryInstructions(text)
        .map(segment => segment.text)
        .join(''),
    ).toBe(text);
  });

  it('returns harmless text as one segment', () => {
    expect(splitEntryInstructions('Built in 1888.')).toEqual([{ text: 'Built in 1888.', isFlagged: false }]);
  });
});
