import { sql } from 'kysely';
import { countOf } from '../counts';
import type { Db } from '../db';
import { planOnce } from '../dialects/plan-once';
import { notificationCount } from './notifications';
import { isLiveOrder, orderNames, type NamedOrder } from './work-orders';

interface MemberStanding {
  assignedToMe: number;
  unread: number;
  /** Their latest status changes from a phone. */
  moveIds: string[];
}

function liveOrdersOf(db: Db, memberId: string) {
  return db.selectFrom('workOrders').where('assigneeId', '=', memberId).where(isLiveOrder);
}

function latestMoves(db: Db, memberId: string, count: number) {
  return db
    .selectFrom('workOrderEvents')
    .select('id')
    .where('actorId', '=', memberId)
    .where('type', '=', sql.lit('status'))
    .where('deviceAt', 'is not', null)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(count));
}

export function findLatestMove(db: Db, memberId: string): Promise<{ id: string } | undefined> {
  return latestMoves(db, memberId, 1).modifyEnd(planOnce).executeTakeFirst();
}

export async function selectMemberStanding(
  db: Db,
  memberId: string,
  moveCount: number,
): Promise<MemberStanding> {
  const moves = sql<string | null>`(
    select string_agg(id, ',') from ${latestMoves(db, memberId, moveCount)} as moves
  )`;
  const { moveIds, ...counts } = await db
    .selectNoFrom([
      countOf(liveOrdersOf(db, memberId).select('number')).as('assignedToMe'),
      notificationCount(db, memberId, true).as('unread'),
      moves.as('moveIds'),
    ])
    .modifyEnd(planOnce)
    .executeTakeFirstOrThrow();
  return { ...counts, moveIds: moveIds?.split(',') ?? [] };
}

/** Their live orders, soonest due first. */
export function selectNextDue(db: Db, memberId: string, count: number): Promise<NamedOrder[]> {
  return liveOrdersOf(db, memberId)
    .selectAll()
    .select(orderNames)
    .orderBy('dueOrNever')
    .orderBy('number')
    .limit(sql.lit(count))
    .modifyEnd(planOnce)
    .execute();
}
