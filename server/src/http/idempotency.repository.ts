import sql from 'sql-template-tag';
import { queryFirstRow, type Database } from '../database/database.js';

/** Returns `false` if the key already exists. */
export async function insertIdempotencyKey(
  database: Database,
  userId: string,
  key: string,
  operation: string,
): Promise<boolean> {
  const rows = await database.queryRows(sql`
    INSERT INTO idempotency_record (user_id, key, operation) VALUES (${userId}, ${key}, ${operation})
    ON CONFLICT DO NOTHING RETURNING key`);
  return rows.length > 0;
}

export async function updateIdempotencyResult(
  database: Database,
  userId: string,
  key: string,
  result: unknown,
): Promise<void> {
  await database.queryRows(sql`
    UPDATE idempotency_record SET result = ${JSON.stringify(result)} WHERE user_id = ${userId} AND key = ${key}`);
}

export function findIdempotencyRecord<Result>(
  database: Database,
  userId: string,
  key: string,
): Promise<{ operation: string; result: Result } | undefined> {
  return queryFirstRow(
    database,
    sql`SELECT operation, result FROM idempotency_record WHERE user_id = ${userId} AND key = ${key}`,
  );
}
