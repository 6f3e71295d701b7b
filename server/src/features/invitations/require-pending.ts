import type { InvitationStatus } from '@domain/vocabulary';
import { Refusal } from '../../platform/refusal';

const refusals = {
  accepted: [409, 'This invitation has already been accepted.'],
  declined: [409, 'This invitation has already been declined.'],
  revoked: [410, 'This invitation was revoked. Ask an Admin for a new one.'],
  expired: [410, 'This invitation has expired. Ask an Admin to send it again.'],
} as const;

export function requirePending(status: InvitationStatus): void {
  if (status === 'pending') return;
  const [httpStatus, message] = refusals[status];
  throw new Refusal(httpStatus, `invitation_${status}`, message);
}
