import { Command } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { migrateDatabase } from '../../database/migrateDatabase.js';

export function createMigrateCommand(): Command {
  return new Command('migrate').description('apply the pending migrations').action(async () => {
    const names = await migrateDatabase(parseDatabaseUrl(process.env));
    console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
  });
}
