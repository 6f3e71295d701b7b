import { DEFAULT_PAGE_SIZE, type Page } from '@domain/api/paging';
import { AGENDA_WEEKS, type AgendaEntry, type AgendaQuery } from '@domain/api/schedules';
import { DAY } from '@domain/durations';
import type { View } from '../../platform/scope';
import { selectSchedulesForAgenda, type NamedSchedule } from '../../store/queries/schedules';
import { followCompletion, hasLiveOrder, isRunning, seriesOf } from './plan';

type Position = Pick<AgendaEntry, 'dueAt' | 'scheduleId'>;

/** An entry that can give the one after it, so that no time beyond the page is worked out. */
type Lead = AgendaEntry & { next?: () => Lead };

function compare(a: Position, b: Position): number {
  return (
    a.dueAt - b.dueAt || Number(a.scheduleId > b.scheduleId) - Number(a.scheduleId < b.scheduleId)
  );
}

function liveOrder(schedule: NamedSchedule, after: Position): Lead[] {
  const { id: scheduleId, lastOrderId: workOrderId, orderDueAt: dueAt } = schedule;
  const isListed =
    hasLiveOrder(schedule) && dueAt !== null && compare({ dueAt, scheduleId }, after) > 0;
  return isListed ? [{ ...schedule, scheduleId, workOrderId, dueAt }] : [];
}

function planned(schedule: NamedSchedule, after: Position): Lead[] {
  const series = seriesOf(schedule);
  if (!series || !isRunning(schedule)) return [];
  const unopened = { workOrderId: null, orderNumber: null, orderStatus: null };
  const lead = (turn: number): Lead => ({
    ...schedule,
    ...unopened,
    scheduleId: schedule.id,
    dueAt: series.dueAt(turn),
    next: () => lead(turn + 1),
  });
  const turn = Math.max(schedule.turn, series.firstTurnAfter(after.dueAt - 1));
  return [lead(compare(lead(turn), after) > 0 ? turn : turn + 1)];
}

/** Scheduled work that is open or coming, soonest first. */
export async function listAgenda(
  { db, orgId, now }: View,
  query: AgendaQuery,
): Promise<Page<AgendaEntry>> {
  const { cursor = '-1', limit = DEFAULT_PAGE_SIZE, weeks = AGENDA_WEEKS } = query;
  const [time, scheduleId = ''] = cursor.split('_');
  const after = { dueAt: Number(time), scheduleId };
  const until = now + weeks * 7 * DAY;
  const schedules = await selectSchedulesForAgenda(db, orgId, query, {
    since: after.dueAt,
    count: limit + 1,
  });
  const leads = schedules
    .map(followCompletion)
    .flatMap(schedule => [...liveOrder(schedule, after), ...planned(schedule, after)]);

  const entries: AgendaEntry[] = [];
  while (entries.length <= limit) {
    const soonest = leads.sort(compare).shift();
    if (!soonest || soonest.dueAt > until) break;
    entries.push(soonest);
    if (soonest.next) leads.push(soonest.next());
  }
  const last = entries.length > limit ? entries[limit - 1] : undefined;
  return {
    items: entries.slice(0, limit),
    nextCursor: last ? `${last.dueAt}_${last.scheduleId}` : null,
  };
}
