import type { Context } from '../../context.js';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { toAuthor } from '../users/author.js';
import { findAuditEntries } from './auditLog.repository.js';
import type { AuditEntry } from './review.schemas.js';

export async function listAuditEntries(
  { database, config }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<AuditEntry>> {
  const rows = await findAuditEntries(database, limit + 1, decodeCursor(timeCursorSchema, cursor));
  const entries = rows.map(row => ({
    ...row,
    reviewer: row.reviewer && toAuthor(config, row.reviewer),
    member: row.member && toAuthor(config, row.member),
  }));
  return createPage(entries, limit, entry => [entry.createdAt, entry.id]);
}
