import { SECOND } from '@domain/durations';
import { once } from 'es-toolkit';
import { isLoopback } from './is-loopback';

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
  // Loaded on first use, to keep an idle server small.
  const transport = once(async () => {
    const { createTransport } = await import('nodemailer');
    // Someone is waiting on a sign-in code, and the app gives up after 15 seconds.
    return createTransport({
      url: smtpUrl,
      connectionTimeout: 10 * SECOND,
      greetingTimeout: 10 * SECOND,
      socketTimeout: 30 * SECOND,
      // A relay on this machine can't have a valid certificate, and no network lies in between.
      ...(isLoopback(new URL(smtpUrl).hostname) && { tls: { rejectUnauthorized: false } }),
    });
  });
  return {
    verify: async () => (await transport()).verify(),
    async send(mail) {
      await (await transport()).sendMail({ ...mail, from });
    },
  };
}
