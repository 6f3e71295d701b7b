import type { Db } from '../db';
import { planOnce } from '../dialects/plan-once';
import { isLiveOrder } from './work-orders';

interface TeamMember {
  memberId: string;
  roundRobinOrder: number;
}

export interface Candidate extends TeamMember {
  /** Their live orders in every team. */
  load: number;
}

function activeMembers(db: Db, teamId: string) {
  return db
    .selectFrom('teamMembers')
    .innerJoin('members', 'members.id', 'teamMembers.memberId')
    .select(['memberId', 'roundRobinOrder'])
    .where('teamId', '=', teamId)
    .where('members.status', '=', 'active');
}

export function findActiveTeamMember(
  db: Db,
  teamId: string,
  memberId: string,
): Promise<TeamMember | undefined> {
  return activeMembers(db, teamId)
    .where('memberId', '=', memberId)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}

/** In the order of the round. */
export function selectCandidates(db: Db, teamId: string): Promise<Candidate[]> {
  return activeMembers(db, teamId)
    .select(eb =>
      eb
        .selectFrom('workOrders')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('assigneeId', '=', 'members.id')
        .where(isLiveOrder)
        .$asScalar()
        .$notNull()
        .as('load'),
    )
    .orderBy('roundRobinOrder')
    .execute();
}
