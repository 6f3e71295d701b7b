import type { WorkOrderFilter } from '@domain/api/work-orders';
import { DAY } from '@domain/durations';
import { sql, type RawBuilder } from 'kysely';

type Condition = RawBuilder<boolean>;

/** Neither true nor false of an order that is not completed, or has no due time. */
export const wasOnTime = sql<boolean>`"completedAt" <= "dueAt"`;

/** Without it a schedule with no lead time, whose orders open as they fall due, is never kept. */
export const SCHEDULE_GRACE = DAY;

/** For a query on an order and the `occurrence` that opened it. */
export const keptSchedule = sql<boolean>`coalesce("completedAt" <= occurrence."dueAt" + ${SCHEDULE_GRACE}, false)`;

function within(column: string, since?: number, before?: number): Condition[] {
  return [
    ...(since === undefined ? [] : [sql<boolean>`${sql.ref(column)} >= ${since}`]),
    ...(before === undefined ? [] : [sql<boolean>`${sql.ref(column)} < ${before}`]),
  ];
}

function whether(condition: RawBuilder<unknown>, wanted?: boolean): Condition[] {
  if (wanted === undefined) return [];
  return [wanted ? sql`(${condition})` : sql`not (${condition})`];
}

/** The filters on what became of an order and when, by which a report names its orders. */
export function historyConditions(filter: WorkOrderFilter): Condition[] {
  const ofOccurrence = [
    ...within('occurrence.dueAt', filter.scheduledSince, filter.scheduledBefore),
    ...whether(keptSchedule, filter.keptSchedule),
  ];
  const hasSuchOccurrence = () => sql<boolean>`exists (
    select 1 from "scheduleOccurrences" as occurrence
    where "workOrderId" = "workOrders".id and ${sql.join(ofOccurrence, sql` and `)}
  )`;
  return [
    ...within('createdAt', filter.createdSince, filter.createdBefore),
    ...within('completedAt', filter.completedSince, filter.completedBefore),
    ...whether(wasOnTime, filter.onTime),
    ...whether(sql`"startedAt" is not null`, filter.started),
    ...whether(sql`"assetId" is not null`, filter.hasAsset),
    ...(ofOccurrence.length > 0 ? [hasSuchOccurrence()] : []),
  ];
}
