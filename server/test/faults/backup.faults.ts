import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databaseAdmin.js';
import { createReviewer, createUser } from '../support/factories.js';
import { downloadFile, uploadImage } from '../support/images.js';
import { startServerProcess } from '../support/serverProcess.js';
import { approvePlace, postPlace } from '../support/submissions.js';
import { getBody, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const runProgram = promisify(execFile);
const restoredUrl = getDatabaseUrl(`vestige_test_restored_${randomUUID().slice(0, 8)}`);
let directory;
let restoredServer;
let original;

/** Follows the steps of docs/operations.md. */
async function restoreFromBackup() {
  const { DATABASE_URL, MEDIA_DIRECTORY } = testServer.context.config;
  const options = { cwd: directory };
  await runProgram('pg_dump', ['--format=custom', '--file=vestige.dump', DATABASE_URL], options);
  await runProgram('tar', ['-cf', 'media.tar', '-C', MEDIA_DIRECTORY, '.'], options);

  await ensureDatabase(restoredUrl);
  await runProgram(
    'pg_restore',
    ['--exit-on-error', '--no-owner', `--dbname=${restoredUrl}`, 'vestige.dump'],
    options,
  );
  await mkdir(join(directory, 'media'));
  await runProgram('tar', ['-xf', 'media.tar', '-C', 'media'], options);
  return startServerProcess({ DATABASE_URL: restoredUrl, MEDIA_DIRECTORY: join(directory, 'media') });
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'vestige-backup-'));
  const user = await createUser();
  const { body: media } = await uploadImage(user);
  const { body: place } = await postPlace(user, { photos: [{ mediaId: media.id, takenYear: 2020 }] });
  await approvePlace(await createReviewer(), place);
  original = {
    place: await getBody(undefined, `/places/${place.id}`),
    file: (await downloadFile(media.url)).body,
  };
  restoredServer = await restoreFromBackup();
});

afterAll(async () => {
  await restoredServer?.stopProcess();
  await dropDatabase(restoredUrl);
  await rm(directory, { recursive: true, force: true });
});

async function getRestoredBody(path) {
  return (await supertest(restoredServer.url).get(path).expect(200)).body;
}

describe('a restored backup', () => {
  it('has the place unchanged', async () => {
    expect(await getRestoredBody(`/places/${original.place.id}`)).toEqual(original.place);
  });

  it('has the photo unchanged', async () => {
    expect(await getRestoredBody(new URL(original.place.photos[0].url).pathname)).toEqual(original.file);
  });

  it('shows the place on the map', async () => {
    expect((await getRestoredBody('/places?bbox=0,40,30,60')).places).toMatchObject([
      { id: original.place.id },
    ]);
  });

  it('finds the place by name', async () => {
    expect((await getRestoredBody('/places/search?q=halskerry')).items).toMatchObject([
      { id: original.place.id },
    ]);
  });
});
