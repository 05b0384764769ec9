import sql, { type Sql } from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import type { ReportTargetType } from './reports.schemas.js';

export type ContentType = Exclude<ReportTargetType, 'member'>;

/** Whether the place, photo or comment with the SQL expression `targetId` is hidden. */
export function isContentHidden(targetId: Sql): Sql {
  // Scalar subqueries use the primary keys. With EXISTS, the planner may hash a scan of each whole table.
  return sql`coalesce(
    (SELECT place.status = 'hidden' FROM place WHERE place.id = ${targetId}),
    (SELECT photo.status = 'hidden' FROM photo WHERE photo.id = ${targetId}),
    (SELECT hidden AND deleted_at IS NULL FROM comment WHERE comment.id = ${targetId}),
    false)`;
}

/** Returns the place of the content if its state changed. */
export function updateContentHidden(
  database: Database,
  type: ContentType,
  id: string,
  isHidden: boolean,
): Promise<{ placeId: string } | undefined> {
  const [oldStatus, newStatus] = isHidden ? ['approved', 'hidden'] : ['hidden', 'approved'];
  const changeStatus = sql`SET status = ${newStatus} WHERE id = ${id} AND status = ${oldStatus}`;
  const statementsByType: Record<ContentType, Sql> = {
    place: sql`UPDATE place ${changeStatus} RETURNING id AS place_id`,
    photo: sql`UPDATE photo ${changeStatus} RETURNING place_id`,
    comment: sql`
      UPDATE comment SET hidden = ${isHidden}
      WHERE id = ${id} AND hidden <> ${isHidden} AND deleted_at IS NULL RETURNING place_id`,
  };
  return queryFirstRow(database, statementsByType[type]);
}
