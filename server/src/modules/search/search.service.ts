import type { Context } from '../../context.js';
import type { Viewer } from '../auth/viewer.js';
import type { PlaceSummary } from '../places/places.schemas.js';
import { getListedPlaces } from '../visibility/visibility.service.js';
import {
  findMatchingPlaceIds,
  findSimilarWords,
  normalizeSearchText,
  type MatchGroup,
} from './search.repository.js';
import { listHalves, listTypoPatterns } from './typoPatterns.js';

export const MAX_RESULT_COUNT = 20;

const MAX_TERM_COUNT = 8;
/** A shorter term has too many neighbours for a correction to be useful. */
const MIN_CORRECTED_LENGTH = 4;
/** Each kana or kanji of a corrected term adds four patterns to the query. */
const MAX_CORRECTED_JAPANESE_LENGTH = 12;
/** A shorter term matches only the start of a word, because it has no trigram of its own. */
const MIN_SUBSTRING_LENGTH = 3;

/** Normalisation separates kana and kanji by spaces. A run of them is one term, so that their order counts. */
const TERM_PATTERN = /[\u3040-\u9fff](?: [\u3040-\u9fff])*|\S+/g;

function toSubstring(term: string): string {
  return term.length < MIN_SUBSTRING_LENGTH || term.includes(' ') ? ` ${term}` : term;
}

function correctJapaneseTerm(term: string): MatchGroup[] {
  const characters = term.split(' ');
  if (characters.length < MIN_CORRECTED_LENGTH || characters.length > MAX_CORRECTED_JAPANESE_LENGTH) {
    return [{ substrings: [toSubstring(term)] }];
  }
  // Given the patterns alone, the planner expects enough matches to prefer a scan of the whole table.
  return [{ substrings: listHalves(characters) }, { substrings: listTypoPatterns(characters) }];
}

/** Returns the groups that match `term` with up to one typo. */
async function correctTerm({ database }: Context, term: string): Promise<MatchGroup[]> {
  if (term.includes(' ')) {
    return correctJapaneseTerm(term);
  }
  const words = term.length < MIN_CORRECTED_LENGTH ? [] : await findSimilarWords(database, term);
  return [{ substrings: [toSubstring(term)], words }];
}

/**
 * Every term must occur in the name. If no name matches, each term may have one typo.
 * Locked places are not counted: a count for each prefix would spell out their names.
 */
export async function searchPlaces(context: Context, viewer: Viewer, query: string): Promise<PlaceSummary[]> {
  const text = await normalizeSearchText(context.database, query);
  const terms = [...new Set(text.match(TERM_PATTERN))].slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) {
    return [];
  }
  const findPlaceIds = (matchGroups: MatchGroup[]): Promise<string[]> =>
    findMatchingPlaceIds(context.database, viewer, { text, matchGroups }, MAX_RESULT_COUNT);

  let placeIds = await findPlaceIds(terms.map(term => ({ substrings: [toSubstring(term)] })));
  if (placeIds.length === 0) {
    const corrections = await Promise.all(terms.map(term => correctTerm(context, term)));
    placeIds = await findPlaceIds(corrections.flat());
  }
  const places = await getListedPlaces(context, viewer, placeIds);
  return places.filter(place => !place.locked);
}
