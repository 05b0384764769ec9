import { runTransaction, type Context } from '../../context.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { loadTimePage, type Page, type PageQuery } from '../../http/pagination.js';
import { toAuthor } from '../users/author.js';
import type { Author, User } from '../users/users.schemas.js';
import { getUser, requireUser } from '../users/users.service.js';
import { deleteBlock, findBlockedMembers, insertBlock } from './blocks.repository.js';

// Every `User` carries the ids of all blocked members.
export const MAX_BLOCK_COUNT = 1000;

export function blockMember(context: Context, userId: string, blockedUserId: string): Promise<User> {
  if (blockedUserId === userId) {
    throw createFieldError('id', 'must not be the id of the signed-in user');
  }
  return runTransaction(context, async transaction => {
    await requireUser(transaction.database, blockedUserId);
    await insertBlock(transaction.database, userId, blockedUserId);
    const user = await getUser(transaction, userId);
    if (user.blockedUserIds.length > MAX_BLOCK_COUNT) {
      throw new ApiError('conflict', `A member can block at most ${MAX_BLOCK_COUNT} members`);
    }
    return user;
  });
}

export async function unblockMember(context: Context, userId: string, blockedUserId: string): Promise<User> {
  await deleteBlock(context.database, userId, blockedUserId);
  return getUser(context, userId);
}

export async function listBlockedMembers(
  { database, config }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Author>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findBlockedMembers(database, userId, range),
    row => [row.blockedAt, row.id],
  );
  return { items: items.map(row => toAuthor(config, row)), nextCursor };
}
