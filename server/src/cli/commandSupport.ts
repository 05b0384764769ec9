import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { parseDatabaseUrl } from '../config.js';
import { createDatabase, type Database } from '../database/database.js';
import { createPool } from '../database/pool.js';
import { createLogger } from '../logger.js';

export async function runWithDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(parseDatabaseUrl(process.env), 2, createLogger('warn'));
  try {
    return await work(createDatabase(pool));
  } finally {
    await pool.end();
  }
}

export function createArgumentParser<Value>(schema: z.ZodType<Value>): (argument: string) => Value {
  return argument => {
    const result = schema.safeParse(argument);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues.map(issue => issue.message).join('; '));
    }
    return result.data;
  };
}

const timestampArgumentSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], 'Expected an ISO date such as 2030-12-31')
  .transform(text => new Date(text).toISOString());

export const parseTimestampArgument = createArgumentParser(timestampArgumentSchema);
