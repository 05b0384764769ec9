import sql, { empty, type Sql } from 'sql-template-tag';

/** One page of a list that is ordered by a timestamp and an id. */
export interface TimeRange {
  /** The sort key of the last row of the previous page. */
  cursor?: [timestamp: string, id: string];
  rowCount: number;
}

/** Continues a `WHERE` clause, and ends the statement with the order and the limit. */
export function selectNewestFirst(
  { cursor, rowCount }: TimeRange,
  timestamp = sql`created_at`,
  id = sql`id`,
): Sql {
  return sql`${cursor ? sql`AND (${timestamp}, ${id}) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY ${timestamp} DESC, ${id} DESC LIMIT ${rowCount}`;
}
