export interface BillingPlan {
  id: string;
  period: 'monthly' | 'yearly';
  /** The billed amount, formatted by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StorePurchase {
  store: 'apple' | 'google';
  planId: string;
  transactionId: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'refused' };

export interface BillingStatus {
  /** The store of this device. */
  store: StorePurchase['store'];
  /** Purchases that the store has charged and `finishPurchase` has not yet confirmed. */
  unfinishedPurchases: StorePurchase[];
  managementUrl: string;
}

export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  /** The store binds the purchase to `userId`. */
  purchasePlan(planId: string, userId: string): Promise<PurchaseResult>;
  restorePurchases(): Promise<StorePurchase[]>;
  getStatus(): Promise<BillingStatus>;
  /** Call only after the server has recorded the purchase. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals and purchases approved later. Returns the unsubscribe function. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
}
