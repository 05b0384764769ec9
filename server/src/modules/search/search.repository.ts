import sql, { join, type Sql } from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { Viewer } from '../auth/viewer.js';
import { isPlaceUnlocked } from '../visibility/visibility.repository.js';

/** Ranking every match of a common word would slow down as places are added. */
const MAX_CANDIDATE_COUNT = 100;

/** Matches a name that has one of the substrings or whole words. A substring is a pattern of `LIKE`. */
export interface MatchGroup {
  substrings?: string[];
  words?: string[];
}

export interface NameQuery {
  /** The result of `normalizeSearchText`, which has no wildcard of `LIKE`. */
  text: string;
  /** A name must match every group. */
  matchGroups: MatchGroup[];
}

function matchesGroup({ substrings = [], words = [] }: MatchGroup): Sql {
  const predicates = substrings.map(substring => sql`search_name LIKE ${`%${substring}%`}`);
  if (words.length > 0) {
    predicates.push(sql`string_to_array(trim(search_name), ' ') && ${words}`);
  }
  return predicates.length > 0 ? join(predicates, ' OR ', '(', ')') : sql`false`;
}

export async function normalizeSearchText(database: Database, input: string): Promise<string> {
  const row = await queryOneRow<{ text: string }>(
    database,
    sql`SELECT normalize_search_text(${input}) AS text`,
  );
  return row.text;
}

export async function findContainingWords(
  database: Database,
  term: string,
  rowCount: number,
): Promise<string[]> {
  // Materialized, because the limit would otherwise make the planner prefer a scan of the whole table.
  const rows = await database.queryRows<{ word: string }>(sql`
    WITH match AS MATERIALIZED (SELECT word FROM search_word WHERE word LIKE ${`%${term}%`})
    SELECT word FROM match LIMIT ${rowCount}`);
  return rows.map(row => row.word);
}

/**
 * Returns every word that is one typo from `word`, for the server's use only. A limit would let the word of
 * a locked place displace another and so change a result.
 */
export async function findSimilarWords(database: Database, word: string): Promise<string[]> {
  const rows = await database.queryRows<{ word: string }>(sql`
    SELECT DISTINCT word FROM search_word WHERE list_word_variants(word) && list_word_variants(${word})`);
  return rows.map(row => row.word);
}

/** Orders by the whole name, the start of the name, the start of a word, and then similarity. */
export async function findMatchingPlaceIds(
  database: Database,
  viewer: Viewer,
  { text, matchGroups }: NameQuery,
  rowCount: number,
): Promise<string[]> {
  const prefix = text.trimEnd();
  const selectCandidates = sql`
    SELECT id, search_name, rating_count FROM place WHERE status = 'approved' AND ${isPlaceUnlocked(viewer)}`;
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM (
      (${selectCandidates} AND search_name COLLATE "C" LIKE ${`${prefix}%`}
        ORDER BY search_name COLLATE "C" LIMIT ${rowCount})
      UNION
      (${selectCandidates} AND ${join(matchGroups.map(matchesGroup), ' AND ')} LIMIT ${MAX_CANDIDATE_COUNT})
    ) AS candidate
    ORDER BY search_name = ${text} DESC, starts_with(search_name, ${prefix}) DESC,
      strpos(search_name, ${prefix}) > 0 DESC, similarity(search_name, ${text}) DESC, rating_count DESC, id
    LIMIT ${rowCount}`);
  return rows.map(row => row.id);
}
