import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import getPort from 'get-port';

const CREDENTIALS = { accessKeyId: 'vestige', secretAccessKey: 'a-secret-for-tests-only' };
const MAX_ATTEMPT_COUNT = 240;

async function createBucket(bucketUrl: string) {
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', region: 'us-east-1', retries: 0 });
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await client.fetch(bucketUrl, { method: 'PUT' }).catch(() => undefined);
    const response = await client
      .fetch(`${bucketUrl}/ready`, { method: 'PUT', body: 'x'.repeat(10_000) })
      .catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await setTimeout(500);
  }
  throw new Error(`SeaweedFS accepted no object at ${bucketUrl}`);
}

/** Starts SeaweedFS (`weed` on PATH) on loopback, and gives the tests the settings of its bucket. */
export default async function startBucket(project) {
  const directory = await mkdtemp(join(tmpdir(), 'vestige-bucket-'));
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  const identities = [{ name: 'vestige', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));
  const s3Port = await getPort();
  const portOptions = [`-s3.port=${s3Port}`];
  for (const name of [
    'master.port',
    'master.port.grpc',
    'volume.port',
    'volume.port.grpc',
    'filer.port',
    'filer.port.grpc',
    's3.port.grpc',
  ]) {
    portOptions.push(`-${name}=${await getPort()}`);
  }
  const options = [
    '-ip=127.0.0.1',
    '-dir=.',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
  ];
  const weed = spawn('weed', ['server', ...options, ...portOptions], { cwd: directory, stdio: 'ignore' });
  await once(weed, 'spawn');

  const bucketUrl = `http://127.0.0.1:${s3Port}/vestige`;
  await createBucket(bucketUrl);
  project.provide('scaleOutEnvironment', {
    S3_BUCKET_URL: bucketUrl,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  });
  return async () => {
    weed.kill('SIGKILL');
    await once(weed, 'exit');
    await rm(directory, { recursive: true, force: true });
  };
}
