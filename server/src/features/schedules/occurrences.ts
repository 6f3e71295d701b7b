import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Change } from '../../platform/scope';
import type { Row } from '../../store/db';
import { deleteMissedOccurrence, type NamedSchedule } from '../../store/queries/schedules';
import { insertRow, insertRows } from '../../store/rows';
import { chooseAssignee } from '../work-orders/choose-assignee';
import { openWorkOrder } from '../work-orders/open-work-order';

/** The columns of a schedule that a step has changed, for its caller to store. */
export type Progress = Partial<Row<'schedules'>>;

function occurrence(
  { id, orgId }: NamedSchedule,
  dueAt: number,
  workOrderId: string | null = null,
): Omit<Row<'scheduleOccurrences'>, 'sequence'> {
  const outcome = workOrderId ? 'opened' : 'missed';
  return { id: randomUUID(), orgId, scheduleId: id, dueAt, outcome, workOrderId };
}

export async function recordMissed(
  { db }: Change,
  schedule: NamedSchedule,
  dueTimes: number[],
): Promise<Progress> {
  const rows = dueTimes.map(dueAt => occurrence(schedule, dueAt));
  await insertRows(db, 'scheduleOccurrences', rows);
  return { lastDueAt: dueTimes.at(-1) };
}

/** An occurrence was not missed if the order in its way had been completed without signal. */
export async function takeBackMissed(
  { db }: Change,
  { id, orderDueAt, orderCompletedAt }: NamedSchedule,
  dueAt: number,
): Promise<boolean> {
  if (dueAt === orderDueAt || dueAt <= (orderCompletedAt ?? Infinity)) return false;
  return deleteMissedOccurrence(db, id, dueAt);
}

export async function openOccurrence(
  change: Change,
  schedule: NamedSchedule,
  dueAt: number,
): Promise<Progress> {
  const { assigneeId, rrCursor } = await chooseAssignee(change, schedule);
  const order = await openWorkOrder(change, {
    ...pick(schedule, ['title', 'description', 'priority', 'teamId', 'checklistId']),
    source: 'schedule',
    assetId: schedule.placeAssetId,
    siteId: schedule.placeSiteId,
    assigneeId,
    dueAt,
  });
  await insertRow(change.db, 'scheduleOccurrences', occurrence(schedule, dueAt, order.id));
  return { rrCursor, lastOrderId: order.id, lastDueAt: dueAt, followedCompletionAt: null };
}
