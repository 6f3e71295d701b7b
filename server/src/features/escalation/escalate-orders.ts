import { MINUTE, SECOND } from '@domain/durations';
import type { Change } from '../../platform/scope';
import { changeEachOrganization, type Timer } from '../../platform/timers';
import { dropAnsweredEscalations, selectDueEscalations } from '../../store/queries/escalations';
import { type NamedOrder, selectOrdersToEscalate } from '../../store/queries/work-orders';
import { updateRow } from '../../store/rows';
import { type Message, notify } from '../notifications/notify';
import { activeAdmins, teamManagers } from '../notifications/recipients';
import { about, orderMail } from '../work-orders/order-messages';

const minutes = new Intl.NumberFormat('en-GB', {
  style: 'unit',
  unit: 'minute',
  unitDisplay: 'long',
});

function unanswered(order: NamedOrder, now: number): Message {
  const wait = minutes.format(Math.floor((now - order.createdAt) / MINUTE));
  const holder = order.assigneeName ? `${order.assigneeName} has it.` : 'It has no assignee.';
  return {
    ...about(order),
    kind: 'alert',
    topic: 'escalated',
    title: `Urgent order #${order.number} is unanswered`,
    body: `Nobody has started or acknowledged “${order.title}” in ${wait}. ${holder}`,
    mail: orderMail(order, 'Unanswered'),
  };
}

async function escalateDueOrders(change: Change): Promise<void> {
  const { db, orgId, now } = change;
  await dropAnsweredEscalations(db, orgId, now);
  for (const order of await selectOrdersToEscalate(db, orgId, now)) {
    if (order.escalateTo === 'managers') {
      await notify(change, await teamManagers(change, [order.teamId]), unanswered(order, now));
      const delay = (order.escalateAt ?? now) - order.createdAt;
      const escalateAt = order.createdAt + 2 * delay;
      await updateRow(db, 'workOrders', order.id, { escalateAt, escalateTo: 'admins' });
    } else {
      await notify(change, await activeAdmins(change), unanswered(order, now));
      await updateRow(db, 'workOrders', order.id, { escalateAt: null, escalateTo: null });
    }
  }
}

/** Takes an unanswered urgent order to its team's Managers, and as long after that to the Admins. */
export const escalateOrders: Timer = {
  name: 'escalate orders',
  every: 10 * SECOND,
  async run(services) {
    const due = await selectDueEscalations(services.store.read, services.clock.now());
    await changeEachOrganization(services, due, escalateDueOrders);
  },
};
