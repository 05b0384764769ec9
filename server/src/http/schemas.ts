import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** PostgreSQL has no year 0. */
export const timestampInputSchema = z.iso
  .datetime()
  .refine(text => !text.startsWith('0000'), 'must be after year 0');

/** Members' text: trimmed, normalised, and free of characters that PostgreSQL cannot store. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(minLength)
    .max(maxLength)
    .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'must not contain NUL or an unpaired surrogate');
}

/** A numeric query or path parameter. `z.coerce` alone would read an empty string as 0. */
export function createNumberParameter(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(value => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}
