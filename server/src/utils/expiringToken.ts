import { timingSafeEqual } from 'node:crypto';
import { HOUR_SECONDS } from './duration.js';
import { signText } from './tokens.js';

export interface ExpiringToken {
  token: string;
  expiresAt: string;
}

function signExpiry(secret: string, purpose: string, expirySeconds: number): string {
  return `${purpose}.${expirySeconds}.${signText(secret, `${purpose}:${expirySeconds}`)}`;
}

/** Identical for one `purpose` throughout an hour, and expires at the end of the next hour. */
export function createExpiringToken(secret: string, purpose: string, now = Date.now()): ExpiringToken {
  const expirySeconds = (Math.floor(now / 1000 / HOUR_SECONDS) + 2) * HOUR_SECONDS;
  return {
    token: signExpiry(secret, purpose, expirySeconds),
    expiresAt: new Date(expirySeconds * 1000).toISOString(),
  };
}

export function isValidExpiringToken(
  secret: string,
  purpose: string,
  token: string,
  now = Date.now(),
): boolean {
  const expirySeconds = Number(token.split('.')[1]);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signExpiry(secret, purpose, expirySeconds));
  return expirySeconds * 1000 > now && actual.length === expected.length && timingSafeEqual(actual, expected);
}
