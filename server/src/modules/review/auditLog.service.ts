import type { Context } from '../../context.js';
import { getCreationKey, loadTimePage, type Page, type PageQuery } from '../../http/pagination.js';
import { toAuthor } from '../users/author.js';
import { findAuditEntries } from './auditLog.repository.js';
import type { AuditEntry } from './review.schemas.js';

export async function listAuditEntries(
  { database, config }: Context,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  const { items, nextCursor } = await loadTimePage(
    query,
    range => findAuditEntries(database, range),
    getCreationKey,
  );
  const entries = items.map(row => ({
    ...row,
    reviewer: row.reviewer && toAuthor(config, row.reviewer),
    member: row.member && toAuthor(config, row.member),
  }));
  return { items: entries, nextCursor };
}
