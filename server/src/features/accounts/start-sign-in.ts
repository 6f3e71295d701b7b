import { SIGN_IN_CODE_LIFETIME } from '@domain/api/accounts';
import { MINUTE } from '@domain/durations';
import type { Mail } from '../../platform/mailer';
import { spendQuota } from '../../platform/quota';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { deleteRow } from '../../store/rows';
import { letterAsMail } from '../mail/letter';
import { changeSignIn, issueCode, newCode } from './sign-in-codes';
import { callsFrom, codesSentTo } from './sign-in-quotas';

function codeMail(to: string, code: string): Mail {
  return letterAsMail(to, {
    subject: 'Your Wrenchline sign-in code',
    paragraphs: [
      `Your sign-in code is ${code}`,
      `It works once, within ${SIGN_IN_CODE_LIFETIME / MINUTE} minutes.`,
    ],
    footnote: 'If you did not ask for it, you can ignore this message.',
  });
}

/** Mails the code directly: the outbox would have to store it. */
export async function startSignIn(services: Services, email: string, ip: string): Promise<void> {
  const { mailer, log } = services;
  if (!mailer) {
    throw new Refusal(
      503,
      'mail_not_configured',
      'This server cannot send e-mail yet. Ask whoever runs it for a sign-in code.',
    );
  }

  const sendId = await changeSignIn(services, email, async (db, now) => {
    await spendQuota(db, callsFrom(ip), now);
    return spendQuota(db, codesSentTo(email), now);
  });

  const code = newCode();
  try {
    await mailer.send(codeMail(email, code));
  } catch (err) {
    log.error({ err }, 'A sign-in code could not be mailed');
    // Retrying through an outage must not lock anyone out once it is over.
    await changeSignIn(services, email, db => deleteRow(db, 'quotaUses', sendId));
    throw new Refusal(503, 'mail_unavailable', 'The code could not be sent. Try again shortly.');
  }
  // Only now, so that a mail that fails does not cost anyone the code that they hold.
  await changeSignIn(services, email, (db, now) => issueCode(db, email, now, code));
}
