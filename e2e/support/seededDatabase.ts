import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { runNode, SERVER_DIRECTORY } from './processes';

const BASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/vestige_dev';
const TEMPLATE_PREFIX = 'vestige_e2e_template_';
const TEMPLATE_INPUTS = ['migrations', 'dev/seed'];

function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(BASE_URL), { pathname: `/${name}` }).href;
}

function getMediaDirectory(templateName: string): string {
  return path.join(tmpdir(), templateName);
}

// The seed has dates relative to today, so a template lasts one day.
function getTodayPrefix(): string {
  return `${TEMPLATE_PREFIX}${new Date().toISOString().slice(0, 10).replaceAll('-', '')}_`;
}

function hashTemplateInputs(): string {
  const hash = createHash('sha256');
  for (const input of TEMPLATE_INPUTS) {
    const directory = path.join(SERVER_DIRECTORY, input);
    const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(name =>
      path.join(directory, name),
    );
    for (const filePath of filePaths.sort().filter(entry => statSync(entry).isFile())) {
      hash.update(readFileSync(filePath));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

async function withClient(action: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch(() => {
    console.error(
      `Cannot connect to PostgreSQL at ${new URL(BASE_URL).host}. Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
  await action(client).finally(() => client.end());
}

async function dropTemplate(client: Client, name: string): Promise<void> {
  await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  await rm(getMediaDirectory(name), { recursive: true, force: true });
}

async function ensureTemplate(client: Client, name: string): Promise<void> {
  const { rows } = await client.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
    TEMPLATE_PREFIX,
  ]);
  const templateNames: string[] = rows.map(row => row.datname);
  for (const expiredName of templateNames.filter(
    existingName => !existingName.startsWith(getTodayPrefix()),
  )) {
    await dropTemplate(client, expiredName);
  }
  if (templateNames.includes(name) && existsSync(getMediaDirectory(name)) && !process.env.E2E_RESEED) {
    return;
  }

  // The media directory gets its final name last, which marks the template as complete.
  console.log('Seeding the template database. Later runs reuse it.');
  const partialDirectory = `${getMediaDirectory(name)}.partial`;
  await dropTemplate(client, name);
  await mkdir(partialDirectory, { recursive: true });
  await runNode(['--import', 'tsx', 'dev/prepareDatabase.ts'], SERVER_DIRECTORY, {
    DATABASE_URL: getDatabaseUrl(name),
    MEDIA_DIRECTORY: partialDirectory,
  });
  await rename(partialDirectory, getMediaDirectory(name));
}

/** Copies a seeded template, which is built again when a migration or the seed changes. */
export async function createSeededDatabase(
  mediaDirectory: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const templateName = getTodayPrefix() + hashTemplateInputs();
  const name = `vestige_e2e_${randomBytes(6).toString('hex')}`;
  await withClient(async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    await ensureTemplate(client, templateName);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
    await cp(getMediaDirectory(templateName), mediaDirectory, { recursive: true });
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => withClient(client => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
