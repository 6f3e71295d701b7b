import type { DueTimes, ScheduleTiming } from '@domain/api/schedules';
import type { View } from '../../platform/scope';
import { checkTiming, requirePlace } from './check-timing';
import {
  freshStart,
  noOrder,
  replan,
  resumingTurn,
  startingTurn,
  upcomingTimes,
  type Plan,
} from './plan';
import { requireSchedule } from './read-schedules';

/** The due times that saving this timing would give a new schedule, or the one with this id. */
export async function previewSchedule(
  view: View,
  given: ScheduleTiming,
  id?: string,
): Promise<DueTimes> {
  const { now } = view;
  const saved = id ? await requireSchedule(view, id) : undefined;
  const timing = checkTiming(given);
  const { timeZone } = await requirePlace(view, timing);
  const edited: Plan = { ...freshStart, ...noOrder, ...saved, ...timing, timeZone };
  const plan = saved ? replan(saved, edited, now) : { ...edited, turn: startingTurn(edited, now) };
  const turn = saved?.enabled === 0 ? resumingTurn(plan, now) : plan.turn;
  return { timeZone, upcoming: upcomingTimes({ ...plan, turn }, now) };
}
