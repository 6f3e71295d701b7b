import { setupSteps, type Overview } from '@domain/api/overview';
import { can } from '@domain/permissions';
import { liveStatuses } from '@domain/vocabulary';
import type { MemberView, View } from '../../platform/scope';
import { selectCounts } from '../../store/counts';
import { alertCount } from '../../store/queries/alerts';
import { notificationCount } from '../../store/queries/notifications';
import { selectSetupProgress } from '../../store/queries/setup-progress';
import { selectLatestPhoneMoveIds } from '../../store/queries/work-order-detail';
import { orderCount, selectOrderPage } from '../../store/queries/work-order-list';
import { matchOrders, onlyOverdue } from '../../store/queries/work-order-matches';
import { readAlertPage } from '../alerts/list-alerts';

const ALERTS_SHOWN = 3;
const ORDERS_SHOWN = 5;
/** A phone sends a change again within seconds of losing its reply, so few can come between. */
const MOVES_NAMED = 50;

/** Active alerts come first, so that newer ones that have ended never push them off the screen. */
async function latestAlerts(view: View): Promise<Overview['alerts']> {
  const { items } = await readAlertPage(view, { active: true, limit: ALERTS_SHOWN });
  const limit = ALERTS_SHOWN - items.length;
  const ended = limit > 0 ? (await readAlertPage(view, { active: false, limit })).items : [];
  return [...items, ...ended];
}

export async function describeOverview(view: MemberView): Promise<Overview> {
  const { db, orgId, now, caller } = view;
  const status = [...liveStatuses];
  const live = await matchOrders(db, orgId, { status }, now);
  const mine = await matchOrders(db, orgId, { status, assigneeId: [caller.id] }, now);
  const [counts, countedEventIds, nextDue, alerts, has] = await Promise.all([
    selectCounts(db, {
      open: orderCount(db, live),
      overdue: orderCount(db, onlyOverdue(live, now)),
      assignedToMe: orderCount(db, mine),
      activeAlerts: alertCount(db, orgId, { active: true }),
      unread: notificationCount(db, caller.id, true),
    }),
    selectLatestPhoneMoveIds(db, caller.id, MOVES_NAMED),
    selectOrderPage(db, mine, { sort: 'due', limit: ORDERS_SHOWN }),
    latestAlerts(view),
    selectSetupProgress(db, caller),
  ]);
  const stepsLeft = can(caller.role, 'manageRules') ? setupSteps.filter(step => !has[step]) : [];
  return {
    counts,
    countedEventIds,
    alerts,
    nextDue: nextDue.items,
    hasOrders: Boolean(has.order),
    nextSetupStep: stepsLeft[0] ?? null,
  };
}
