import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Returns the names of the migrations that were applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migration',
    singleTransaction: true,
    log: () => undefined,
  });
  return migrations.map(migration => migration.name);
}
