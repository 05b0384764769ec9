import sql, { raw } from 'sql-template-tag';
import type { Context } from '../../src/context.js';

/** Inserts `rows` in one statement. The keys of the first row are the column names. */
export async function insertRows(context: Context, tableName: string, rows: object[]): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const table = raw(tableName);
  const columns = raw(Object.keys(rows[0]).join(', '));
  await context.database.queryRows(sql`
    INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})`);
}
