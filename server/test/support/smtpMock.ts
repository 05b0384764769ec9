import { afterAll, beforeEach } from 'vitest';
import { createSmtpReceiver } from '../../dev/smtpReceiver.js';
import { listenOnLoopback } from './loopback.js';

/** A loopback SMTP server. `mails` holds those of the current test. */
export async function setUpSmtpMock() {
  const mails = [];
  const smtpServer = createSmtpReceiver(mail => mails.push(mail));
  // The outage tests cut connections.
  smtpServer.on('error', () => undefined);
  const url = `smtp://${await listenOnLoopback(smtpServer.server)}`;
  beforeEach(() => void mails.splice(0));
  afterAll(() => new Promise(resolve => smtpServer.close(resolve)));
  return { url, mails, readLastCode: () => mails.at(-1).subject.match(/\d{6}/)[0] };
}
