import sql from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import type { AuthorRow } from '../users/author.js';

export function findInviter(
  database: Database,
  inviteCode: string,
): Promise<(AuthorRow & { createdAt: string }) | undefined> {
  return queryFirstRow(
    database,
    sql`SELECT id, display_name, avatar_media_id, created_at FROM app_user WHERE invite_code = ${inviteCode}`,
  );
}

/** Returns `false` if `userId` has already accepted an invite. */
export async function insertAcceptedInvite(
  database: Database,
  userId: string,
  inviterId: string,
): Promise<boolean> {
  const rows = await database.queryRows(sql`
    INSERT INTO accepted_invite (user_id, inviter_id) VALUES (${userId}, ${inviterId})
    ON CONFLICT DO NOTHING RETURNING user_id`);
  return rows.length > 0;
}
