import { DAY } from '@domain/durations';
import { bringTo, reread } from './crew';
import { listed } from './replies';

export const WEEK = 7 * DAY;

const toMinute = iso => iso.slice(0, 16);

/** A schedule with ways to watch it. Unless told otherwise it is due on Mondays from 11 January. */
export async function plan(org, fields?) {
  const { admin } = org;
  const schedule = await org.addSchedule({ firstDueAt: '2027-01-11T08:00:00Z', ...fields });
  const path = `/schedules/${schedule.id}`;
  const read = async () => (await admin.get(path)).body;
  const history = async () =>
    (await admin.get(`${path}/occurrences?limit=200`)).body.items.reverse();
  const timesOf = async outcome =>
    (await history()).filter(each => each.outcome === outcome).map(each => toMinute(each.dueAt));
  const lastOrder = async () =>
    reread(admin, { id: (await history()).findLast(each => each.workOrderId).workOrderId });

  return {
    ...schedule,
    read,
    lastOrder,
    edit: patch => admin.patch(path, patch),
    opened: () => timesOf('opened'),
    missed: () => timesOf('missed'),
    next: async (count = 1) => (await read()).upcoming.slice(0, count).map(toMinute),
    finish: async (status = 'completed') => bringTo(admin, await lastOrder(), status),
  };
}

export const passUntil = (server, time) => server.pass(Date.parse(`${time}Z`) - server.clock.now());

export const scheduledOrders = (org, field = 'title') =>
  listed(org.admin, '/work-orders?source=schedule', field);
