export type StoreName = 'apple' | 'google';

/**
 * `ending`: paid, and will not renew. `grace`: the renewal payment failed, and service continues.
 * `onHold`: paused or unpaid, and may resume. `ended`: expired, refunded or replaced.
 */
export const SUBSCRIPTION_STATUSES = ['renewing', 'ending', 'grace', 'onHold', 'ended'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface StoreSubscription {
  planId: string;
  status: SubscriptionStatus;
  /** The end of the paid period or of the grace period, in milliseconds since the epoch. */
  periodEndsAt: number;
  /** The `userId` that the app gave the store. A purchase made outside the app has none. */
  accountToken?: string;
  /** The subscription that a plan change replaced. */
  replacedSubscriptionId?: string;
  /** Present while the store awaits an acknowledgement. */
  acknowledgePurchase?(): Promise<void>;
}

/**
 * A receipt or a notification only names a subscription. Its state always comes from `getSubscription`,
 * so a replayed or late message cannot restore an earlier state. Invalid input rejects with `validation`,
 * and a failure of the store with `unavailable`.
 */
export interface Store {
  /** Returns the subscription id. */
  verifyReceipt(receipt: string): Promise<string>;
  /** Returns the subscription id, or `undefined` if the notification concerns none. */
  verifyNotification(payload: string, token?: string): Promise<string | undefined>;
  /** Returns `undefined` for a subscription that is unknown or was never paid. */
  getSubscription(subscriptionId: string): Promise<StoreSubscription | undefined>;
}

/** A store without settings is absent. */
export type Stores = Partial<Record<StoreName, Store>>;
