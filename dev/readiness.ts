import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 10 * 60 * 1000;

export function requireServerPackages(): void {
  if (!existsSync(path.resolve(__dirname, '../server/node_modules'))) {
    console.error('server/node_modules is missing. Run: npm ci --prefix server');
    process.exit(1);
  }
}

/** Resolves when `url` answers with a 2xx status. The polling does not keep the process alive. */
export async function waitUntilAvailable(url: string): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not answer within ${TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
