import { instant } from '@domain/api/fields';
import type { WorkOrderDetail, WorkOrderEdit } from '@domain/api/work-orders';
import { changedFields } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import { pick } from 'es-toolkit';
import type { MemberChange } from '../../platform/scope';
import { updateRow } from '../../store/rows';
import { assignWorkOrder } from './assign-work-order';
import { checkPlace, requireEditable } from './check-order-fields';
import {
  conflictOver,
  describeWorkOrder,
  requireOrder,
  type CallersOrder,
} from './describe-work-order';
import { replaceChecklist } from './order-checklist';
import { reviseOrder } from './timeline';

/** The timeline keeps names in place of ids, so that it reads the same after a rename. */
function asRecorded(order: CallersOrder): Record<string, string | null> {
  return {
    title: order.title,
    description: order.description,
    priority: order.priority,
    dueAt: instant.nullable().encode(order.dueAt),
    asset: order.assetName,
    site: order.siteName,
    checklist: order.checklistName,
  };
}

async function editDetails(
  change: MemberChange,
  order: CallersOrder,
  edit: WorkOrderEdit,
): Promise<void> {
  const columns = {
    ...pick(edit, ['title', 'description', 'priority', 'dueAt']),
    ...(await checkPlace(change, edit, order)),
  };
  const { checklistId = order.checklistId } = edit;
  if (checklistId !== order.checklistId) await replaceChecklist(change, order, checklistId);
  else if (changedFields({ ...order }, columns).length === 0) return;
  await updateRow(change.db, 'workOrders', order.id, columns);
  const edited = await requireOrder(change, order.id);
  const changes = JSON.stringify(changedFields(asRecorded(order), asRecorded(edited)));
  const foldedTitle = foldCase(edited.title);
  await reviseOrder(change, order, { foldedTitle }, { type: 'edited', changes });
}

export async function editWorkOrder(
  change: MemberChange,
  id: string,
  edit: WorkOrderEdit,
): Promise<WorkOrderDetail> {
  const order = await requireOrder(change, id);
  if (edit.version !== order.version) throw await conflictOver(change, order);
  requireEditable(change.caller, order);

  await editDetails(change, order, edit);
  const { teamId = order.teamId, assigneeId = order.assigneeId } = edit;
  if (teamId !== order.teamId || assigneeId !== order.assigneeId) {
    await assignWorkOrder(change, await requireOrder(change, id), { teamId, assigneeId });
  }
  return describeWorkOrder(change, id);
}
