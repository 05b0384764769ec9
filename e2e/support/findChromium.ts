import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell has no browser window to draw, so it is preferred where it is installed.
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : COMMAND_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    console.error('Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}
