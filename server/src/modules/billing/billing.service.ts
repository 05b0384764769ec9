import type { StoreName, StoreSubscription } from '../../adapters/stores/store.js';
import type { Context } from '../../context.js';
import { createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { enqueueJob } from '../../jobs/job.js';
import { MINUTE_SECONDS } from '../../utils/duration.js';
import type { User } from '../users/users.schemas.js';
import { getUser } from '../users/users.service.js';
import { refreshSubscriptionJob } from './billing.jobs.js';
import { findLatestSubscription, type SubscriptionKey } from './billing.repository.js';
import type { CurrentSubscription, PurchaseInput } from './billing.schemas.js';
import { PERIOD_BY_PLAN_ID } from './plans.js';
import { requireStore, syncSubscription } from './subscriptionSync.service.js';

// Each receipt uses a request of the store's quota.
const RECEIPT_LIMIT: RateLimit = { name: 'receipts', maxCount: 60, windowSeconds: 10 * MINUTE_SECONDS };

/** Google refunds a purchase that stays unacknowledged for three days, so a job retries a failure. */
async function acknowledgePurchase(
  context: Context,
  key: SubscriptionKey,
  subscription?: StoreSubscription,
): Promise<void> {
  try {
    await subscription?.acknowledgePurchase?.();
  } catch (error) {
    context.logger.warn({ err: error }, 'Purchase acknowledgement failed');
    await enqueueJob(context, refreshSubscriptionJob, key);
  }
}

export async function recordPurchase(
  context: Context,
  userId: string,
  { store, receipt }: PurchaseInput,
): Promise<User> {
  await context.rateLimiter.consumeLimit(RECEIPT_LIMIT, userId);
  const key = { store, subscriptionId: await requireStore(context, store).verifyReceipt(receipt) };
  const subscription = await syncSubscription(context, key, userId);
  if (!subscription) {
    throw createFieldError('receipt', 'is not a paid Vestige Pro subscription');
  }
  await acknowledgePurchase(context, key, subscription);
  return getUser(context, userId);
}

/** A rejection with `unavailable` makes the store send the notification again. */
export async function handleNotification(
  context: Context,
  store: StoreName,
  payload: string,
  token?: string,
): Promise<void> {
  const subscriptionId = await requireStore(context, store).verifyNotification(payload, token);
  if (subscriptionId) {
    const key = { store, subscriptionId };
    await acknowledgePurchase(context, key, await syncSubscription(context, key));
  }
}

export async function getCurrentSubscription(
  { database }: Context,
  userId: string,
): Promise<CurrentSubscription> {
  const row = await findLatestSubscription(database, userId);
  return { subscription: row ? { ...row, period: PERIOD_BY_PLAN_ID.get(row.planId ?? '') ?? null } : null };
}
