import type { Db } from '../db';
import { isLiveOrder } from './work-orders';

export interface Candidate {
  memberId: string;
  roundRobinOrder: number;
}

function firstCandidate(db: Db, teamId: string) {
  return db
    .selectFrom('teamMembers')
    .innerJoin('members', 'members.id', 'teamMembers.memberId')
    .select(['memberId', 'roundRobinOrder'])
    .where('teamId', '=', teamId)
    .where('members.status', '=', 'active')
    .limit(1);
}

export function findActiveTeamMember(
  db: Db,
  teamId: string,
  memberId: string,
): Promise<Candidate | undefined> {
  return firstCandidate(db, teamId).where('memberId', '=', memberId).executeTakeFirst();
}

/** A member's load is their live orders in every team. */
export function findLeastLoaded(db: Db, teamId: string): Promise<Candidate | undefined> {
  return firstCandidate(db, teamId)
    .orderBy(eb =>
      eb
        .selectFrom('workOrders')
        .select(eb.fn.countAll().as('load'))
        .whereRef('assigneeId', '=', 'members.id')
        .where(isLiveOrder),
    )
    .orderBy('roundRobinOrder')
    .executeTakeFirst();
}

/** Those who have had their turn sort last, which makes the round start over. */
export function findNextInTurn(
  db: Db,
  teamId: string,
  rrCursor: number,
): Promise<Candidate | undefined> {
  return firstCandidate(db, teamId)
    .orderBy(eb => eb('roundRobinOrder', '<=', rrCursor))
    .orderBy('roundRobinOrder')
    .executeTakeFirst();
}
