import { Command } from 'commander';
import { createChallengeCommand } from './commands/createChallenge.js';
import { createGrantProCommand } from './commands/grantPro.js';
import { createImportPlacesCommand } from './commands/importPlaces.js';
import { createMigrateCommand } from './commands/migrate.js';
import { createSetRoleCommand } from './commands/setRole.js';

const program = new Command('vestige')
  .description('Operator commands. They act on the database at DATABASE_URL.')
  .addCommand(createMigrateCommand())
  .addCommand(createImportPlacesCommand())
  .addCommand(createSetRoleCommand())
  .addCommand(createGrantProCommand())
  .addCommand(createChallengeCommand());

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(`error: ${error.message || error.code}`);
  process.exitCode = 1;
});
