import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';

/** Whether the `app_user` row in scope has Pro. `expires_at` includes the leeway for a late renewal. */
export const isProExpression = sql`
  EXISTS (SELECT FROM subscription WHERE subscription.user_id = app_user.id AND expires_at > now())`;

/** Whether the `app_user` row in scope may see Pro-only places. */
export const hasFullAccessExpression = sql`(app_user.role = 'reviewer' OR ${isProExpression})`;

/** The latest end date among the subscriptions of the `app_user` row in scope, without that leeway. */
export const proUntilExpression = sql`
  (SELECT max(least(period_ends_at, expires_at)) FROM subscription WHERE subscription.user_id = app_user.id)`;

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

/** Returns the subset of `userIds` that may see Pro-only places. */
export async function findFullAccessUserIds(database: Database, userIds: string[]): Promise<Set<string>> {
  const users = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM app_user WHERE id = ANY(${userIds}) AND ${hasFullAccessExpression}`);
  return new Set(users.map(user => user.id));
}
