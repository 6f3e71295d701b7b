import type { AssignMode } from '@domain/vocabulary';
import { invalid } from '../../platform/refusal';
import type { Change, View } from '../../platform/scope';
import {
  findActiveTeamMember,
  findLeastLoaded,
  findNextInTurn,
  type Candidate,
} from '../../store/queries/assignment';
import { requireWorkingTeam } from '../teams/require-team';

interface AssignmentPolicy {
  teamId: string;
  assignMode: AssignMode;
  fixedMemberId: string | null;
  /** The last assignee's place in the round, so that removing a member skips nobody. */
  rrCursor: number;
}

/** Before every member's `roundRobinOrder`, so that the first in the team goes first. */
export const NOBODY_YET = -1;

export const policyFields = ['teamId', 'assignMode', 'fixedMemberId'] as const;

export async function checkPolicy(
  view: View,
  { teamId, assignMode, fixedMemberId }: Omit<AssignmentPolicy, 'rrCursor'>,
): Promise<void> {
  const team = await requireWorkingTeam(view, teamId);
  if (assignMode !== 'fixed') return;
  if (!fixedMemberId || !(await findActiveTeamMember(view.db, teamId, fixedMemberId))) {
    throw invalid({ fixedMemberId: `Choose an active member of ${team.name}` });
  }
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
