import type { Store, StoreName, StoreSubscription } from '../../adapters/stores/store.js';
import { runTransaction, type Context } from '../../context.js';
import { createFieldError } from '../../http/apiError.js';
import { idSchema } from '../../http/schemas.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import {
  endReplacedSubscriptions,
  findOwnerId,
  lockSubscription,
  upsertSubscription,
  type SubscriptionKey,
} from './billing.repository.js';
import { PERIOD_BY_PLAN_ID } from './plans.js';

/** A store reports a renewal some time after it is due. A lapse in between would delete offline regions. */
const RENEWAL_LEEWAY_MS = DAY_SECONDS * 1000;

export function requireStore({ stores }: Context, name: StoreName): Store {
  const store = stores[name];
  if (!store) {
    throw createFieldError('store', `${name} is not configured on this server`);
  }
  return store;
}

function getEntitlementEnd({ status, periodEndsAt }: StoreSubscription, checkedAt: number): number {
  switch (status) {
    case 'renewing':
      return periodEndsAt + RENEWAL_LEEWAY_MS;
    case 'ending':
    case 'grace':
      return periodEndsAt;
    case 'onHold':
    case 'ended':
      return Math.min(periodEndsAt, checkedAt);
  }
}

/**
 * Records the store's current state, and returns it. Returns `undefined` if `key` is not a paid Pro
 * subscription or has no owner. `claimantId` becomes the owner of one that belongs to no other account.
 */
export async function syncSubscription(
  context: Context,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<StoreSubscription | undefined> {
  const checkedAt = Date.now();
  const subscription = await requireStore(context, key.store).getSubscription(key.subscriptionId);
  if (!subscription || !PERIOD_BY_PLAN_ID.has(subscription.planId)) {
    return undefined;
  }
  const { planId, status, replacedSubscriptionId = null } = subscription;
  const relatedIds = [key.subscriptionId, replacedSubscriptionId].filter(id => id !== null);
  const accountId = idSchema.safeParse(subscription.accountToken).data ?? null;

  return runTransaction(context, async ({ database }) => {
    await lockSubscription(database, key);
    const userId = (await findOwnerId(database, key.store, relatedIds, accountId)) ?? claimantId;
    if (!userId) {
      return undefined;
    }
    if (claimantId && claimantId !== userId) {
      throw createFieldError('receipt', 'belongs to another account', 'conflict');
    }
    await upsertSubscription(database, {
      ...key,
      userId,
      planId,
      status,
      replacedSubscriptionId,
      periodEndsAt: new Date(subscription.periodEndsAt),
      expiresAt: new Date(getEntitlementEnd(subscription, checkedAt)),
      checkedAt: new Date(checkedAt),
    });
    await endReplacedSubscriptions(database, key.store, relatedIds);
    return subscription;
  });
}
