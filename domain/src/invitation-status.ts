import type { InvitationStatus } from './vocabulary';

/** Expiry is never stored, so it holds to the millisecond without a timer. */
export function invitationStatusAt(
  { status, expiresAt }: { status: InvitationStatus; expiresAt: number },
  now: number,
): InvitationStatus {
  return status === 'pending' && expiresAt <= now ? 'expired' : status;
}
