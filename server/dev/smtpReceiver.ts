import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/adapters/mailer.js';

/** An SMTP server that passes each mail to `receiveMail` before it acknowledges the delivery. */
export function createSmtpReceiver(receiveMail: (mail: Mail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => receiveMail({ to: address, subject, text }));
        acknowledge();
      }, acknowledge);
    },
  });
}
