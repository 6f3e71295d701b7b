import type { Trade } from '@domain/api/teams';
import type { InvitationStatus, MemberStatus, Role } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface PeopleTables {
  organizations: {
    id: string;
    name: string;
    timeZone: string;
    revision: Generated<number>;
    createdAt: number;
  };
  members: Owned & {
    authUserId: string | null;
    email: string;
    displayName: string;
    foldedName: string;
    role: Role;
    status: MemberStatus;
    alertMail: Generated<Flag>;
    createdAt: number;
  };
  teams: Owned & {
    name: string;
    foldedName: string;
    description: string;
    trade: Generated<Trade>;
    archivedAt: number | null;
    /** No place is given out twice, or a rule's cursor could skip a newcomer. */
    lastRoundRobinOrder: Generated<number>;
    createdAt: number;
  };
  /** A deactivated member keeps their rows, and so their teams if they are reactivated. */
  teamMembers: { teamId: string; memberId: string; roundRobinOrder: number };
  invitations: Owned & {
    /** Not a foreign key: the invitation outlives a member who declined it. */
    memberId: string;
    email: string;
    role: Role;
    invitedBy: string;
    status: Exclude<InvitationStatus, 'expired'>;
    expiresAt: number;
    sentCount: number;
    /** Unset when the same address is invited again. */
    isLatest: Flag;
    createdAt: number;
  };
  invitationTeams: { invitationId: string; teamId: string };
  auditEntries: {
    sequence: Generated<number>;
    orgId: string;
    actorId: string;
    subject: string;
    subjectId: string;
    subjectName: string;
    foldedSubjectName: string;
    action: string;
    /** JSON: `FieldChange[]`. */
    changes: string;
    at: number;
  };
  /** Mail that has yet to leave. */
  outbox: {
    sequence: Generated<number>;
    isAlert: Flag;
    /** A revoked or declined invitation removes its member, and with that its mail. */
    memberId: string | null;
    to: string;
    subject: string;
    text: string;
    html: string;
    failures: number;
    /** When it may next be tried. A process claims it by moving this ahead. */
    dueAt: number;
    queuedAt: number;
  };
}
