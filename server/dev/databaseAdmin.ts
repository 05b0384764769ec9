import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/vestige_dev';

/** Returns the URL of another database on the same server. */
export function getDatabaseUrl(databaseName: string, serverUrl: string = DEVELOPMENT_DATABASE_URL): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminStatement(databaseUrl: string, text: string, values: string[] = []): Promise<number> {
  const client = new pg.Client(getDatabaseUrl('postgres', databaseUrl));
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to its address and credentials.',
    );
  });
  try {
    return (await client.query(text, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, empty or as a copy of `templateUrl`. Returns whether it did. */
export async function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<boolean> {
  if (!(await runAdminStatement(databaseUrl, "SELECT FROM pg_available_extensions WHERE name = 'postgis'"))) {
    throw new Error('PostGIS is missing. Install the PostGIS package for your PostgreSQL server.');
  }
  const name = getDatabaseName(databaseUrl);
  if (await runAdminStatement(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name])) {
    return false;
  }
  // Under the C locale, pg_trgm extracts no trigrams from Cyrillic or Japanese text.
  const source = templateUrl
    ? `TEMPLATE ${pg.escapeIdentifier(getDatabaseName(templateUrl))}`
    : "TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'";
  await runAdminStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)} ${source}`);
  return true;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
