import { createExpiringToken, isValidExpiringToken, type ExpiringToken } from '../../utils/expiringToken.js';

const PURPOSE = 'pro';

/** Identical for everyone within an hour, so it identifies nobody. */
export function createAnonymousProToken(secret: string, now?: number): ExpiringToken {
  return createExpiringToken(secret, PURPOSE, now);
}

export function hasAnonymousProPrefix(token: string): boolean {
  return token.startsWith(`${PURPOSE}.`);
}

export function isValidAnonymousProToken(secret: string, token: string, now?: number): boolean {
  return isValidExpiringToken(secret, PURPOSE, token, now);
}
