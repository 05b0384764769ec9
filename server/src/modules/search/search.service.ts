import type { Context } from '../../context.js';
import type { Viewer } from '../auth/viewer.js';
import type { PlaceSummary } from '../places/places.schemas.js';
import { getListedPlaces } from '../visibility/visibility.service.js';
import { findMatchingPlaceIds, normalizeSearchText, type MatchGroup } from './search.repository.js';
import { getCorrectedGroups, getExactGroups, listTerms } from './terms.js';

export const MAX_RESULT_COUNT = 20;

/**
 * Every term must occur in the name. If no name matches, each term may have one typo.
 * Locked places are not counted: a count for each prefix would spell out their names.
 */
export async function searchPlaces(context: Context, viewer: Viewer, query: string): Promise<PlaceSummary[]> {
  const { database } = context;
  const text = await normalizeSearchText(database, query);
  const terms = listTerms(text);
  if (terms.length === 0) {
    return [];
  }
  const findPlaceIds = (matchGroups: MatchGroup[]): Promise<string[]> =>
    findMatchingPlaceIds(database, viewer, { text, matchGroups }, MAX_RESULT_COUNT);

  let placeIds = await findPlaceIds(await getExactGroups(database, terms));
  if (placeIds.length === 0) {
    const corrections = await Promise.all(terms.map(term => getCorrectedGroups(database, term)));
    placeIds = await findPlaceIds(corrections.flat());
  }
  const places = await getListedPlaces(context, viewer, placeIds);
  return places.filter(place => !place.locked);
}
