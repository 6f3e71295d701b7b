/**
 * `refused` and `deferred` concern one mail, for good or for now. `unreachable` concerns all mail
 * to its address, and an `outage` all mail.
 */
type SmtpFailure = 'refused' | 'deferred' | 'unreachable' | 'outage';

// Any command can get these two replies, and neither is about the mail in hand.
const SERVICE_CLOSING = 421;
const SIGN_IN_REQUIRED = 530;

// Some servers give their objection to a sender or its password only once they hear a recipient.
const POLICY_OR_LIMIT_STATUS = /^\d+[ -]5\.(7\.|4\.5\b)/;
const ABOUT_THE_SENDER = / (sender|relay(ing)? (not|denied))\b/i;

/** Sorts an error from Nodemailer. A wrong password or sender is an outage, which a host can mend. */
export function classifySmtpFailure(error: unknown): SmtpFailure {
  const {
    command,
    responseCode,
    response = '',
  } = error as { command?: string; responseCode?: number; response?: string };
  if (command !== 'RCPT TO' && command !== 'DATA') return 'outage';
  if (!responseCode || [SERVICE_CLOSING, SIGN_IN_REQUIRED].includes(responseCode)) return 'outage';
  // By then the recipient has been accepted, and some servers judge the sender only now.
  if (command === 'DATA') return 'deferred';
  const mayPass = POLICY_OR_LIMIT_STATUS.test(response) || ABOUT_THE_SENDER.test(response);
  return responseCode < 500 || mayPass ? 'unreachable' : 'refused';
}
