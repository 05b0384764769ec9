import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { testServer } from './testServer.js';

/** Runs an operator command on the database of the test server. Rejects if it fails. */
export function runCommand(...commandArguments: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/main.ts', ...commandArguments], {
    env: { DATABASE_URL: testServer.context.config.DATABASE_URL },
  });
}
