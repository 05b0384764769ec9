import { z } from 'zod';
import type { StoreSubscription, SubscriptionStatus } from './store.js';

/** The states of a purchase that was never paid are absent. */
const STATUS_BY_STATE: Partial<Record<string, SubscriptionStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'ending',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'onHold',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
};

export const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();

export const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

export function toStoreSubscription(purchase: z.infer<typeof purchaseSchema>): StoreSubscription | undefined {
  const status = STATUS_BY_STATE[purchase.subscriptionState];
  // A deferred plan change lists both plans, and the later one has no expiryTime until it starts.
  const [currentItem] = purchase.lineItems
    .flatMap(({ productId, expiryTime }) =>
      expiryTime ? [{ planId: productId, periodEndsAt: Date.parse(expiryTime) }] : [],
    )
    .toSorted((left, right) => right.periodEndsAt - left.periodEndsAt);
  if (!status || !currentItem) {
    return undefined;
  }
  const willRenew = purchase.lineItems.some(item => item.autoRenewingPlan?.autoRenewEnabled);
  return {
    ...currentItem,
    status: status === 'renewing' && !willRenew ? 'ending' : status,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedSubscriptionId: purchase.linkedPurchaseToken,
  };
}
