import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export function startNode(nodeArguments: string[], directory: string, settings: object = {}): ChildProcess {
  return spawn(process.execPath, nodeArguments, {
    cwd: path.resolve(ROOT_DIRECTORY, directory),
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runNode(
  nodeArguments: string[],
  directory: string,
  settings: object = {},
): Promise<void> {
  const [exitCode] = await once(startNode(nodeArguments, directory, settings), 'exit');
  if (exitCode !== 0) {
    throw new Error(`node ${nodeArguments.join(' ')} exited with code ${exitCode}`);
  }
}
