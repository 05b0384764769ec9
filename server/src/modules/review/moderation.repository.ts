import sql from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import { isContentHidden } from '../reports/hiding.repository.js';
import type { AuthorRow } from '../users/author.js';
import { selectAuthorJson } from '../users/users.repository.js';
import type { MemberRecord, ReportCase } from './review.schemas.js';

const MAX_LISTED_REPORT_COUNT = 20;

export interface ReportCaseRow extends Omit<ReportCase, 'photo' | 'reports'> {
  placeId: string | null;
  userId: string | null;
  reports: (Omit<ReportCase['reports'][number], 'reporter'> & { reporter: AuthorRow | null })[];
}

export function findReportCases(database: Database, caseIds: string[]): Promise<ReportCaseRow[]> {
  return database.queryRows(sql`
    SELECT id, status, target_type, target_id, place_id, user_id, created_at,
      ${isContentHidden(sql`target_id`)} AS is_hidden,
      (SELECT json_build_object('body', body) FROM comment
       WHERE comment.id = target_id AND deleted_at IS NULL) AS comment,
      (SELECT count(*) FROM report WHERE report_case_id = report_case.id) AS report_count,
      ARRAY(
        SELECT json_build_object('reason', reason, 'note', note, 'reporter', ${selectAuthorJson(sql`report.reporter_id`)})
        FROM report WHERE report_case_id = report_case.id ORDER BY report.created_at LIMIT ${MAX_LISTED_REPORT_COUNT}
      ) AS reports
    FROM report_case WHERE id = ANY(${caseIds})`);
}

export async function lockReportCase(database: Database, caseId: string): Promise<void> {
  await database.queryRows(sql`SELECT FROM report_case WHERE id = ${caseId} FOR NO KEY UPDATE`);
}

export async function closeReportCase(database: Database, caseId: string): Promise<void> {
  await database.queryRows(sql`UPDATE report_case SET status = 'closed' WHERE id = ${caseId}`);
}

export function findMemberRecord(
  database: Database,
  userId: string | null,
): Promise<(Omit<MemberRecord, 'avatarUrl'> & AuthorRow) | undefined> {
  return queryFirstRow(
    database,
    sql`
      SELECT id, display_name, avatar_media_id, created_at, suspended_at IS NOT NULL AS is_suspended,
        (SELECT count(*) FROM submission WHERE user_id = ${userId} AND status = 'approved') AS approved_count,
        (SELECT count(*) FROM submission WHERE user_id = ${userId} AND status = 'rejected') AS rejected_count,
        (SELECT count(*) FROM report_case WHERE user_id = ${userId}) AS report_count
      FROM app_user WHERE id = ${userId}`,
  );
}

export async function deletePhoto(database: Database, photoId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM photo WHERE id = ${photoId}`);
}

/** Deletes what members added to a removed place, and closes the reports about it. */
export async function deletePlaceContent(database: Database, placeId: string): Promise<void> {
  await database.queryRows(sql`DELETE FROM photo WHERE place_id = ${placeId}`);
  await database.queryRows(sql`DELETE FROM photo_submission WHERE place_id = ${placeId}`);
  await database.queryRows(sql`DELETE FROM place_update WHERE place_id = ${placeId}`);
  await database.queryRows(sql`
    DELETE FROM translation
    WHERE source_id IN (SELECT id FROM comment WHERE place_id = ${placeId} UNION ALL SELECT ${placeId})`);
  await database.queryRows(
    sql`UPDATE report_case SET status = 'closed' WHERE place_id = ${placeId} AND status = 'open'`,
  );
}
