import { execFileSync } from 'node:child_process';

export interface BuildDirectories {
  condaPrefix: string;
  outputDirectory: string;
  workDirectory: string;
}

/** Runs a program without a shell and returns its standard output. `options` is split at whitespace. */
export function runCommand(program: string, options: string, ...operands: string[]): string {
  return execFileSync(program, [...options.trim().split(/\s+/), ...operands], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
