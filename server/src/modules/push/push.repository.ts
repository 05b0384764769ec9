import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

/** A session has one token, and a token belongs to the session that registered it last. */
export async function upsertDevice(database: Database, sessionId: string, apnsToken: string): Promise<void> {
  await database.queryRows(sql`
    WITH replaced AS (DELETE FROM push_device WHERE session_id = ${sessionId} AND apns_token <> ${apnsToken})
    INSERT INTO push_device (apns_token, session_id) VALUES (${apnsToken}, ${sessionId})
    ON CONFLICT (apns_token) DO UPDATE SET session_id = excluded.session_id`);
}

export async function findDeviceTokens(database: Database, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ apnsToken: string }>(sql`
    SELECT apns_token FROM push_device JOIN session ON session.id = session_id WHERE user_id = ${userId}`);
  return rows.map(row => row.apnsToken);
}

export async function deleteDevice(database: Database, apnsToken: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM push_device WHERE apns_token = ${apnsToken}`);
}
