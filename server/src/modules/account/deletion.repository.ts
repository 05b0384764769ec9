import sql from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';

export async function findUserIdByEmail(database: Database, email: string): Promise<string | undefined> {
  const user = await queryFirstRow<{ id: string }>(
    database,
    sql`SELECT id FROM app_user WHERE email = ${email}`,
  );
  return user?.id;
}

/**
 * The first lock stops new rows that refer to the member. The second takes the places whose aggregates
 * change in id order, so that concurrent deletions cannot deadlock.
 */
export async function lockAccount(database: Database, userId: string): Promise<void> {
  await database.queryRows(sql`SELECT FROM app_user WHERE id = ${userId} FOR UPDATE`);
  await database.queryRows(sql`
    SELECT FROM place
    WHERE id IN (
      SELECT id FROM place WHERE submitted_by = ${userId}
      UNION SELECT id FROM place WHERE reviewed_by = ${userId}
      UNION SELECT place_id FROM photo WHERE user_id = ${userId}
      UNION SELECT place_id FROM rating WHERE user_id = ${userId}
      UNION SELECT place_id FROM comment WHERE user_id = ${userId})
    ORDER BY id FOR NO KEY UPDATE`);
}

/** Returns the ids of the deleted places. */
export async function deleteUnapprovedPlaces(database: Database, userId: string): Promise<string[]> {
  const places = await database.queryRows<{ id: string }>(sql`
    DELETE FROM place WHERE submitted_by = ${userId} AND status NOT IN ('approved', 'hidden') RETURNING id`);
  return places.map(place => place.id);
}

/** Reports about the member's places stay open, because those places stay. */
export async function closeReportCasesOfUser(database: Database, userId: string): Promise<void> {
  await database.queryRows(sql`
    UPDATE report_case SET status = 'closed' WHERE user_id = ${userId} AND target_type <> 'place'`);
}

export async function expireUploads(database: Database, userId: string): Promise<void> {
  await database.queryRows(sql`UPDATE media SET expires_at = now() WHERE user_id = ${userId}`);
}

/** Foreign keys delete or anonymize the remaining rows, and triggers update the aggregates. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.queryRows(sql`
    WITH deleted_user AS (DELETE FROM app_user WHERE id = ${userId} RETURNING email)
    DELETE FROM sign_in_code WHERE email IN (SELECT email FROM deleted_user)`);
}
