import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { onTestFinished } from 'vitest';
import { importPlaces } from '../../src/modules/import/import.service.js';
import { queryRows, testServer } from './testServer.js';

export async function createFile(fileName: string, content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'vestige-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, fileName), content);
  return join(directory, fileName);
}

/** Returns the summary, the messages as `<rowNumber>: <message>`, and all stored places by name. */
export async function importFile(fileName: string, content: string | Buffer, options = {}) {
  const messages: string[] = [];
  const summary = await importPlaces(
    testServer.context.database,
    {
      filePath: await createFile(fileName, content),
      encoding: 'utf-8',
      mapping: {},
      conditions: [],
      sourceCredit: 'County archive',
      categoryId: 'industrial',
      condition: 'decaying',
      language: 'en',
      isProOnly: false,
      shouldApprove: false,
      isDryRun: false,
      ...options,
    },
    {
      onStart: () => undefined,
      onBatch: results =>
        messages.push(...results.flatMap(row => row.messages.map(message => `${row.rowNumber}: ${message}`))),
    },
  );
  return { summary, messages, places: await listPlaces() };
}

export function listPlaces() {
  return queryRows(sql`SELECT * FROM place ORDER BY name`);
}
