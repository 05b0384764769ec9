import { execFile } from 'node:child_process';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';

const runProgram = promisify(execFile);

/** Runs one of PostgreSQL's programs, which refuse to run as root. */
async function runPostgresProgram(name: string, ...programArguments: string[]) {
  const { stdout: binDirectory } = await runProgram('pg_config', ['--bindir']);
  const userSwitch = process.getuid?.() === 0 ? ['runuser', '--user', 'postgres', '--'] : [];
  const [command, ...commandArguments] = [
    ...userSwitch,
    join(binDirectory.trim(), name),
    ...programArguments,
  ];
  await runProgram(command, commandArguments, { cwd: tmpdir() });
}

/** Starts a PostgreSQL cluster with default durability settings, which a test may crash. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'vestige-cluster-'));
  await chmod(directory, 0o777);
  const dataOption = `--pgdata=${join(directory, 'data')}`;
  const port = await getPort();
  const startCluster = () =>
    runPostgresProgram(
      'pg_ctl',
      'start',
      dataOption,
      `--log=${join(directory, 'log')}`,
      `--options=-h 127.0.0.1 -p ${port} -k ${directory}`,
    );
  const crashCluster = () => runPostgresProgram('pg_ctl', 'stop', dataOption, '--mode=immediate');

  await runPostgresProgram(
    'initdb',
    dataOption,
    '--username=postgres',
    '--auth=trust',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await startCluster();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    startCluster,
    crashCluster,
    async removeCluster() {
      await crashCluster();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
