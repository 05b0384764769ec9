import { createHash } from 'node:crypto';
import pg from 'pg';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

/** The result of the `sql` template tag. A `name` makes it a prepared statement. */
export interface Statement {
  text: string;
  values: unknown[];
  name?: string;
}

export interface Database {
  /** Returns rows with camelCase keys. */
  queryRows<Row = never>(statement: Statement): Promise<Row[]>;
  /** A call inside an open transaction joins it. `work` runs again after a deadlock, so it must be repeatable. */
  runTransaction<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result>;
  /** Defers `callback` until the open transaction commits, or calls it now if there is none. */
  runAfterCommit(callback: () => void): void;
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

async function queryCamelCaseRows<Row>(
  connection: pg.Pool | pg.PoolClient,
  { text, values, name }: Statement,
): Promise<Row[]> {
  const { fields, rows } = await connection.query<unknown[]>({ text, values, name, rowMode: 'array' });
  const keys = fields.map(field => toCamelCase(field.name));
  return rows.map(row => {
    const record: Record<string, unknown> = {};
    keys.forEach((key, index) => (record[key] = row[index]));
    return record as Row;
  });
}

/** Lets each connection parse and plan `text` once. Only for hot queries whose text has few variants. */
export function prepareStatement({ text, values }: Statement): Statement {
  return { text, values, name: createHash('sha256').update(text).digest('base64') };
}

async function runPoolTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const commitCallbacks: (() => void)[] = [];
  const transaction: Database = {
    queryRows: statement => queryCamelCaseRows(client, statement),
    runTransaction: nestedWork => nestedWork(transaction),
    runAfterCommit: callback => commitCallbacks.push(callback),
  };
  let result: Result;
  try {
    await client.query('BEGIN');
    result = await work(transaction);
    await client.query('COMMIT');
    client.release();
  } catch (error) {
    // A connection that cannot roll back is destroyed, which also ends its transaction.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  commitCallbacks.forEach(callback => callback());
  return result;
}

/** No single lock order exists: an approval locks a place and then its author, and account deletion the reverse. */
async function retryAfterDeadlock<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runAttempt();
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
      if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    queryRows: statement => queryCamelCaseRows(pool, statement),
    runTransaction: work => retryAfterDeadlock(() => runPoolTransaction(pool, work)),
    runAfterCommit: callback => callback(),
  };
}

export async function queryFirstRow<Row>(database: Database, statement: Statement): Promise<Row | undefined> {
  const [row] = await database.queryRows<Row>(statement);
  return row;
}

/** For statements that always return a row, such as `INSERT ... RETURNING` and aggregates. */
export async function queryOneRow<Row>(database: Database, statement: Statement): Promise<Row> {
  const row = await queryFirstRow<Row>(database, statement);
  if (!row) {
    throw new Error(`Expected one row, received none from: ${statement.text}`);
  }
  return row;
}
