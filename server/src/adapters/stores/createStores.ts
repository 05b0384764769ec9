import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Config } from '../../config.js';
import { createAppleStore, type AppleSettings } from './appleStore.js';
import { serviceAccountSchema } from './googleAccessToken.js';
import { createGoogleStore, type GoogleSettings } from './googleStore.js';
import type { Stores } from './store.js';

function requireSetting<Name extends keyof Config>(config: Config, name: Name): NonNullable<Config[Name]> {
  const value = config[name];
  if (!value) {
    throw new Error(`Invalid environment. ${name}: is required with the other settings of its store`);
  }
  return value;
}

function readAppleSettings(config: Config): AppleSettings {
  const production = { name: 'Production', apiUrl: config.APPLE_API_URL } as const;
  const sandbox = { name: 'Sandbox', apiUrl: config.APPLE_SANDBOX_API_URL } as const;
  return {
    bundleId: config.STORE_APP_ID,
    issuerId: requireSetting(config, 'APPLE_ISSUER_ID'),
    keyId: requireSetting(config, 'APPLE_KEY_ID'),
    privateKey: createPrivateKey(readFileSync(requireSetting(config, 'APPLE_PRIVATE_KEY_PATH'))),
    rootCertificate: new X509Certificate(readFileSync(requireSetting(config, 'APPLE_ROOT_CERTIFICATE_PATH'))),
    environments: { production: [production], sandbox: [sandbox], both: [production, sandbox] }[
      config.APPLE_ENVIRONMENT
    ],
    timeoutMs: config.STORE_TIMEOUT_MS,
  };
}

function readGoogleSettings(config: Config): GoogleSettings {
  const keyFile = readFileSync(requireSetting(config, 'GOOGLE_SERVICE_ACCOUNT_PATH'), 'utf8');
  return {
    packageName: config.STORE_APP_ID,
    serviceAccount: serviceAccountSchema.parse(JSON.parse(keyFile)),
    notificationToken: requireSetting(config, 'GOOGLE_NOTIFICATION_TOKEN'),
    apiUrl: config.GOOGLE_API_URL,
    timeoutMs: config.STORE_TIMEOUT_MS,
  };
}

/** Throws for incomplete settings, so that the server fails at start instead of on a purchase. */
export function createStores(config: Config): Stores {
  const hasApple = config.APPLE_ISSUER_ID ?? config.APPLE_KEY_ID ?? config.APPLE_PRIVATE_KEY_PATH;
  const hasGoogle = config.GOOGLE_SERVICE_ACCOUNT_PATH ?? config.GOOGLE_NOTIFICATION_TOKEN;
  return {
    apple: hasApple ? createAppleStore(readAppleSettings(config)) : undefined,
    google: hasGoogle ? createGoogleStore(readGoogleSettings(config)) : undefined,
  };
}
