import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { requestStore } from './requestStore.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

/** The JSON key file of a Google service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that gives an OAuth access token, and reuses it until shortly before its expiry. */
export function createAccessTokenProvider(account: ServiceAccount, timeoutMs: number): () => Promise<string> {
  let cached = { token: '', expiresAt: 0 };

  return async () => {
    if (cached.expiresAt <= Date.now()) {
      const assertion = await new SignJWT({ scope: SCOPE })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(account.private_key);
      const response = await requestStore({
        url: account.token_uri,
        method: 'POST',
        body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
        timeoutMs,
        schema: tokenResponseSchema,
      });
      const lifetimeMs = (response.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
      cached = { token: response.access_token, expiresAt: Date.now() + lifetimeMs };
    }
    return cached.token;
  };
}
