/** Visitors have a cache too, and share this id. */
export const VISITOR_ACCOUNT_ID = 'visitor';

/** The prefix of every storage key and file path of one account. Sign-out removes all of them. */
export function getAccountPrefix(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getPhotoDirectory(accountId: string): string {
  return `${getAccountPrefix(accountId)}/photos`;
}
