import type { Page, PageQuery } from '@domain/api/paging';
import type { Occurrence, Schedule, SchedulePage, ScheduleQuery } from '@domain/api/schedules';
import { isOverdue } from '@domain/work-orders/moves';
import { requireOwned } from '../../platform/ownership';
import { notFound } from '../../platform/refusal';
import type { View } from '../../platform/scope';
import {
  countSchedules,
  findSchedule,
  selectOccurrencePage,
  selectSchedulePage,
  type NamedSchedule,
} from '../../store/queries/schedules';
import { countedSoFar, followCompletion, isRunning, upcomingTimes } from './plan';

export function describeSchedule(schedule: NamedSchedule, now: number): Schedule {
  const { orderStatus: status, orderDueAt: dueAt } = schedule;
  return {
    ...schedule,
    assetId: schedule.placeAssetId,
    siteId: schedule.placeSiteId,
    enabled: schedule.enabled === 1,
    overdueSince: status && isOverdue({ status, dueAt }, now) ? dueAt : null,
    counted: countedSoFar(schedule),
    upcoming: isRunning(schedule) ? upcomingTimes(followCompletion(schedule), now) : [],
  };
}

export async function requireSchedule({ db, orgId }: View, id: string): Promise<NamedSchedule> {
  const schedule = await findSchedule(db, orgId, id);
  if (!schedule) throw notFound();
  return schedule;
}

export async function readSchedule(view: View, id: string): Promise<Schedule> {
  return describeSchedule(await requireSchedule(view, id), view.now);
}

export async function listSchedules(
  { db, orgId, now }: View,
  query: ScheduleQuery,
): Promise<SchedulePage> {
  const [page, summary] = await Promise.all([
    selectSchedulePage(db, orgId, query),
    query.cursor ? undefined : countSchedules(db, orgId, query),
  ]);
  return { ...page, items: page.items.map(schedule => describeSchedule(schedule, now)), summary };
}

export async function listOccurrences(
  view: View,
  id: string,
  query: PageQuery,
): Promise<Page<Occurrence>> {
  await requireOwned(view, 'schedules', id);
  return selectOccurrencePage(view.db, id, query);
}
