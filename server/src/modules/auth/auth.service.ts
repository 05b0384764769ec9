import { randomBytes, randomInt } from 'node:crypto';
import { runTransaction, type Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { translateText } from '../../i18n/translateText.js';
import { DAY_SECONDS, MINUTE_SECONDS } from '../../utils/duration.js';
import { hashToken, signText } from '../../utils/tokens.js';
import { ensureUser, getUser } from '../users/users.service.js';
import { consumeSignInCode, deleteSession, insertSession, insertSignInCode } from './auth.repository.js';
import type { Session, SignInCodeInput, VerifyCodeInput } from './auth.schemas.js';
import type { Member } from './viewer.js';

const CODE_LIFETIME_MINUTES = 15;
const windowSeconds = 15 * MINUTE_SECONDS;
const CODES_PER_EMAIL: RateLimit = { name: 'codesPerEmail', maxCount: 3, windowSeconds };
export const CODES_PER_CLIENT: RateLimit = { name: 'codesPerClient', maxCount: 300, windowSeconds };
const ATTEMPTS_PER_EMAIL: RateLimit = { name: 'attemptsPerEmail', maxCount: 5, windowSeconds };
const DAILY_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'dailyAttempts',
  maxCount: 20,
  windowSeconds: DAY_SECONDS,
};

/** Selects the text of the mail. A code is valid only for the purpose that its mail states. */
type CodePurpose = 'signIn' | 'deleteAccount';

// Keyed, because a plain hash of six digits is reversed by trying them all.
function hashCode(context: Context, purpose: CodePurpose, email: string, code: string): string {
  return signText(context.config.TOKEN_SECRET, `${purpose}:${email}:${code}`);
}

export async function sendCode(
  context: Context,
  purpose: CodePurpose,
  { email, language }: SignInCodeInput,
  clientAddress: string,
): Promise<void> {
  await context.rateLimiter.consumeLimit(CODES_PER_CLIENT, clientAddress);
  await context.rateLimiter.consumeLimit(CODES_PER_EMAIL, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await insertSignInCode(
    context.database,
    email,
    hashCode(context, purpose, email, code),
    CODE_LIFETIME_MINUTES,
  );
  const values = { code, minutes: CODE_LIFETIME_MINUTES };
  try {
    await context.mailer.sendMail({
      to: email,
      subject: translateText(language, `mail:${purpose}.subject`, values),
      text: translateText(language, `mail:${purpose}.text`, values),
    });
  } catch (error) {
    // A mail outage must not lock the member out after it ends.
    await context.rateLimiter.refundLimit(CODES_PER_EMAIL, email);
    throw error;
  }
}

/** Returns the session token. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, userId, hashToken(token));
  return token;
}

/** Consumes a mailed code and runs `work` in the same transaction. */
export async function redeemCode<Result>(
  context: Context,
  purpose: CodePurpose,
  { email, code }: VerifyCodeInput,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  await context.rateLimiter.consumeLimit(ATTEMPTS_PER_EMAIL, email);
  await context.rateLimiter.consumeLimit(DAILY_ATTEMPTS_PER_EMAIL, email);
  return runTransaction(context, async transaction => {
    if (!(await consumeSignInCode(transaction.database, email, hashCode(context, purpose, email, code)))) {
      throw createFieldError('code', 'is wrong, expired or already used');
    }
    return work(transaction);
  });
}

export function verifySignInCode(context: Context, input: VerifyCodeInput): Promise<Session> {
  return redeemCode(context, 'signIn', input, async transaction => {
    const userId = await ensureUser(transaction.database, input.email, input.language);
    return {
      token: await createSession(transaction.database, userId),
      user: await getUser(transaction, userId),
    };
  });
}

export async function signOutMember(context: Context, member: Member): Promise<void> {
  await deleteSession(context.database, member.sessionId);
  context.realtime.disconnectRoom(context.database, `session:${member.sessionId}`);
}
