import pg from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';

function toColumnName(key: string): Sql {
  return raw(pg.escapeIdentifier(key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)));
}

/** The `SET` list for an object with camelCase keys. An `undefined` value leaves its column unchanged. */
export function createAssignments(columns: object): Sql {
  const definedColumns = Object.entries(columns).filter(([, value]) => value !== undefined);
  return join(definedColumns.map(([key, value]) => sql`${toColumnName(key)} = ${value}`));
}
