import sql from 'sql-template-tag';
import type { StoreName, SubscriptionStatus } from '../../adapters/stores/store.js';
import { queryFirstRow, queryOneRow, type Database } from '../../database/database.js';
import type { Subscription } from './billing.schemas.js';

export interface SubscriptionKey {
  store: StoreName;
  subscriptionId: string;
}

interface SubscriptionRow extends SubscriptionKey {
  userId: string;
  planId: string;
  status: SubscriptionStatus;
  periodEndsAt: Date;
  expiresAt: Date;
  replacedSubscriptionId: string | null;
  checkedAt: Date;
}

/** An advisory lock, because the row may not exist yet. It lasts until the transaction ends. */
export async function lockSubscription(
  database: Database,
  { store, subscriptionId }: SubscriptionKey,
): Promise<void> {
  await database.queryRows(
    sql`SELECT pg_advisory_xact_lock(hashtext(${store}), hashtext(${subscriptionId}))`,
  );
}

/** The account that the store names, if it still exists; otherwise the owner of one of `subscriptionIds`. */
export async function findOwnerId(
  database: Database,
  store: StoreName,
  subscriptionIds: string[],
  accountId: string | null,
): Promise<string | null> {
  const { ownerId } = await queryOneRow<{ ownerId: string | null }>(
    database,
    sql`
      SELECT coalesce(
        (SELECT id FROM app_user WHERE id = ${accountId}),
        (SELECT user_id FROM subscription
          WHERE store = ${store} AND store_subscription_id = ANY(${subscriptionIds})
          ORDER BY created_at DESC LIMIT 1)
      ) AS owner_id`,
  );
  return ownerId;
}

/** Of two overlapping store requests, the one that started later wins. */
export async function upsertSubscription(database: Database, row: SubscriptionRow): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO subscription (user_id, store, store_subscription_id, plan_id, status, period_ends_at,
      expires_at, replaced_subscription_id, checked_at)
    VALUES (${row.userId}, ${row.store}, ${row.subscriptionId}, ${row.planId}, ${row.status},
      ${row.periodEndsAt}, ${row.expiresAt}, ${row.replacedSubscriptionId}, ${row.checkedAt})
    ON CONFLICT (store, store_subscription_id) DO UPDATE SET
      user_id = excluded.user_id, plan_id = excluded.plan_id, status = excluded.status,
      period_ends_at = excluded.period_ends_at, expires_at = excluded.expires_at,
      checked_at = excluded.checked_at
    WHERE subscription.checked_at <= excluded.checked_at`);
}

/** Ends each of `subscriptionIds` that a recorded plan change replaced, whichever was recorded first. */
export async function endReplacedSubscriptions(
  database: Database,
  store: StoreName,
  subscriptionIds: string[],
): Promise<void> {
  await database.queryRows(sql`
    UPDATE subscription AS replaced
    SET status = 'ended', expires_at = least(replaced.expires_at, successor.created_at)
    FROM subscription AS successor
    WHERE replaced.store = ${store} AND replaced.store_subscription_id = ANY(${subscriptionIds})
      AND successor.store = ${store} AND successor.replaced_subscription_id = replaced.store_subscription_id`);
}

export function findLatestSubscription(
  database: Database,
  userId: string,
): Promise<Omit<Subscription, 'period'> | undefined> {
  return queryFirstRow(
    database,
    sql`
      SELECT store, plan_id, least(period_ends_at, expires_at) AS period_ends_at,
        CASE WHEN expires_at > now() OR status = 'onHold' THEN status ELSE 'ended' END AS status
      FROM subscription WHERE user_id = ${userId}
      ORDER BY expires_at DESC LIMIT 1`,
  );
}

/** Subscriptions whose renewal was due within the last `dayCount` days, and has not been reported. */
export function listOverdueSubscriptions(database: Database, dayCount: number): Promise<SubscriptionKey[]> {
  return database.queryRows(sql`
    SELECT store, store_subscription_id AS subscription_id FROM subscription
    WHERE status IN ('renewing', 'grace')
      AND period_ends_at BETWEEN now() - make_interval(days => ${dayCount}) AND now()`);
}
