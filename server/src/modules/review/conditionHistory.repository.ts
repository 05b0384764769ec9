import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

/** Appends the condition of the place, dated by its last change, unless the latest record already has it. */
export async function recordCurrentCondition(database: Database, placeId: string): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO condition_record (place_id, condition, recorded_at)
    SELECT id, condition, updated_at FROM place
    WHERE id = ${placeId} AND condition IS DISTINCT FROM (
      SELECT condition FROM condition_record WHERE place_id = place.id ORDER BY recorded_at DESC, id DESC LIMIT 1
    )`);
}
