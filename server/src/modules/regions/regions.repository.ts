import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

export async function findPhotoMediaIds(database: Database, placeIds: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ mediaId: string }>(sql`
    SELECT DISTINCT media_id FROM photo WHERE place_id = ANY(${placeIds}) AND status = 'approved' ORDER BY 1`);
  return rows.map(row => row.mediaId);
}
