import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

export async function pingDatabase(database: Database): Promise<void> {
  await database.queryRows(sql`SELECT 1`);
}
