import type { CountedOrders, ReportQuery } from '@domain/api/reports';
import { workOrderFilterSchema, type WorkOrderFilter } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import { liveStatuses, orderSources } from '@domain/vocabulary';
import { without } from 'es-toolkit';
import { requireDays, type Days } from '../../platform/days';
import { requireReferenced } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import { getOrganization } from '../../store/queries/organizations';
import { matchOrders, type OrderMatches } from '../../store/queries/work-order-matches';

/** What a report is about. Both functions confine a filter to its sites and teams. */
export interface Subject extends View {
  period: Days;
  place: Pick<ReportQuery, 'siteId' | 'teamId'>;
  match: (filter: WorkOrderFilter) => Promise<OrderMatches>;
  orders: (count: number, filter: WorkOrderFilter) => CountedOrders;
}

export const reactive: WorkOrderFilter = { source: without(orderSources, 'schedule') };
export const unfinished: WorkOrderFilter = { status: [...liveStatuses] };

export function openedIn({ since, before }: Days): WorkOrderFilter {
  return { createdSince: since, createdBefore: before };
}

export function completedIn({ since, before }: Days): WorkOrderFilter {
  return { status: ['completed'], completedSince: since, completedBefore: before };
}

export function share(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

export function meanMinutes(duration: number, count: number): number | null {
  return share(duration / MINUTE, count);
}

export async function requireSubject(view: View, query: ReportQuery): Promise<Subject> {
  const { from, to, ...place } = query;
  const { siteId = [], teamId = [] } = place;
  await Promise.all(teamId.map(id => requireReferenced(view, 'teams', id, 'teamId')));
  const [site, ...others] = await Promise.all(
    siteId.map(id => requireReferenced(view, 'sites', id, 'siteId')),
  );
  const { timeZone } =
    site && others.length === 0 ? site : await getOrganization(view.db, view.orgId);

  return {
    ...view,
    period: requireDays({ from, to }, timeZone, view.now),
    place,
    match: filter => matchOrders(view.db, view.orgId, { ...filter, ...place }, view.now),
    orders: (count, filter) => ({
      count,
      query: new URLSearchParams(workOrderFilterSchema.encode({ ...filter, ...place })).toString(),
    }),
  };
}
