import { can } from '@domain/permissions';
import { orderRights } from '@domain/work-orders/rights';
import { forbidden } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import { getNamedOrder } from '../../store/queries/work-orders';
import { notifyEach } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
import { checkAssignment, requireEditable, type Assignment } from './check-order-fields';
import { conflictOver, type CallersOrder } from './describe-work-order';
import { needsAssignee, noLongerYours, nowYours } from './order-messages';
import { reviseOrder, type TimelineEntry } from './timeline';

async function requireRightToAssign(
  change: MemberChange,
  order: CallersOrder,
  { teamId, assigneeId }: Assignment,
): Promise<void> {
  const { caller } = change;
  const rights = orderRights(caller, order);
  const isTaking = order.isInTeam && teamId === order.teamId && assigneeId === caller.id;
  if (isTaking && rights.canTake) return;
  if (isTaking && !rights.canEdit) throw await conflictOver(change, order);
  requireEditable(caller, order);
  if (teamId !== order.teamId && !rights.canChangeTeam) {
    throw forbidden('Ask a Manager to move this order to another team.');
  }
}

export async function assignWorkOrder(
  change: MemberChange,
  order: CallersOrder,
  { teamId, assigneeId, id, deviceAt }: Assignment & Pick<TimelineEntry, 'id' | 'deviceAt'>,
): Promise<void> {
  const { caller } = change;
  const assignment = { teamId, assigneeId };
  await requireRightToAssign(change, order, assignment);
  await checkAssignment(change, assignment);
  await reviseOrder(change, order, assignment, { ...assignment, type: 'assigned', id, deviceAt });
  if (assigneeId === order.assigneeId) return;

  const assigned = await getNamedOrder(change.db, order.id);
  const isHandedBack = !assigneeId && !can(caller.role, 'manageOrders');
  await notifyEach(change, [
    [[assigneeId], nowYours(assigned, caller.displayName)],
    [[order.assigneeId], noLongerYours(assigned, caller.displayName)],
    [
      isHandedBack ? await teamManagers(change, [teamId]) : [],
      needsAssignee(assigned, `${caller.displayName} handed it back.`),
    ],
  ]);
}
