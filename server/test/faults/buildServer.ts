import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Builds `dist/`, which `startServerProcess` runs. `npm run typecheck` checks the types. */
export default async function buildServer() {
  await promisify(execFile)('npm', ['run', 'build', '--', '--noCheck']);
}
