import { setupSteps, type Overview } from '@domain/api/overview';
import { can } from '@domain/permissions';
import { liveStatuses } from '@domain/vocabulary';
import { differenceBy } from 'es-toolkit';
import type { MemberView, View } from '../../platform/scope';
import { shareReads } from '../../platform/share-reads';
import { alertCount } from '../../store/queries/alerts';
import {
  findLatestMove,
  selectMemberStanding,
  selectNextDue,
} from '../../store/queries/member-standing';
import { selectSetupProgress } from '../../store/queries/setup-progress';
import { countLiveOrders } from '../../store/queries/work-order-list';
import { matchOrders } from '../../store/queries/work-order-matches';
import { lastOrderNumber } from '../../store/queries/work-orders';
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
  // One that ends between the two reads is in both.
  return [...differenceBy(items, ended, alert => alert.id), ...ended];
}

/** The same for every member, and after a change all their phones ask for it at once. */
const describeOrganization = shareReads(async view => {
  const { db, orgId, now } = view;
  const live = await matchOrders(db, orgId, { status: [...liveStatuses] }, now);
  const [{ lastNumber, ...counts }, alerts] = await Promise.all([
    countLiveOrders(db, live, now, {
      activeAlerts: alertCount(db, orgId, { active: true }),
      lastNumber: lastOrderNumber(orgId),
    }),
    latestAlerts(view),
  ]);
  return { counts, alerts, hasOrders: lastNumber > 0 };
});

/**
 * A phone adjusts the counts by each of its moves that is not named, so the names must fit the
 * shared counts too. If the caller has made a move in between, both are read again.
 */
async function describeCounts(
  view: MemberView,
): Promise<Omit<Overview, 'nextDue' | 'nextSetupStep'>> {
  const { db, caller } = view;
  const { moveIds, ...ownCounts } = await selectMemberStanding(db, caller.id, MOVES_NAMED);
  const shared = await describeOrganization(view);
  const latest = await findLatestMove(db, caller.id);
  if (latest && !moveIds.includes(latest.id)) return describeCounts(view);
  return { ...shared, counts: { ...shared.counts, ...ownCounts }, countedEventIds: moveIds };
}

async function findNextSetupStep({ db, caller }: MemberView): Promise<Overview['nextSetupStep']> {
  if (!can(caller.role, 'manageRules')) return null;
  const has = await selectSetupProgress(db, caller);
  return setupSteps.find(step => !has[step]) ?? null;
}

export async function describeOverview(view: MemberView): Promise<Overview> {
  const [counted, nextDue, nextSetupStep] = await Promise.all([
    describeCounts(view),
    selectNextDue(view.db, view.caller.id, ORDERS_SHOWN),
    findNextSetupStep(view),
  ]);
  return { ...counted, nextDue, nextSetupStep };
}
