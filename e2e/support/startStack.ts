import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { getPreviewEnvironment } from '../../dev/ports';
import { requireServerPackages, waitUntilAvailable } from '../../dev/readiness';
import { runNode, SERVER_DIRECTORY, startNode } from './processes';
import { createSeededDatabase } from './seededDatabase';

async function findFreePorts(count: number): Promise<string[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => String((server.address() as AddressInfo).port));
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

async function servePreview(buildDirectory: string): Promise<Server> {
  const server = express()
    // A page of the preview's origin on which a test can write the device settings before a launch.
    .get('/blank', (_request, response) => response.send('<link rel="icon" href="data:,">'))
    .use(express.static(buildDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: buildDirectory }))
    .listen(Number(process.env.PREVIEW_PORT), '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Starts the real server on its own database, and a build of the preview. Returns the teardown function. */
export default async function startStack(): Promise<() => Promise<void>> {
  requireServerPackages();
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'vestige-e2e-run-'));
  const buildDirectory = path.join(runDirectory, 'preview');
  const mediaDirectory = path.join(runDirectory, 'media');
  const database = await createSeededDatabase(mediaDirectory);

  // Test workers and child processes inherit these settings.
  const [PORT, PREVIEW_PORT, SMTP_PORT, INBOX_PORT] = await findFreePorts(4);
  Object.assign(process.env, { PORT, PREVIEW_PORT, SMTP_PORT, INBOX_PORT, DATABASE_URL: database.url });

  const serverProcess = startNode(['--import', 'tsx', 'dev/main.ts'], SERVER_DIRECTORY, {
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: `http://localhost:${PORT}`,
    LOG_LEVEL: 'error',
  });
  const serverExit = once(serverProcess, 'exit');
  const previewServer = await servePreview(buildDirectory);

  async function stopStack(): Promise<void> {
    previewServer.close().closeAllConnections();
    serverProcess.kill('SIGKILL');
    await serverExit;
    await database.drop();
    await rm(runDirectory, { recursive: true, force: true });
  }

  const viteArguments = [
    '--config',
    'dev/preview/vite.config.mts',
    '--logLevel',
    'error',
    '--outDir',
    buildDirectory,
  ];
  const serverFailure = serverExit.then(([exitCode]) =>
    Promise.reject(new Error(`the server exited with code ${exitCode}`)),
  );
  try {
    await Promise.all([
      runNode(['node_modules/vite/bin/vite.js', 'build', ...viteArguments], '.', getPreviewEnvironment()),
      Promise.race([waitUntilAvailable(`http://localhost:${INBOX_PORT}/messages`), serverFailure]),
    ]);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
