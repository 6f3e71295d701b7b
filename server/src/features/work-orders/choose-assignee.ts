import type { AssignMode } from '@domain/vocabulary';
import type { Change } from '../../platform/scope';
import {
  findActiveTeamMember,
  findLeastLoaded,
  findNextInTurn,
  type Candidate,
} from '../../store/queries/assignment';

interface AssignmentPolicy {
  teamId: string;
  assignMode: AssignMode;
  fixedMemberId: string | null;
  /** The last assignee's place in the round, so that removing a member skips nobody. */
  rrCursor: number;
}

async function findCandidate(
  { db }: Change,
  { teamId, assignMode, fixedMemberId, rrCursor }: AssignmentPolicy,
): Promise<Candidate | undefined> {
  switch (assignMode) {
    case 'fixed':
      return fixedMemberId ? findActiveTeamMember(db, teamId, fixedMemberId) : undefined;
    case 'least_open':
      return findLeastLoaded(db, teamId);
    case 'round_robin':
      return findNextInTurn(db, teamId, rrCursor);
  }
}

/** Picks who gets the next order. Whoever owns the policy stores the cursor that comes back. */
export async function chooseAssignee(
  change: Change,
  policy: AssignmentPolicy,
): Promise<{ assigneeId: string | null; rrCursor: number }> {
  const chosen = await findCandidate(change, policy);
  const tookTurn = chosen && policy.assignMode === 'round_robin';
  return {
    assigneeId: chosen?.memberId ?? null,
    rrCursor: tookTurn ? chosen.roundRobinOrder : policy.rrCursor,
  };
}
