import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import type { z } from 'zod';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { verifyAppleSignature } from './appleSignature.js';
import {
  notificationSchema,
  renewalInfoSchema,
  statusResponseSchema,
  toStoreSubscription,
  transactionSchema,
  type AppleTransaction,
} from './appleSubscription.js';
import { findInStore } from './requestStore.js';
import type { Store, StoreSubscription } from './store.js';

export interface AppleSettings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
  /** The accepted environments, in the order in which they are queried. */
  environments: { name: 'Production' | 'Sandbox'; apiUrl: string }[];
  timeoutMs: number;
}

type StatusEntry = z.infer<typeof statusResponseSchema>['data'][number]['lastTransactions'][number];

function createApiToken({ bundleId, issuerId, keyId, privateKey }: AppleSettings): Promise<string> {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

async function verifyTransaction(settings: AppleSettings, jws: string): Promise<AppleTransaction> {
  const transaction = transactionSchema.parse(await verifyAppleSignature(jws, settings.rootCertificate));
  if (transaction.bundleId !== settings.bundleId) {
    throw new Error(`bundleId is ${transaction.bundleId}, expected ${settings.bundleId}`);
  }
  if (!settings.environments.some(({ name }) => name === transaction.environment)) {
    throw new Error(`environment ${transaction.environment} is not accepted`);
  }
  return transaction;
}

async function readNotification(settings: AppleSettings, jws: string): Promise<string | undefined> {
  const { data } = notificationSchema.parse(await verifyAppleSignature(jws, settings.rootCertificate));
  return data?.signedTransactionInfo
    ? (await verifyTransaction(settings, data.signedTransactionInfo)).originalTransactionId
    : undefined;
}

async function findStatusEntry(
  settings: AppleSettings,
  subscriptionId: string,
): Promise<StatusEntry | undefined> {
  for (const { apiUrl } of settings.environments) {
    const response = await findInStore({
      url: `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(subscriptionId)}`,
      headers: { Authorization: `Bearer ${await createApiToken(settings)}` },
      timeoutMs: settings.timeoutMs,
      schema: statusResponseSchema,
    });
    if (response) {
      return response.data
        .flatMap(group => group.lastTransactions)
        .find(entry => entry.originalTransactionId === subscriptionId);
    }
  }
  return undefined;
}

async function verifyStatusEntry(settings: AppleSettings, entry: StatusEntry): Promise<StoreSubscription> {
  try {
    return toStoreSubscription(
      entry.status,
      await verifyTransaction(settings, entry.signedTransactionInfo),
      renewalInfoSchema.parse(await verifyAppleSignature(entry.signedRenewalInfo, settings.rootCertificate)),
    );
  } catch (cause) {
    throw new ApiError('unavailable', 'The App Store response failed verification', { cause });
  }
}

/** The App Store Server API. A subscription's id is its `originalTransactionId`. */
export function createAppleStore(settings: AppleSettings): Store {
  return {
    verifyReceipt: receipt =>
      verifyTransaction(settings, receipt).then(
        transaction => transaction.originalTransactionId,
        (error: Error) => Promise.reject(createFieldError('receipt', error.message)),
      ),
    verifyNotification: payload =>
      readNotification(settings, payload).catch((error: Error) =>
        Promise.reject(createFieldError('signedPayload', error.message)),
      ),
    async getSubscription(subscriptionId) {
      const entry = await findStatusEntry(settings, subscriptionId);
      return entry && verifyStatusEntry(settings, entry);
    },
  };
}
