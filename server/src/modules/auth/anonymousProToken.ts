import { timingSafeEqual } from 'node:crypto';
import { HOUR_SECONDS } from '../../utils/duration.js';
import { signText } from '../../utils/tokens.js';

const TOKEN_PREFIX = 'pro.';

function signExpiry(secret: string, expirySeconds: number): string {
  return `${TOKEN_PREFIX}${expirySeconds}.${signText(secret, `anonymous-pro:${expirySeconds}`)}`;
}

/** Identical for everyone within an hour, so it identifies nobody. It expires at the end of the next hour. */
export function createAnonymousProToken(
  secret: string,
  now = Date.now(),
): { token: string; expiresAt: string } {
  const expirySeconds = (Math.floor(now / 1000 / HOUR_SECONDS) + 2) * HOUR_SECONDS;
  return {
    token: signExpiry(secret, expirySeconds),
    expiresAt: new Date(expirySeconds * 1000).toISOString(),
  };
}

export function hasAnonymousProPrefix(token: string): boolean {
  return token.startsWith(TOKEN_PREFIX);
}

export function isValidAnonymousProToken(secret: string, token: string, now = Date.now()): boolean {
  const expirySeconds = Number(token.split('.')[1]);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signExpiry(secret, expirySeconds));
  return expirySeconds * 1000 > now && actual.length === expected.length && timingSafeEqual(actual, expected);
}
