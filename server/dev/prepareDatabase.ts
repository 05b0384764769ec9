/** Creates the development database if it is missing, migrates it, and seeds it once. */
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { ensureDatabase } from './databaseAdmin.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { getDevelopmentConfig } from './settings.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';

const config = getDevelopmentConfig();
const isNew = await ensureDatabase(config.DATABASE_URL).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
if (isNew) {
  console.log('Created the database. Seeding takes up to a minute.');
}
await migrateDatabase(config.DATABASE_URL);

// The seed uses the server's context. An ephemeral port keeps the API closed until the data is complete.
const server = await startDevelopmentServer({ ...config, PORT: 0 });
await seedDatabase(server.context);
await server.stopServer();
process.exit(0);
