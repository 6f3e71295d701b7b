import { setupSteps, type Overview } from '@domain/api/overview';
import { can } from '@domain/permissions';
import { liveStatuses } from '@domain/vocabulary';
import type { MemberView, View } from '../../platform/scope';
import { countUnread } from '../../store/queries/notifications';
import { selectSetupProgress } from '../../store/queries/setup-progress';
import { selectLatestPhoneMoveIds } from '../../store/queries/work-order-detail';
import { countOrders, selectOrderPage } from '../../store/queries/work-order-list';
import { matchOrders, onlyOverdue } from '../../store/queries/work-order-matches';
import { listAlerts } from '../alerts/list-alerts';

const ALERTS_SHOWN = 3;
const ORDERS_SHOWN = 5;
/** A phone sends a change again within seconds of losing its reply, so few can come between. */
const MOVES_NAMED = 50;

/** Active alerts come first, so that newer ones that have ended never push them off the screen. */
async function latestAlerts(view: View): Promise<{ alerts: Overview['alerts']; active: number }> {
  const { items, total = 0 } = await listAlerts(view, { active: true, limit: ALERTS_SHOWN });
  const limit = ALERTS_SHOWN - items.length;
  const ended = limit > 0 ? (await listAlerts(view, { active: false, limit })).items : [];
  return { alerts: [...items, ...ended], active: total };
}

export async function describeOverview(view: MemberView): Promise<Overview> {
  const { db, orgId, now, caller } = view;
  const status = [...liveStatuses];
  const live = await matchOrders(db, orgId, { status }, now);
  const mine = await matchOrders(db, orgId, { status, assigneeId: [caller.id] }, now);
  const [open, overdue, assignedToMe, countedEventIds, unread, nextDue, { alerts, active }, has] =
    await Promise.all([
      countOrders(db, live),
      countOrders(db, onlyOverdue(live, now)),
      countOrders(db, mine),
      selectLatestPhoneMoveIds(db, caller.id, MOVES_NAMED),
      countUnread(db, caller.id),
      selectOrderPage(db, mine, { sort: 'due', limit: ORDERS_SHOWN }),
      latestAlerts(view),
      selectSetupProgress(db, caller),
    ]);
  const stepsLeft = can(caller.role, 'manageRules') ? setupSteps.filter(step => !has[step]) : [];
  return {
    counts: { open, overdue, assignedToMe, activeAlerts: active, unread },
    countedEventIds,
    alerts,
    nextDue: nextDue.items,
    hasOrders: Boolean(has.order),
    nextSetupStep: stepsLeft[0] ?? null,
  };
}
