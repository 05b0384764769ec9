import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import { isContentHidden } from '../reports/hiding.repository.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { AuditAction, AuditEntry } from './review.schemas.js';

interface AuditEntryRow extends Omit<AuditEntry, 'reviewer' | 'member'> {
  reviewer: AuthorRow | null;
  member: AuthorRow | null;
}

export async function insertAuditEntry(
  database: Database,
  reviewerId: string,
  action: AuditAction,
  target: { id: string; placeId: string | null },
  details: object,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO audit_entry (reviewer_id, action, target_id, place_id, details)
    VALUES (${reviewerId}, ${action}, ${target.id}, ${target.placeId}, ${JSON.stringify(details)})`);
}

export function findAuditEntries(database: Database, range: TimeRange): Promise<AuditEntryRow[]> {
  return database.queryRows(sql`
    SELECT id, action, target_id, place_id, details, created_at,
      details ->> 'reportCaseId' AS report_case_id, ${isContentHidden(sql`target_id`)} AS is_hidden,
      (SELECT name FROM place WHERE place.id = place_id) AS place_name,
      ${selectAuthorJson(sql`audit_entry.reviewer_id`)} AS reviewer,
      ${selectAuthorJson(sql`audit_entry.target_id`)} AS member
    FROM audit_entry
    WHERE true ${selectNewestFirst(range)}`);
}
