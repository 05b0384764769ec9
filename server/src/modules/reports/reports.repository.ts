import sql, { type Sql } from 'sql-template-tag';
import { queryFirstRow, queryOneRow, type Database } from '../../database/database.js';
import type { ReportInput, ReportTargetType } from './reports.schemas.js';

export interface ReportTarget {
  placeId: string | null;
  userId: string | null;
}

const SELECT_BY_TARGET_TYPE: Record<ReportTargetType, Sql> = {
  place: sql`SELECT id AS place_id, submitted_by AS user_id FROM place WHERE true`,
  photo: sql`SELECT place_id, user_id FROM photo WHERE status = 'approved'`,
  comment: sql`SELECT place_id, user_id FROM comment WHERE deleted_at IS NULL`,
  member: sql`SELECT NULL AS place_id, id AS user_id FROM app_user WHERE true`,
};

export function findReportTarget(
  database: Database,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportTarget | undefined> {
  return queryFirstRow(database, sql`${SELECT_BY_TARGET_TYPE[targetType]} AND id = ${targetId}`);
}

/** Adds the report to the target's open case. The case stays locked until the commit. */
export function upsertReport(
  database: Database,
  reporterId: string | null,
  report: ReportInput & ReportTarget,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      WITH open_case AS (
        INSERT INTO report_case (target_type, target_id, place_id, user_id)
        VALUES (${report.targetType}, ${report.targetId}, ${report.placeId}, ${report.userId})
        ON CONFLICT (target_type, target_id) WHERE status = 'open' DO UPDATE SET status = 'open'
        RETURNING id
      )
      INSERT INTO report (report_case_id, reporter_id, reason, note)
      SELECT id, ${reporterId}, ${report.reason}, ${report.note || null} FROM open_case
      ON CONFLICT (report_case_id, reporter_id) DO UPDATE SET reason = excluded.reason, note = excluded.note
      RETURNING id`,
  );
}

/** Leaves out members whose earlier report a reviewer closed, so that they cannot undo a restoration. */
export async function countNewReporters(database: Database, targetId: string): Promise<number> {
  const reporters = await database.queryRows(sql`
    SELECT reporter_id FROM report JOIN report_case ON report_case.id = report_case_id
    WHERE target_id = ${targetId} AND reporter_id IS NOT NULL
    GROUP BY reporter_id HAVING bool_and(status = 'open')`);
  return reporters.length;
}
