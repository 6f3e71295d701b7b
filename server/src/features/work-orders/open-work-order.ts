import type { Trigger } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import { foldCase } from '@domain/fold-case';
import { can } from '@domain/permissions';
import type { OrderSource, Priority } from '@domain/vocabulary';
import { randomUUID } from 'node:crypto';
import type { Caller, Change } from '../../platform/scope';
import { insertOrder, type NamedOrder } from '../../store/queries/work-orders';
import { notify, notifyEach, type AnyChange } from '../notifications/notify';
import { teamManagers } from '../notifications/recipients';
import { copyChecklist } from './order-checklist';
import {
  alertForAssignee,
  alertForManagers,
  needsAssignee,
  nowYours,
  type AlertWording,
} from './order-messages';
import { addToTimelines, type OrderColumns } from './timeline';

type Details = Pick<
  OrderColumns,
  | 'id'
  | 'description'
  | 'siteId'
  | 'assetId'
  | 'teamId'
  | 'assigneeId'
  | 'dueAt'
  | 'ruleId'
  | 'sensorId'
  | 'checklistId'
>;

interface Opening extends Details {
  title: string;
  priority: Priority;
  source: OrderSource;
  /** Absent when the server opens the order by itself. */
  creator?: Caller;
  /** When the creator asked for it, if their phone had to wait for a connection. */
  deviceAt?: number;
  /** Told to the Managers of an unassigned order, even if one of them is its creator. */
  cause?: string;
  trigger?: Trigger;
  alert?: AlertWording;
  /** Applies to an urgent order only. */
  escalateAfterMinutes?: number | null;
}

async function announceOpening(
  change: AnyChange,
  order: NamedOrder,
  { alert, cause }: Pick<Opening, 'alert' | 'cause'>,
): Promise<void> {
  const { caller } = change;
  if (alert) {
    await notifyEach(change, [
      [[order.assigneeId], alertForAssignee(order, alert)],
      [await teamManagers(change, [order.teamId]), alertForManagers(order, alert)],
    ]);
  } else if (order.assigneeId) {
    await notify(change, [order.assigneeId], nowYours(order, caller?.displayName));
  } else if (cause || !caller || !can(caller.role, 'manageOrders')) {
    const managers = await teamManagers(change, [order.teamId]);
    await notify(change, managers, needsAssignee(order, cause ?? 'It has just been opened.'));
  }
}

/** Numbers an order, starts its timeline and tells those concerned. Its ids must be checked. */
export async function openWorkOrder(
  change: Change,
  { creator, deviceAt, cause, trigger, alert, escalateAfterMinutes = null, ...fields }: Opening,
): Promise<NamedOrder> {
  const { db, orgId, now } = change;
  const escalates = fields.priority === 'urgent' && escalateAfterMinutes !== null;
  const order = await insertOrder(db, {
    ...fields,
    id: fields.id ?? randomUUID(),
    orgId,
    version: 1,
    status: 'open',
    foldedTitle: foldCase(fields.title),
    description: fields.description ?? '',
    trigger: trigger && JSON.stringify(trigger),
    createdBy: creator?.id,
    createdAt: now,
    ...(escalates && { escalateAt: now + escalateAfterMinutes * MINUTE, escalateTo: 'managers' }),
  });

  const { id: workOrderId, teamId, assigneeId } = order;
  await addToTimelines(change, order.createdBy, [
    { workOrderId, type: 'created', deviceAt },
    ...(teamId ? [{ workOrderId, type: 'assigned' as const, teamId, assigneeId }] : []),
  ]);
  if (order.checklistId) await copyChecklist(change, workOrderId, order.checklistId);
  await announceOpening({ ...change, caller: creator }, order, { alert, cause });
  return order;
}
