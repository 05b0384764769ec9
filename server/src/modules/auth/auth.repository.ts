import sql from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import { hasFullAccessExpression } from '../subscriptions/subscriptions.repository.js';
import type { Member } from './viewer.js';

export async function insertSignInCode(
  database: Database,
  email: string,
  codeHash: string,
  lifetimeMinutes: number,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO sign_in_code (email, code_hash, expires_at)
    VALUES (${email}, ${codeHash}, now() + make_interval(mins => ${lifetimeMinutes}))`);
}

/** Deletes every code of `email` if one of them matches, and returns whether one did. */
export async function consumeSignInCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const deletedCodes = await database.queryRows<{ codeHash: string }>(sql`
    DELETE FROM sign_in_code
    WHERE email = ${email}
      AND EXISTS (SELECT FROM sign_in_code WHERE email = ${email} AND code_hash = ${codeHash} AND expires_at > now())
    RETURNING code_hash`);
  return deletedCodes.some(deletedCode => deletedCode.codeHash === codeHash);
}

export async function insertSession(database: Database, userId: string, tokenHash: string): Promise<void> {
  await database.queryRows(sql`INSERT INTO session (user_id, token_hash) VALUES (${userId}, ${tokenHash})`);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM session WHERE id = ${sessionId}`);
}

export function findSessionMember(database: Database, tokenHash: string): Promise<Member | undefined> {
  return queryFirstRow(
    database,
    sql`
      SELECT session.id AS session_id, user_id, language, role = 'reviewer' AS is_reviewer,
        suspended_at IS NOT NULL AS is_suspended, terms_accepted_at IS NOT NULL AS has_accepted_terms,
        ${hasFullAccessExpression} AS has_full_access
      FROM session JOIN app_user ON app_user.id = session.user_id
      WHERE token_hash = ${tokenHash}`,
  );
}
