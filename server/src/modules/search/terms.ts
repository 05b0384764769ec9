import type { Database } from '../../database/database.js';
import { findContainingWords, findSimilarWords, type MatchGroup } from './search.repository.js';
import { listGapPatterns, listTypoPatterns } from './typoPatterns.js';

const MAX_TERM_COUNT = 8;
/** A shorter term has too many neighbours for a correction to be useful. */
const MIN_CORRECTED_LENGTH = 4;
/** Each kana or kanji of a corrected term adds five patterns to the query. */
const MAX_CORRECTED_JAPANESE_LENGTH = 12;
/** A shorter term matches only the start of a word, because it has no trigram of its own. */
const MIN_SUBSTRING_LENGTH = 3;
/** The word index is faster than the trigram index for a list of up to this many words. */
const MAX_LISTED_WORD_COUNT = 30;

/** Normalisation separates kana and kanji by spaces. A run of them is one term, so that their order counts. */
const TERM_PATTERN = /[\u3040-\u9fff](?: [\u3040-\u9fff])*|\S+/g;
const NUMBER_PATTERN = /^[0-9]+$/;

export function listTerms(normalizedText: string): string[] {
  return [...new Set(normalizedText.match(TERM_PATTERN))].slice(0, MAX_TERM_COUNT);
}

function isJapaneseRun(term: string): boolean {
  return term.includes(' ');
}

function getSubstringGroup(term: string): MatchGroup {
  return { substrings: [term.length < MIN_SUBSTRING_LENGTH || isJapaneseRun(term) ? ` ${term}` : term] };
}

/** Returns a group that matches the same names as `getSubstringGroup`, as a list of words where possible. */
async function getExactGroup(database: Database, term: string): Promise<MatchGroup> {
  if (term.length < MIN_SUBSTRING_LENGTH || isJapaneseRun(term) || NUMBER_PATTERN.test(term)) {
    return getSubstringGroup(term);
  }
  const words = await findContainingWords(database, term, MAX_LISTED_WORD_COUNT + 1);
  return words.length > MAX_LISTED_WORD_COUNT ? getSubstringGroup(term) : { words };
}

/** All groups use the same index, because the planner intersects terms only within one. */
export async function getExactGroups(database: Database, terms: string[]): Promise<MatchGroup[]> {
  const groups = await Promise.all(terms.map(term => getExactGroup(database, term)));
  return groups.every(group => group.words) ? groups : terms.map(getSubstringGroup);
}

/** Returns the groups that match the names which contain `term` with up to one typo. */
export async function getCorrectedGroups(database: Database, term: string): Promise<MatchGroup[]> {
  const exactGroup = await getExactGroup(database, term);
  const characters = [...term.replaceAll(' ', '')];
  if (characters.length < MIN_CORRECTED_LENGTH) {
    return [exactGroup];
  }
  if (!isJapaneseRun(term)) {
    const words = new Set([...(exactGroup.words ?? []), ...(await findSimilarWords(database, term))]);
    return [{ ...exactGroup, words: [...words] }];
  }
  if (characters.length > MAX_CORRECTED_JAPANESE_LENGTH) {
    return [exactGroup];
  }
  // Given the typo patterns alone, the planner expects enough matches to prefer a scan of the whole table.
  return [{ substrings: listGapPatterns(characters) }, { substrings: listTypoPatterns(characters) }];
}
