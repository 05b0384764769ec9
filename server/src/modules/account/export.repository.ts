import sql, { raw } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { ExportSection } from './exportSections.js';

export interface ExportRow {
  [column: string]: unknown;
  placeId?: string | null;
  mediaId?: string | null;
}

export function findExportRows(
  database: Database,
  { table, userColumn, columns }: ExportSection,
  userId: string,
  rowCount: number,
): Promise<ExportRow[]> {
  return database.queryRows(sql`
    SELECT ${raw(columns)} FROM ${raw(table)} WHERE ${raw(userColumn)} = ${userId} LIMIT ${rowCount}`);
}
