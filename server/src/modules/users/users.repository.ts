import sql, { type Sql } from 'sql-template-tag';
import { createAssignments } from '../../database/assignments.js';
import { queryFirstRow, queryOneRow, type Database } from '../../database/database.js';
import type { Language } from '../../i18n/language.js';
import {
  hasFullAccessExpression,
  isProExpression,
  proUntilExpression,
} from '../subscriptions/subscriptions.repository.js';
import type { AuthorRow } from './author.js';
import type { Role } from './users.schemas.js';

export interface UserRow extends AuthorRow {
  email: string;
  language: Language;
  role: Role;
  xp: number;
  inviteCode: string;
  blockedUserIds: string[];
  isPro: boolean;
  hasFullAccess: boolean;
  proUntil: string | null;
  termsAccepted: boolean;
  isSuspended: boolean;
  createdAt: string;
}

type NewUser = Pick<UserRow, 'email' | 'displayName' | 'language' | 'inviteCode'>;

interface UserColumns extends Pick<UserRow, 'displayName' | 'language' | 'role' | 'avatarMediaId'> {
  termsAcceptedAt: Date;
  suspendedAt: Date | null;
}

/** An `AuthorRow` as JSON for the SQL expression `userId`, or null. */
export function selectAuthorJson(userId: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', author.id, 'displayName', display_name, 'avatarMediaId', avatar_media_id)
    FROM app_user author WHERE author.id = ${userId})`;
}

/** Returns the id of the user with `email`, who is inserted if new. */
export async function upsertUser(database: Database, user: NewUser): Promise<string> {
  const { id } = await queryOneRow<{ id: string }>(
    database,
    sql`
      INSERT INTO app_user (email, display_name, language, invite_code)
      VALUES (${user.email}, ${user.displayName}, ${user.language}, ${user.inviteCode})
      ON CONFLICT (email) DO UPDATE SET email = excluded.email
      RETURNING id`,
  );
  return id;
}

export function findUser(database: Database, userId: string): Promise<UserRow | undefined> {
  return queryFirstRow(
    database,
    sql`
      SELECT id, email, display_name, avatar_media_id, language, role, xp, invite_code, created_at,
        terms_accepted_at IS NOT NULL AS terms_accepted, suspended_at IS NOT NULL AS is_suspended,
        ${isProExpression} AS is_pro, ${proUntilExpression} AS pro_until,
        ${hasFullAccessExpression} AS has_full_access,
        ARRAY(SELECT blocked_user_id FROM user_block WHERE user_id = app_user.id ORDER BY 1) AS blocked_user_ids
      FROM app_user WHERE id = ${userId}`,
  );
}

export async function updateUser(
  database: Database,
  userId: string,
  columns: Partial<UserColumns>,
): Promise<void> {
  if (Object.values(columns).some(value => value !== undefined)) {
    await database.queryRows(sql`UPDATE app_user SET ${createAssignments(columns)} WHERE id = ${userId}`);
  }
}

/** Serialises the rules that count one member's rows, until the commit. */
export async function lockUser(database: Database, userId: string): Promise<void> {
  await database.queryRows(sql`SELECT FROM app_user WHERE id = ${userId} FOR NO KEY UPDATE`);
}
