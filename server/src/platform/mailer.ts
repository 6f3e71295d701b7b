import { SECOND } from '@domain/durations';
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and signs in, without sending anything. */
  verify(): Promise<unknown>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  // Someone is waiting on a sign-in code, and the app gives up after 15 seconds.
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
  });
  return {
    verify: () => transport.verify(),
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
