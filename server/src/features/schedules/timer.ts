import { SECOND } from '@domain/durations';
import type { Change } from '../../platform/scope';
import { changeEachOrganization, type Timer } from '../../platform/timers';
import { findSchedule, selectDueSchedules } from '../../store/queries/schedules';
import type { Owned } from '../../store/schema/owned';
import { advanceSchedule } from './advance-schedule';

/** Thousands may fall due on a Monday morning, and readings must get their turn in between. */
const PER_TRANSACTION = 20;

async function advanceEach(change: Change, batch: Owned[]): Promise<void> {
  for (const { id } of batch) {
    const schedule = await findSchedule(change.db, change.orgId, id);
    if (schedule) await advanceSchedule(change, schedule);
  }
}

export const openScheduledOrders: Timer = {
  name: 'open scheduled orders',
  every: 5 * SECOND,
  async run(services) {
    const due = await selectDueSchedules(services.store.read, services.clock.now());
    await changeEachOrganization(services, due, advanceEach, PER_TRANSACTION);
  },
};
