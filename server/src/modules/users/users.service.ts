import { runTransaction, type Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import type { Language } from '../../i18n/language.js';
import { createInviteCode } from '../../utils/tokens.js';
import { createAnonymousProToken } from '../auth/anonymousProToken.js';
import { lockOwnMediaIds } from '../media/mediaReference.repository.js';
import { toAuthor } from './author.js';
import { getLevelProgress } from './level.js';
import { findUser, updateUser, upsertUser, type UserRow } from './users.repository.js';
import type { Role, User, UserChanges } from './users.schemas.js';

const INVITE_CODE_LENGTH = 8;

/** Returns the id of the account for `email`, which is created if it does not exist. */
export function ensureUser(database: Database, email: string, language: Language = 'en'): Promise<string> {
  // The name is provisional until the member chooses one, and must not reveal the private address.
  const displayName = `Member ${createInviteCode(4)}`;
  return upsertUser(database, {
    email,
    displayName,
    language,
    inviteCode: createInviteCode(INVITE_CODE_LENGTH),
  });
}

export async function requireUser(database: Database, userId: string): Promise<UserRow> {
  const user = await findUser(database, userId);
  if (!user) {
    throw new ApiError('not_found', `userId ${userId} does not exist`);
  }
  return user;
}

export async function getUser({ database, config }: Context, userId: string): Promise<User> {
  const user = await requireUser(database, userId);
  const proToken = user.hasFullAccess ? createAnonymousProToken(config.TOKEN_SECRET) : undefined;
  return {
    ...user,
    ...toAuthor(config, user),
    ...getLevelProgress(user.xp),
    anonymousProToken: proToken?.token,
    anonymousProTokenExpiresAt: proToken?.expiresAt,
  };
}

export function changeUser(context: Context, userId: string, changes: UserChanges): Promise<User> {
  const { termsAccepted, ...columns } = changes;
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    if (
      columns.avatarMediaId &&
      (await lockOwnMediaIds(database, userId, [columns.avatarMediaId])).length === 0
    ) {
      throw createFieldError('avatarMediaId', 'is not an upload of this user, or has expired');
    }
    await updateUser(database, userId, { ...columns, termsAcceptedAt: termsAccepted && new Date() });
    return getUser(transaction, userId);
  });
}

export async function setUserRole(database: Database, email: string, role: Role): Promise<void> {
  await updateUser(database, await ensureUser(database, email), { role });
}
