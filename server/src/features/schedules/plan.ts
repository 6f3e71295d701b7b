import { isLive } from '@domain/work-orders/moves';
import { range, round } from 'es-toolkit';
import type { NamedSchedule } from '../../store/queries/schedules';
import { Series } from './series';

const TIMES_SHOWN = 12;

/** Where a schedule stands before its first occurrence. */
export const freshStart = {
  turn: 0,
  restartedAt: null,
  followedCompletionAt: null,
  lastDueAt: null,
};

export const noOrder = { orderStatus: null, orderDueAt: null, orderCompletedAt: null };

/** All that decides when a schedule is due. */
export type Plan = Pick<
  NamedSchedule,
  | 'basis'
  | 'every'
  | 'unit'
  | 'firstDueAt'
  | 'timeZone'
  | keyof typeof freshStart
  | keyof typeof noOrder
>;

/** A counter has none. */
export function seriesOf({
  unit,
  firstDueAt,
  every,
  restartedAt,
  timeZone,
}: Plan): Series | undefined {
  if (unit === null || firstDueAt === null) return undefined;
  return new Series({ unit, firstDueAt, every, restartedAt, timeZone });
}

export function isRunning({ enabled, archivedAt, placeArchivedAt }: NamedSchedule): boolean {
  return enabled === 1 && archivedAt === null && placeArchivedAt === null;
}

export function hasLiveOrder({ orderStatus }: Plan): boolean {
  return orderStatus !== null && isLive(orderStatus);
}

/** Restarts the series at a completion that the timer may not have seen yet. */
export function followCompletion<Planned extends Plan>(plan: Planned): Planned {
  const { basis, orderCompletedAt: at, followedCompletionAt } = plan;
  const isNew = basis === 'completion' && at !== null && at !== followedCompletionAt;
  if (!isNew) return plan;
  const restarted = { ...plan, restartedAt: at, followedCompletionAt: at };
  return { ...restarted, turn: turnToTakeUp(restarted, at, false) };
}

/** Nothing before it counts as missed, and a day that has had its occurrence gets no second one. */
function turnToTakeUp(plan: Plan, now: number, isPastWorkOwed: boolean): number {
  const series = seriesOf(plan);
  if (!series) return 0;
  return Math.max(
    plan.lastDueAt === null ? series.firstTurn : series.firstTurnAfterDayOf(plan.lastDueAt),
    series.firstTurnAfter(now) - (isPastWorkOwed ? 1 : 0),
  );
}

/** For a timing that is new. */
export function startingTurn(plan: Plan, now: number): number {
  return turnToTakeUp(plan, now, plan.basis === 'completion' || plan.lastDueAt === null);
}

/** For a schedule that has been out of use. */
export function resumingTurn(plan: Plan, now: number): number {
  return Math.max(plan.turn, turnToTakeUp(plan, now, plan.basis === 'completion'));
}

/** Carries a schedule's progress over an edit. */
export function replan<Planned extends Plan>(before: Plan, edited: Planned, now: number): Planned {
  const plan = followCompletion(edited);
  const fields = ['basis', 'every', 'unit', 'firstDueAt'] as const;
  if (fields.every(field => plan[field] === before[field])) return plan;

  const hasLaterStart =
    plan.firstDueAt !== before.firstDueAt && (plan.firstDueAt ?? 0) > (plan.restartedAt ?? 0);
  const restartedAt = plan.basis === 'completion' && !hasLaterStart ? plan.restartedAt : null;
  return { ...plan, restartedAt, turn: startingTurn({ ...plan, restartedAt }, now) };
}

/** An order opened ahead of its time leads the list until it is finished. */
export function upcomingTimes(plan: Plan, now: number): number[] {
  const series = seriesOf(plan);
  if (!series) return [];
  const { turn, orderDueAt } = plan;
  const opened = hasLiveOrder(plan) && orderDueAt !== null && orderDueAt > now ? [orderDueAt] : [];
  const planned = range(turn, turn + TIMES_SHOWN).map(each => series.dueAt(each));
  return [...new Set([...opened, ...planned])].sort((a, b) => a - b).slice(0, TIMES_SHOWN);
}

/** How far a counter has run since its last occurrence. */
export function countedSoFar({ counted, baseline, sensorTotal }: NamedSchedule): number {
  const run = baseline === null || sensorTotal === null ? 0 : sensorTotal - baseline;
  return Math.max(0, round(counted + run, 3));
}
