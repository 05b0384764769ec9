import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { vi } from 'vitest';

export const REQUIRED_ENVIRONMENT = {
  PUBLIC_URL: 'https://vestige.test',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Vestige <hello@vestige.test>',
  TOKEN_SECRET: 'a secret for tests only',
  HOST: '127.0.0.1',
  PORT: '0',
};

export function waitUntilAnswering(url: string) {
  return vi.waitUntil(
    () =>
      fetch(url).then(
        response => response.ok,
        () => false,
      ),
    { timeout: 90_000, interval: 200 },
  );
}

/** Runs the built production entry on a port that the system chooses. Only `test:faults` builds it. */
export async function startServerProcess(
  environment: Record<string, string>,
  onLogLine = (_line: string) => {},
) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: { ...REQUIRED_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = createInterface(child.stdout).on('line', onLogLine);
  const port = await new Promise((resolve, reject) => {
    logLines.on('line', line => line.includes('"Server started"') && resolve(JSON.parse(line).port));
    exit.then(([exitCode]) => reject(new Error(`the server exited with code ${exitCode} during its start`)));
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntilAnswering(`${url}/health`);
  return {
    url,
    /** Resolves with the exit code. */
    async stopProcess(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
