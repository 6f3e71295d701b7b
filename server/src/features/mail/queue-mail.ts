import type { Change } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { insertRow } from '../../store/rows';
import { letterAsMail, type Letter } from './letter';

interface OutgoingMail extends Letter {
  to: string;
  /** The mail is dropped if this member loses their place before it leaves. */
  memberId?: string;
  /** Alerts leave before all other mail. */
  isAlert?: boolean;
}

/** Stores a mail in the transaction of its cause. A server without SMTP keeps none. */
export async function queueMail(
  { db, now, settings }: Change,
  { to, memberId, isAlert = false, ...letter }: OutgoingMail,
): Promise<void> {
  if (!settings.smtpUrl) return;
  await insertRow(db, 'outbox', {
    ...letterAsMail(to, letter),
    memberId,
    isAlert: toFlag(isAlert),
    failures: 0,
    dueAt: now,
    queuedAt: now,
  });
}
