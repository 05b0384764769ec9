import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

export async function deleteExpiredRecords(
  database: Database,
  idempotencyRetentionDays: number,
): Promise<void> {
  await database.queryRows(sql`DELETE FROM sign_in_code WHERE expires_at < now()`);
  await database.queryRows(sql`DELETE FROM rate_limit WHERE expire < extract(epoch FROM now()) * 1000`);
  await database.queryRows(sql`
    DELETE FROM idempotency_record WHERE created_at < now() - make_interval(days => ${idempotencyRetentionDays})`);
}
