import { noop } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string[];
  subject: string;
  text: string;
  html: string;
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  inbox: CaughtMail[];
  /** While set, the listener turns every connection away, as in an outage. */
  isDown: boolean;
  /** Awaited for each recipient. A rejection's `responseCode` is the SMTP reply. */
  vetRecipient: (address: string) => Promise<void>;
  /** The same, once the message itself has been sent. */
  vetMessage: () => Promise<void>;
  sentTo: (address: string) => CaughtMail[];
  stop: () => Promise<void>;
}

/** A real SMTP listener on loopback that keeps what it receives. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) =>
      done(catcher.isDown ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    onRcptTo({ address }, _session, done) {
      catcher.vetRecipient(address).then(() => done(), done);
    },
    onData(stream, { envelope }, done) {
      const vetted = simpleParser(stream).finally(catcher.vetMessage);
      vetted.then(({ subject = '', text = '', html }) => {
        inbox.push({
          to: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || '',
        });
        done();
      }, done);
    },
  });
  // A server that is killed in mid-send resets its connection.
  smtp.on('error', noop);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox,
    isDown: false,
    vetRecipient: () => Promise.resolve(),
    vetMessage: () => Promise.resolve(),
    sentTo: address => inbox.filter(mail => mail.to.includes(address)),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
  return catcher;
}

/** The sign-in code in the newest of these mails that has one. */
export function latestSignInCode(mails: CaughtMail[]): string | undefined {
  return mails.map(mail => /code is (\d+)/.exec(mail.text)?.[1]).findLast(Boolean);
}
