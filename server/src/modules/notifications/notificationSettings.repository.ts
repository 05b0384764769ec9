import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { NotificationType } from './notifications.schemas.js';

export function findDisabledTypes(database: Database, userId: string): Promise<{ type: NotificationType }[]> {
  return database.queryRows(
    sql`SELECT type FROM disabled_notification_type WHERE user_id = ${userId} ORDER BY type`,
  );
}

export async function insertDisabledType(
  database: Database,
  userId: string,
  type: NotificationType,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO disabled_notification_type (user_id, type) VALUES (${userId}, ${type}) ON CONFLICT DO NOTHING`);
}

export async function deleteDisabledType(
  database: Database,
  userId: string,
  type: NotificationType,
): Promise<void> {
  await database.queryRows(
    sql`DELETE FROM disabled_notification_type WHERE user_id = ${userId} AND type = ${type}`,
  );
}
