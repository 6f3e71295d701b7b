import type { Page, PageQuery } from '@domain/api/paging';
import type { Occurrence, ScheduleQuery } from '@domain/api/schedules';
import { COUNTER_LIMIT } from '@domain/sensors/counter';
import { sql, type InferResult } from 'kysely';
import { inUse } from '../archived';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { planOnce } from '../dialects/plan-once';
import { lookUp } from '../look-up';
import { selectPage } from '../paging';
import type { Owned } from '../schema/owned';
import { containsText } from '../search';
import { isLiveOrder } from './work-orders';

/** All that a sensor has counted, through its resets. */
const sensorTotal = sql<number | null>`case
  when "lastValue" between 0 and ${sql.lit(COUNTER_LIMIT)} then "lostByResets" + "lastCount" end`;

const placeArchivedAt = sql<number | null>`
  coalesce(sensors."archivedAt", assets."archivedAt", sites."archivedAt")`;

function schedulesOf(db: Db, orgId: string) {
  return db
    .selectFrom('schedules')
    .leftJoin('sensors', 'sensors.id', 'schedules.sensorId')
    .leftJoin('assets', join =>
      join.on('assets.id', '=', eb => eb.fn.coalesce('sensors.assetId', 'schedules.assetId')),
    )
    .leftJoin('sites', join =>
      join.on('sites.id', '=', eb => eb.fn.coalesce('assets.siteId', 'schedules.siteId')),
    )
    .where('schedules.orgId', '=', orgId);
}

function matching(db: Db, orgId: string, { q, archived, assetId, siteId, teamId }: ScheduleQuery) {
  let schedules = schedulesOf(db, orgId).where(eb => {
    const isInUse = eb.and([inUse('schedules'), inUse('sensors'), inUse('assets'), inUse('sites')]);
    return archived ? eb.not(isInUse) : isInUse;
  });
  if (assetId) schedules = schedules.where(isAnyOf(db, 'assets.id', assetId));
  if (siteId) schedules = schedules.where(isAnyOf(db, 'sites.id', siteId));
  if (teamId) schedules = schedules.where(isAnyOf(db, 'schedules.teamId', teamId));
  if (q) {
    const columns = ['schedules.foldedTitle', 'assets.searchText'];
    schedules = schedules.where(eb => eb.or(columns.map(column => containsText(column, q))));
  }
  return schedules;
}

function named(schedules: ReturnType<typeof schedulesOf>) {
  return schedules
    .leftJoin('sensorStates', 'sensorStates.sensorKey', 'sensors.key')
    .leftJoin('workOrders', 'workOrders.id', 'schedules.lastOrderId')
    .selectAll('schedules')
    .select(eb => [
      'sensors.key as sensorKey',
      'sensors.name as sensorName',
      'sensors.unit as sensorUnit',
      'sensorStates.firstReadingAt',
      sensorTotal.as('sensorTotal'),
      'assets.id as placeAssetId',
      'assets.name as assetName',
      'assets.category as assetCategory',
      'sites.id as placeSiteId',
      'sites.name as siteName',
      placeArchivedAt.as('placeArchivedAt'),
      eb.fn
        .coalesce('sites.timeZone', lookUp('organizations.timeZone', 'schedules.orgId'))
        .as('timeZone'),
      lookUp('teams.name', 'schedules.teamId').as('teamName'),
      lookUp('members.displayName', 'schedules.fixedMemberId').as('fixedMemberName'),
      lookUp('checklists.name', 'schedules.checklistId').as('checklistName'),
      'workOrders.number as orderNumber',
      'workOrders.status as orderStatus',
      'workOrders.dueAt as orderDueAt',
      'workOrders.completedAt as orderCompletedAt',
    ]);
}

/** A schedule with its place, its sensor's count and its last order. */
export type NamedSchedule = InferResult<ReturnType<typeof named>>[number];

export function findSchedule(
  db: Db,
  orgId: string,
  id: string,
): Promise<NamedSchedule | undefined> {
  return named(schedulesOf(db, orgId))
    .where('schedules.id', '=', id)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}

export function selectSchedulePage(
  db: Db,
  orgId: string,
  query: ScheduleQuery,
): Promise<Page<NamedSchedule>> {
  return selectPage(
    named(matching(db, orgId, query)),
    {
      keys: [
        { text: 'schedules.foldedTitle', of: schedule => schedule.foldedTitle },
        { text: 'schedules.id', of: schedule => schedule.id },
      ],
    },
    query,
  );
}

export function countSchedules(
  db: Db,
  orgId: string,
  query: ScheduleQuery,
): Promise<{ total: number; enabled: number }> {
  const count = db.fn.countAll<number>();
  return matching(db, orgId, query)
    .select([count.as('total'), count.filterWhere('schedules.enabled', '=', 1).as('enabled')])
    .executeTakeFirstOrThrow();
}

/** Every schedule that has work due by `since`, and the `count` whose work comes soonest after. */
export async function selectSchedulesForAgenda(
  db: Db,
  orgId: string,
  query: ScheduleQuery,
  { since, count }: { since: number; count: number },
): Promise<NamedSchedule[]> {
  const soonest = sql<number>`case
    when ${isLiveOrder} and ("nextDueAt" is null or "workOrders"."dueAt" < "nextDueAt")
    then "workOrders"."dueAt" else "nextDueAt" end`;
  const ids = matching(db, orgId, query)
    .leftJoin('workOrders', 'workOrders.id', 'schedules.lastOrderId')
    .select('schedules.id');
  const parts = await Promise.all([
    since < 0 ? [] : ids.where(soonest, '<=', since).execute(),
    ids.where(soonest, '>', since).orderBy(soonest).orderBy('schedules.id').limit(count).execute(),
  ]);
  const chosen = parts.flat().map(({ id }) => id);
  return named(schedulesOf(db, orgId))
    .where(isAnyOf(db, 'schedules.id', chosen))
    .execute();
}

export function selectDueSchedules(db: Db, now: number): Promise<Owned[]> {
  const schedules = db.selectFrom('schedules').select(['id', 'orgId']);
  const counters = schedules
    .innerJoin('sensorStates', 'sensorKey', 'wakeSensorKey')
    .where('wakeSensorKey', 'is not', null)
    .whereRef(sensorTotal, '>=', 'wakeAtTotal');
  return schedules.where('wakeAt', '<=', now).unionAll(counters).execute();
}

/** Has the timer look at the schedule, if any, whose last order this is. */
export async function wakeScheduleOfOrder(db: Db, orderId: string, now: number): Promise<void> {
  await db
    .updateTable('schedules')
    .set({ wakeAt: now })
    .where('lastOrderId', '=', orderId)
    .execute();
}

export async function hasSchedules(db: Db, orgId: string, teamId: string): Promise<boolean> {
  const schedule = await db
    .selectFrom('schedules')
    .select('id')
    .where(eb => eb.and({ orgId, teamId }))
    .where(inUse('schedules'))
    .limit(1)
    .executeTakeFirst();
  return schedule !== undefined;
}

/** Returns whether there was one. */
export async function deleteMissedOccurrence(
  db: Db,
  scheduleId: string,
  dueAt: number,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('scheduleOccurrences')
    .where(eb => eb.and({ scheduleId, dueAt, outcome: 'missed' }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export function selectOccurrencePage(
  db: Db,
  scheduleId: string,
  query: PageQuery,
): Promise<Page<Occurrence>> {
  return selectPage(
    db
      .selectFrom('scheduleOccurrences')
      .leftJoin('workOrders', 'workOrders.id', 'scheduleOccurrences.workOrderId')
      .selectAll('scheduleOccurrences')
      .select(['workOrders.number as orderNumber', 'workOrders.status as orderStatus'])
      .where('scheduleId', '=', scheduleId),
    { keys: [{ integer: 'sequence', of: occurrence => occurrence.sequence }], direction: 'desc' },
    query,
  );
}
