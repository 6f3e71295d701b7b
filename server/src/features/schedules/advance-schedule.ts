import { HOUR } from '@domain/durations';
import { dueAtFor } from '@domain/rules/timing';
import { pick, range } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { selectLatestReadings } from '../../store/queries/reading-history';
import type { NamedSchedule } from '../../store/queries/schedules';
import { updateRow } from '../../store/rows';
import { openOccurrence, recordMissed, takeBackMissed, type Progress } from './occurrences';
import {
  countedSoFar,
  followCompletion,
  hasLiveOrder,
  isRunning,
  resumingTurn,
  seriesOf,
} from './plan';
import type { Series } from './series';

/** A counter that leaps further than this has been replaced, or has sent a wrong value. */
const MOST_MISSED_IN_A_LEAP = 100;

/** Less than what `countedSoFar` rounds away. */
const FLOAT_NOISE = 1e-4;

const asleep = { nextDueAt: null, wakeAt: null, wakeSensorKey: null, wakeAtTotal: null };

function rest({ now }: Change, schedule: NamedSchedule): Progress {
  // Nothing tells a schedule that its asset has been restored, so it looks again.
  const awaitsItsPlace = schedule.enabled === 1 && schedule.archivedAt === null;
  return {
    turn: resumingTurn(schedule, now),
    ...(awaitsItsPlace && { nextDueAt: schedule.nextDueAt, wakeAt: now + HOUR }),
  };
}

async function followSeries(
  change: Change,
  schedule: NamedSchedule,
  series: Series,
): Promise<Progress> {
  const { now } = change;
  const { leadDays } = schedule;
  const isBusy = hasLiveOrder(schedule);
  const isLastOwed = await takeBackMissed(change, schedule, series.dueAt(schedule.turn - 1));
  const first = schedule.turn - (isLastOwed ? 1 : 0);

  // Of the times that have passed, the latest can still get an order, unless one is live.
  const current = Math.max(first, series.firstTurnAfter(now) - (isBusy ? 0 : 1));
  const passed = range(first, current).map(turn => series.dueAt(turn));
  const missed = await recordMissed(change, schedule, passed);
  const opens = !isBusy && series.opensAt(current, leadDays) <= now;
  const opened = opens && (await openOccurrence(change, schedule, series.dueAt(current)));

  // Behind a live order an occurrence waits until it is due. Finishing the order wakes it sooner.
  const turn = opens ? current + 1 : current;
  const nextDueAt = series.dueAt(turn);
  const wakeAt = isBusy || opens ? nextDueAt : series.opensAt(turn, leadDays);
  return { ...missed, ...opened, turn, nextDueAt, wakeAt };
}

/**
 * For a sensor that had not reported when its schedule was saved. What an import or a backlog then
 * brings from before that time is no part of the count.
 */
async function firstCount(
  { db }: Change,
  { sensorKey, firstReadingAt, createdAt }: NamedSchedule,
): Promise<number> {
  const lastReadingAt = Math.max(firstReadingAt ?? 0, createdAt);
  const history = { key: sensorKey ?? 0, firstReadingAt, lastReadingAt };
  const [start] = await selectLatestReadings(db, history, { count: 1 });
  return start?.value ?? Infinity;
}

async function followCounter(change: Change, schedule: NamedSchedule): Promise<Progress> {
  const { every, priority, sensorKey: wakeSensorKey, sensorTotal } = schedule;
  if (sensorTotal === null) return { wakeSensorKey, wakeAtTotal: 0 };
  const baseline = schedule.baseline ?? Math.min(await firstCount(change, schedule), sensorTotal);
  const run = countedSoFar({ ...schedule, baseline });
  const reached = Math.floor(run / every);

  const opens = reached > 0 && !hasLiveOrder(schedule);
  const passed = range(Math.min(reached - (opens ? 1 : 0), MOST_MISSED_IN_A_LEAP));
  const missed = await recordMissed(change, schedule, passed.fill(change.now));
  const opened = opens && (await openOccurrence(change, schedule, dueAtFor(priority, change.now)));

  const counted = run % every;
  const wakeAtTotal = sensorTotal + every - counted - FLOAT_NOISE;
  return { ...missed, ...opened, counted, baseline: sensorTotal, wakeSensorKey, wakeAtTotal };
}

/** Does whatever is due, and notes when to look again. With nothing due it is harmless. */
export async function advanceSchedule(change: Change, stored: NamedSchedule): Promise<void> {
  const schedule = followCompletion(stored);
  const series = seriesOf(schedule);
  const follow = (): Promise<Progress> =>
    series ? followSeries(change, schedule, series) : followCounter(change, schedule);
  await updateRow(change.db, 'schedules', schedule.id, {
    ...pick(schedule, ['turn', 'restartedAt', 'followedCompletionAt', 'counted', 'baseline']),
    ...asleep,
    ...(isRunning(schedule) ? await follow() : rest(change, schedule)),
  });
  change.announce({ type: 'changed', resource: 'schedules' });
}
