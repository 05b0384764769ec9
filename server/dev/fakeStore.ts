import { z } from 'zod';
import type { Store } from '../src/adapters/stores/store.js';
import { createFieldError } from '../src/http/apiError.js';

const receiptSchema = z.object({ planId: z.string(), userId: z.string(), expiresAt: z.iso.datetime() });

function parseReceipt(receipt: string): z.infer<typeof receiptSchema> {
  try {
    return receiptSchema.parse(JSON.parse(receipt));
  } catch {
    throw createFieldError('receipt', 'is not a FakeBilling receipt');
  }
}

/** Accepts the unsigned receipts of the app's FakeBilling. The receipt is its own subscription id. */
export const fakeStore: Store = {
  verifyReceipt: async receipt => receipt,
  verifyNotification: async () => undefined,
  async getSubscription(receipt) {
    const { planId, userId, expiresAt } = parseReceipt(receipt);
    const periodEndsAt = Date.parse(expiresAt);
    const status = periodEndsAt > Date.now() ? 'renewing' : 'ended';
    return { planId, status, periodEndsAt, accountToken: userId };
  },
};
