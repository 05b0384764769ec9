import { ENTRY_INSTRUCTION_PATTERN } from '../../api/generatedEntryInstructionPattern';

export interface TextSegment {
  text: string;
  isFlagged: boolean;
}

const PATTERN = new RegExp(ENTRY_INSTRUCTION_PATTERN, 'giu');

export function splitEntryInstructions(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { 0: phrase, index } of text.matchAll(PATTERN)) {
    segments.push({ text: text.slice(offset, index), isFlagged: false }, { text: phrase, isFlagged: true });
    offset = index + phrase.length;
  }
  return [...segments, { text: text.slice(offset), isFlagged: false }].filter(segment => segment.text !== '');
}

export function hasEntryInstructions(text: string): boolean {
  return text.search(PATTERN) >= 0;
}
