import type { InvitationStatus, MemberStatus, Role } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface PeopleTables {
  organizations: { id: string; name: string; timeZone: string; createdAt: number };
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
  teams: Owned & { name: string; foldedName: string; description: string; createdAt: number };
  teamMembers: { teamId: string; memberId: string; roundRobinOrder: number };
  invitations: Owned & {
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
    action: string;
    /** JSON: `FieldChange[]`. */
    changes: string;
    at: number;
  };
}
