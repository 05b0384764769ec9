import { z } from 'zod';
import { createFieldError } from '../../http/apiError.js';
import { hashToken } from '../../utils/tokens.js';
import { createAccessTokenProvider, type ServiceAccount } from './googleAccessToken.js';
import { notificationSchema, purchaseSchema, toStoreSubscription } from './googleSubscription.js';
import { findInStore, requestStore } from './requestStore.js';
import type { Store } from './store.js';

export interface GoogleSettings {
  packageName: string;
  serviceAccount: ServiceAccount;
  /** The secret in the URL to which Pub/Sub pushes notifications. */
  notificationToken: string;
  apiUrl: string;
  timeoutMs: number;
}

/** A token becomes a URL path segment, so it cannot start with a dot or contain a separator. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

function parseNotification(payload: string): z.infer<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(payload, 'base64').toString()));
  } catch {
    throw createFieldError('message.data', 'is not a developer notification');
  }
}

function verifyPurchaseToken(field: string, purchaseToken: string): string {
  if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
    throw createFieldError(field, 'has no valid purchase token');
  }
  return purchaseToken;
}

/** The Google Play Developer API. A subscription's id is its purchase token. */
export function createGoogleStore(settings: GoogleSettings): Store {
  const { packageName, timeoutMs } = settings;
  const purchasesUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getAccessToken = createAccessTokenProvider(settings.serviceAccount, timeoutMs);

  async function getHeaders(): Promise<Record<string, string>> {
    return { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' };
  }

  async function acknowledgePurchase(planId: string, purchaseToken: string): Promise<void> {
    await requestStore({
      url: `${purchasesUrl}/subscriptions/${planId}/tokens/${purchaseToken}:acknowledge`,
      method: 'POST',
      headers: await getHeaders(),
      body: '{}',
      timeoutMs,
      schema: z.unknown(),
    });
  }

  return {
    verifyReceipt: async receipt => verifyPurchaseToken('receipt', receipt),

    async verifyNotification(payload, token = '') {
      // Comparing hashes keeps the duration independent of the secret.
      if (hashToken(token) !== hashToken(settings.notificationToken)) {
        throw createFieldError('token', 'does not match GOOGLE_NOTIFICATION_TOKEN');
      }
      const notification = parseNotification(payload);
      const reference = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return reference && notification.packageName === packageName
        ? verifyPurchaseToken('message.data', reference.purchaseToken)
        : undefined;
    },

    async getSubscription(purchaseToken) {
      const purchase = await findInStore({
        url: `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`,
        headers: await getHeaders(),
        timeoutMs,
        schema: purchaseSchema,
      });
      const subscription = purchase && toStoreSubscription(purchase);
      if (subscription && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        return {
          ...subscription,
          acknowledgePurchase: () => acknowledgePurchase(subscription.planId, purchaseToken),
        };
      }
      return subscription;
    },
  };
}
