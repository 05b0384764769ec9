import { AwsClient } from 'aws4fetch';
import type { MediaStorage } from './mediaStorage.js';

export interface S3Settings {
  /** In path style or virtual-hosted style, optionally with a key prefix. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs: number;
}

export function createS3Storage({ bucketUrl, timeoutMs, ...credentials }: S3Settings): MediaStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Resolves with the response body, or with `null` if `key` does not exist. */
  async function sendRequest(method: string, key: string, init: RequestInit = {}): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await client.fetch(`${bucketUrl}/${key}`, { ...init, method, signal });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return body;
    }
    // A missing bucket is also a 404, but it is a failure.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (errorCode === 'NoSuchKey' && method !== 'PUT') {
      return null;
    }
    throw new Error(`S3 ${method} failed with status ${response.status} and code ${errorCode}`);
  }

  return {
    async writeFile(key, content) {
      await sendRequest('PUT', key, { body: new Uint8Array(content) });
    },
    readFile: key => sendRequest('GET', key),
    async deleteFile(key) {
      await sendRequest('DELETE', key);
    },
  };
}
