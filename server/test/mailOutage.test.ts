import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createInbox } from '../dev/inbox.js';
import { createSmtpMailer } from '../src/adapters/mailer.js';
import { createClient, setUpTestServer } from './support/testServer.js';

const smtpPort = await getPort();

setUpTestServer(() => ({
  adapters: { mailer: createSmtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'hello@vestige.test') },
}));

async function listenAsSmtpServer(server) {
  await once(server.listen(smtpPort, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
}

function requestCode() {
  return createClient().post('/auth/code').send({ email: 'ada@vestige.test' });
}

describe('POST /auth/code over SMTP', () => {
  it('answers unavailable while the mail server is down', async () => {
    expect((await requestCode()).body.error.code).toBe('unavailable');
  });

  it('answers unavailable when the mail server never greets', async () => {
    await listenAsSmtpServer(createServer(socket => socket.resume()));

    expect((await requestCode()).body.error.code).toBe('unavailable');
  });

  it('delivers after an outage, whose attempts do not count against the limit', async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);

    await listenAsSmtpServer(createInbox().smtpServer);

    expect((await requestCode()).status).toBe(204);
  });
});
