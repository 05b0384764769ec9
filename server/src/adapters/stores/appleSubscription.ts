import { z } from 'zod';
import type { StoreSubscription } from './store.js';

const STATUS = { active: 1, billingRetry: 3, gracePeriod: 4 };

export const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

/** A summary notification has no `data`, and a test notification no transaction. */
export const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

export type AppleTransaction = z.infer<typeof transactionSchema>;

export function toStoreSubscription(
  status: number,
  { productId, expiresDate, revocationDate, appAccountToken }: AppleTransaction,
  { autoRenewStatus, gracePeriodExpiresDate }: z.infer<typeof renewalInfoSchema>,
): StoreSubscription {
  const subscription = { planId: productId, accountToken: appAccountToken, periodEndsAt: expiresDate };
  switch (status) {
    case STATUS.active:
      return { ...subscription, status: autoRenewStatus === 1 ? 'renewing' : 'ending' };
    case STATUS.gracePeriod:
      return { ...subscription, status: 'grace', periodEndsAt: gracePeriodExpiresDate ?? expiresDate };
    case STATUS.billingRetry:
      return { ...subscription, status: 'onHold' };
    default:
      return { ...subscription, status: 'ended', periodEndsAt: revocationDate ?? expiresDate };
  }
}
