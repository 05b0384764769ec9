import { z } from 'zod';
import type { TimeRange } from '../database/keyset.js';
import { createFieldError } from './apiError.js';
import { createNumberParameter, idSchema, timestampInputSchema } from './schemas.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: createNumberParameter(z.int().min(1).max(100)).default(30),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item): PageSchema<Item> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The sort key of a list ordered by a timestamp and an id. */
export const timeCursorSchema = z.tuple([timestampInputSchema, idSchema]);

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(schema: z.ZodType<SortKey>, cursor?: string): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'is not a nextCursor of this list');
  }
}

/** `rows` comes from a query with `LIMIT limit + 1`; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(getSortKey(lastItem)) : null };
}

export async function loadTimePage<Row>(
  { cursor, limit }: PageQuery,
  findRows: (range: TimeRange) => Promise<Row[]>,
  getSortKey: (row: Row) => TimeRange['cursor'],
): Promise<Page<Row>> {
  const rows = await findRows({ cursor: decodeCursor(timeCursorSchema, cursor), rowCount: limit + 1 });
  return createPage(rows, limit, getSortKey);
}

export function getCreationKey({ createdAt, id }: { createdAt: string; id: string }): TimeRange['cursor'] {
  return [createdAt, id];
}
