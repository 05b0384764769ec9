import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'validation',
    'unauthorized',
    'pro_required',
    'forbidden',
    'not_found',
    'conflict',
    'rate_limited',
    'internal',
    'unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional().describe('The cause, by dotted field path'),
    }),
  })
  .meta({ id: 'ErrorResponse' });

const STATUS_BY_CODE: Record<ErrorCode, number> = {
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

interface ApiErrorOptions {
  fields?: Record<string, string>;
  status?: number;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal that reaches the client. `message` is for programmers; the app translates by `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = options.status ?? STATUS_BY_CODE[code];
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createFieldError(field: string, cause: string, code: ErrorCode = 'validation'): ApiError {
  return new ApiError(code, `${field}: ${cause}`, { fields: { [field]: cause } });
}
