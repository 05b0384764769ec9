import { homedir } from 'node:os';
import { join } from 'node:path';
import { parseConfig, type Config } from '../src/config.js';
import { DEVELOPMENT_DATABASE_URL } from './databaseAdmin.js';

export const LOOPBACK_HOST = '127.0.0.1';

// The app's dev/ports.ts has the same defaults.
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
export const INBOX_PORT = Number(process.env.INBOX_PORT ?? 8025);
export const SMTP_PORT = Number(process.env.SMTP_PORT ?? 2525);
const API_PORT = Number(process.env.PORT ?? 3000);

export const PREVIEW_ORIGINS = ['localhost', LOOPBACK_HOST].map(host => `http://${host}:${PREVIEW_PORT}`);

/** The environment overrides each default. */
export function getDevelopmentConfig(): Config {
  return parseConfig({
    PUBLIC_URL: `http://localhost:${API_PORT}`,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
    MAIL_FROM: 'Vestige <hello@vestige.test>',
    SUPPORT_EMAIL: 'support@vestige.test',
    TOKEN_SECRET: 'development-token-secret',
    LOG_LEVEL: 'warn',
    // The database outlives a checkout, so the files that its rows name are kept outside the checkout too.
    MEDIA_DIRECTORY: join(homedir(), '.vestige', new URL(DEVELOPMENT_DATABASE_URL).pathname),
    ...process.env,
    PORT: String(API_PORT),
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  });
}
