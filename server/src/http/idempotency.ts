import type { Request } from 'express';
import { runTransaction, type Context } from '../context.js';
import { createFieldError } from './apiError.js';
import {
  findIdempotencyRecord,
  insertIdempotencyKey,
  updateIdempotencyResult,
} from './idempotency.repository.js';

const MAX_KEY_LENGTH = 128;

/** Lets a repeated request skip slow preparation. It must still call `runIdempotently`. */
export async function findIdempotentResult<Result>(
  context: Context,
  userId: string,
  request: Request,
): Promise<Result | undefined> {
  const key = request.get('Idempotency-Key');
  return key ? (await findIdempotencyRecord<Result>(context.database, userId, key))?.result : undefined;
}

/** Runs `write` once per user and `Idempotency-Key`; a repeat returns the first result. */
export async function runIdempotently<Result>(
  context: Context,
  userId: string | null,
  request: Request,
  write: (context: Context) => Promise<Result>,
): Promise<Result> {
  const key = request.get('Idempotency-Key');
  if (!key || !userId) {
    return write(context);
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw createFieldError('Idempotency-Key', `exceeds ${MAX_KEY_LENGTH} characters`);
  }
  const operation = `${request.method} ${request.path}`;
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    // The insert waits for a concurrent request with the same key to commit or roll back.
    if (await insertIdempotencyKey(database, userId, key, operation)) {
      const result = await write(transaction);
      await updateIdempotencyResult(database, userId, key, result);
      return result;
    }
    const record = await findIdempotencyRecord<Result>(database, userId, key);
    if (record?.operation !== operation) {
      throw createFieldError('Idempotency-Key', `was used for ${record?.operation}`, 'conflict');
    }
    return record.result;
  });
}
