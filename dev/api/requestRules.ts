import type { Request } from 'express';
import type { ErrorCode, User } from '../../src/api/generatedApi';
import type { ApiState } from './apiState';

export const STATUS_BY_CODE: Record<ErrorCode, number> = {
  validation: 400,
  unauthorized: 401,
  pro_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createFieldError(field: string, message: string): RequestError {
  return new RequestError('validation', `${field}: ${message}`, { [field]: message });
}

type Limits = Partial<Record<`${'min' | 'max'}${'imum' | 'Length' | 'Items'}`, number>>;

/** Checks the fields that `body` has against the limits generated from the OpenAPI file. */
export function checkLimits(body: object, limitsByField: Record<string, Limits>): void {
  for (const [field, value] of Object.entries(body).filter(([, fieldValue]) => fieldValue !== null)) {
    const limits = limitsByField[field] ?? {};
    const size: number = typeof value === 'number' ? value : value.length;
    const minimum = limits.minimum ?? limits.minLength ?? limits.minItems ?? -Infinity;
    const maximum = limits.maximum ?? limits.maxLength ?? limits.maxItems ?? Infinity;
    if (size < minimum || size > maximum) {
      throw createFieldError(field, `is outside ${minimum} to ${maximum}`);
    }
  }
}

export function findViewer(state: ApiState, request: Request): User | undefined {
  return state.sessions.get(request.get('Authorization')?.replace('Bearer ', '') ?? '');
}

export function requireMember(state: ApiState, request: Request): User {
  const user = findViewer(state, request);
  if (!user) {
    throw new RequestError('unauthorized', 'the session token is missing or unknown');
  }
  return user;
}
