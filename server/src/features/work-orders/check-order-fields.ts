import type { NewWorkOrder } from '@domain/api/work-orders';
import { isLive } from '@domain/work-orders/moves';
import { isInChargeOf } from '@domain/work-orders/rights';
import { requireWorkingTeam } from '../../platform/archiving';
import { requireReferenced } from '../../platform/ownership';
import { forbidden, invalid } from '../../platform/refusal';
import type { Caller, View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { findActiveTeamMember } from '../../store/queries/assignment';

type Place = Pick<Row<'workOrders'>, 'assetId' | 'siteId'>;
export type Assignment = Pick<Row<'workOrders'>, 'teamId' | 'assigneeId'>;

export function requireInCharge(caller: Caller, order: Row<'workOrders'>): void {
  if (!isInChargeOf(caller, order)) throw forbidden('This order is not assigned to you.');
}

export function requireEditable(caller: Caller, order: Row<'workOrders'>): void {
  requireInCharge(caller, order);
  if (!isLive(order.status)) {
    throw invalid({ status: `A ${order.status} order can't be changed` }, 'order_final');
  }
}

/** Where an order is once the given fields are applied. It may stay somewhere since archived. */
export async function checkPlace(
  view: View,
  given: Pick<NewWorkOrder, keyof Place>,
  before: Place = { assetId: null, siteId: null },
): Promise<Place> {
  const { assetId = before.assetId, siteId = before.siteId } = given;
  const site = given.siteId && (await requireReferenced(view, 'sites', given.siteId, 'siteId'));
  if (!assetId) {
    if (site && site.archivedAt && siteId !== before.siteId) {
      throw invalid({ siteId: 'This site is archived' });
    }
    return { assetId, siteId };
  }
  if (assetId === before.assetId) return { assetId, siteId: before.siteId };
  const asset = await requireReferenced(view, 'assets', assetId, 'assetId');
  if (asset.archivedAt) throw invalid({ assetId: 'This asset is archived' });
  return { assetId, siteId: asset.siteId };
}

export async function checkAssignment(
  view: View,
  { teamId, assigneeId }: Partial<Assignment>,
): Promise<void> {
  if (teamId) await requireWorkingTeam(view, teamId);
  if (!assigneeId) return;
  if (!teamId) throw invalid({ teamId: "Choose the assignee's team" });
  if (!(await findActiveTeamMember(view.db, teamId, assigneeId))) {
    throw invalid({ assigneeId: 'Not an active member of this team' });
  }
}
