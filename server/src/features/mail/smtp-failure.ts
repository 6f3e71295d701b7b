/** `refused` and `deferred` concern one mail, for good or for now. An `outage` concerns all. */
type SmtpFailure = 'refused' | 'deferred' | 'outage';

// Any command can get these two replies, and neither is about the mail in hand.
const SERVICE_CLOSING = 421;
const SIGN_IN_REQUIRED = 530;

/** Sorts an error from Nodemailer. A wrong password or sender is an outage, which a host can mend. */
export function classifySmtpFailure(error: unknown): SmtpFailure {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  if (command !== 'RCPT TO' && command !== 'DATA') return 'outage';
  if (!responseCode || [SERVICE_CLOSING, SIGN_IN_REQUIRED].includes(responseCode)) return 'outage';
  return responseCode >= 500 ? 'refused' : 'deferred';
}
