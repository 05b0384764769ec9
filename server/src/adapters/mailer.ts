import { createTransport } from 'nodemailer';
import { ApiError } from '../http/apiError.js';

// Each stage of a delivery; a member waits for the reply.
const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Throws `unavailable` if the mail was not accepted. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer ignores other transport options beside a URL, and reads them from its query instead.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail }).catch((error: { code?: string }) => {
        // The server's reply often quotes the recipient, which must stay out of the logs.
        throw new ApiError('unavailable', `SMTP delivery failed with ${error.code}`);
      });
    },
  };
}
