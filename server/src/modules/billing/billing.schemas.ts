import { z } from 'zod';
import { SUBSCRIPTION_STATUSES } from '../../adapters/stores/store.js';
import { timestampSchema } from '../../http/schemas.js';

export const purchaseInputSchema = z
  .object({
    store: z.enum(['apple', 'google']),
    receipt: z.string().min(1).max(20_000).describe("Apple's signed transaction or Google's purchase token"),
  })
  .meta({ id: 'PurchaseInput' });

const subscriptionSchema = z
  .object({
    store: z.enum(['apple', 'google', 'manual']),
    planId: z.string().nullable().describe('null for a manual grant'),
    period: z.enum(['monthly', 'yearly']).nullable(),
    status: z.enum(SUBSCRIPTION_STATUSES),
    periodEndsAt: timestampSchema.describe('When it renews, ends or ended, or when its grace period ends'),
  })
  .meta({ id: 'Subscription' });

export const currentSubscriptionSchema = z
  .object({ subscription: subscriptionSchema.nullable() })
  .meta({ id: 'CurrentSubscription' });

export const appleNotificationSchema = z.object({ signedPayload: z.string() });
export const googleNotificationSchema = z.object({ message: z.object({ data: z.string() }) });
export const googleNotificationQuerySchema = z.object({ token: z.string() });

export type PurchaseInput = z.infer<typeof purchaseInputSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type CurrentSubscription = z.infer<typeof currentSubscriptionSchema>;
