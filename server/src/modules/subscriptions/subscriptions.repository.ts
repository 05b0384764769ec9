import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

/** The end of the Pro entitlement of the `app_user` row in scope: the latest expiry wins. */
export const proUntilExpression = sql`
  (SELECT max(expires_at) FROM subscription WHERE subscription.user_id = app_user.id)`;

export async function upsertManualSubscription(
  database: Database,
  userId: string,
  expiresAt: string,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO subscription (user_id, store, store_subscription_id, expires_at)
    VALUES (${userId}, 'manual', ${userId}, ${expiresAt})
    ON CONFLICT (store, store_subscription_id) DO UPDATE SET expires_at = excluded.expires_at`);
}
