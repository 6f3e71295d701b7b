import type { Db, Row } from '../db';
import { planOnce } from '../dialects/plan-once';

type NamedEvent = Row<'workOrderEvents'> &
  Record<'actorName' | 'assigneeName' | 'teamName', string | null>;

export function selectTimeline(db: Db, workOrderId: string): Promise<NamedEvent[]> {
  return db
    .selectFrom('workOrderEvents')
    .leftJoin('members as actor', 'actor.id', 'actorId')
    .leftJoin('members as assignee', 'assignee.id', 'assigneeId')
    .leftJoin('teams', 'teams.id', 'teamId')
    .selectAll('workOrderEvents')
    .select([
      'actor.displayName as actorName',
      'assignee.displayName as assigneeName',
      'teams.name as teamName',
    ])
    .where('workOrderId', '=', workOrderId)
    .orderBy('sequence')
    .modifyEnd(planOnce)
    .execute();
}

type SensorNow = Pick<Row<'sensors'>, 'metric' | 'offlineAfterMinutes' | 'reportsOnChange'> &
  Record<'lastValue' | 'lastReadingAt', number | null>;

export function getSensorNow(db: Db, sensorId: string): Promise<SensorNow> {
  return db
    .selectFrom('sensors')
    .leftJoin('sensorStates', 'sensorKey', 'sensors.key')
    .select(['metric', 'offlineAfterMinutes', 'reportsOnChange', 'lastValue', 'lastReadingAt'])
    .where('id', '=', sensorId)
    .modifyEnd(planOnce)
    .executeTakeFirstOrThrow();
}

export function findLatestAlert(
  db: Db,
  workOrderId: string,
): Promise<(Row<'alerts'> & { acknowledgedByName: string | null }) | undefined> {
  return db
    .selectFrom('alerts')
    .leftJoin('members', 'members.id', 'acknowledgedBy')
    .selectAll('alerts')
    .select('displayName as acknowledgedByName')
    .where('workOrderId', '=', workOrderId)
    .orderBy('firedAt', 'desc')
    .limit(1)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}
