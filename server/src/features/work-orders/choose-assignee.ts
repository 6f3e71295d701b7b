import type { AssignMode } from '@domain/vocabulary';
import { memoize, minBy } from 'es-toolkit';
import { requireWorkingTeam } from '../../platform/archiving';
import { invalid } from '../../platform/refusal';
import type { Change, View } from '../../platform/scope';
import {
  type Candidate,
  findActiveTeamMember,
  selectCandidates,
} from '../../store/queries/assignment';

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

interface Choice {
  assigneeId: string | null;
  /** For whoever owns the policy to store. */
  rrCursor: number;
}

/** Picks assignees for orders that are opened together afterwards, each counting towards the next. */
export function dealOrders({ db }: Change): (policy: AssignmentPolicy) => Promise<Choice> {
  const candidatesOf = memoize((teamId: string) => selectCandidates(db, teamId));
  const dealt = new Map<string, number>();
  const dealtTo = ({ memberId }: Candidate): number => dealt.get(memberId) ?? 0;

  function pick(candidates: Candidate[], policy: AssignmentPolicy): Candidate | undefined {
    switch (policy.assignMode) {
      case 'fixed':
        return candidates.find(({ memberId }) => memberId === policy.fixedMemberId);
      case 'least_open':
        return minBy(candidates, candidate => candidate.load + dealtTo(candidate));
      case 'round_robin':
        return candidates.find(next => next.roundRobinOrder > policy.rrCursor) ?? candidates[0];
    }
  }

  return async policy => {
    const chosen = pick(await candidatesOf(policy.teamId), policy);
    if (chosen) dealt.set(chosen.memberId, dealtTo(chosen) + 1);
    const tookTurn = chosen && policy.assignMode === 'round_robin';
    return {
      assigneeId: chosen?.memberId ?? null,
      rrCursor: tookTurn ? chosen.roundRobinOrder : policy.rrCursor,
    };
  };
}

export function chooseAssignee(change: Change, policy: AssignmentPolicy): Promise<Choice> {
  return dealOrders(change)(policy);
}
