import { Router, type Response } from 'express';
import type { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/adapters/mailer.js';
import { createSmtpReceiver } from './smtpReceiver.js';

export interface Inbox {
  smtpServer: SMTPServer;
  /** `GET /messages?to=` lists mail, oldest first. `GET /events` streams new mail as server-sent events. */
  router: Router;
}

/** An SMTP server that keeps each mail in memory and prints its subject. */
export function createInbox(): Inbox {
  const mails: Mail[] = [];
  const eventStreams = new Set<Response>();

  function receiveMail(mail: Mail): void {
    mails.push(mail);
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    eventStreams.forEach(stream => stream.write(`data: ${JSON.stringify(mail)}\n\n`));
  }

  const router = Router()
    .get('/messages', ({ query }, response) => {
      response.json(mails.filter(mail => !query.to || mail.to === query.to));
    })
    .get('/events', (_request, response) => {
      response.type('text/event-stream').flushHeaders();
      eventStreams.add(response);
      response.on('close', () => eventStreams.delete(response));
    });

  return { smtpServer: createSmtpReceiver(receiveMail), router };
}
