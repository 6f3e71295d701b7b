import type { Trigger } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import { foldCase } from '@domain/fold-case';
import { can } from '@domain/permissions';
import type { OrderSource, Priority } from '@domain/vocabulary';
import { omit, zip } from 'es-toolkit';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Caller, Change } from '../../platform/scope';
import { insertOrders, type NamedOrder, type NewOrder } from '../../store/queries/work-orders';
import { notifyOfEvents, type Delivery } from '../notifications/notify';
import { managerFinder, type ManagerFinder } from '../notifications/recipients';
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

export interface Opening extends Details {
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

function toRow({ now }: Change, opening: Opening): NewOrder {
  const { creator, trigger, escalateAfterMinutes = null, ...fields } = opening;
  const escalates = fields.priority === 'urgent' && escalateAfterMinutes !== null;
  return {
    ...omit(fields, ['deviceAt', 'cause', 'alert']),
    id: fields.id ?? randomUUID(),
    version: 1,
    status: 'open',
    foldedTitle: foldCase(fields.title),
    description: fields.description ?? '',
    trigger: trigger && JSON.stringify(trigger),
    createdBy: creator?.id,
    createdAt: now,
    ...(escalates && { escalateAt: now + escalateAfterMinutes * MINUTE, escalateTo: 'managers' }),
  };
}

async function wordOpening(
  order: NamedOrder,
  { alert, cause, creator }: Opening,
  managersOf: ManagerFinder,
): Promise<Delivery[]> {
  if (alert) {
    return [
      [[order.assigneeId], alertForAssignee(order, alert)],
      [await managersOf([order.teamId]), alertForManagers(order, alert)],
    ];
  }
  if (order.assigneeId) return [[[order.assigneeId], nowYours(order, creator?.displayName)]];
  if (!cause && creator && can(creator.role, 'manageOrders')) return [];
  const message = needsAssignee(order, cause ?? 'It has just been opened.');
  return [[await managersOf([order.teamId]), message]];
}

/**
 * Numbers orders, starts their timelines and tells those concerned. Their
 * ids must be checked, and they all have the same creator.
 */
export async function openWorkOrders(change: Change, openings: Opening[]): Promise<NamedOrder[]> {
  const [first] = openings;
  if (!first) return [];
  const rows = openings.map(opening => toRow(change, opening));
  const orders = await insertOrders(change.db, change.orgId, rows);
  const opened = zip(orders, openings);

  await addToTimelines(
    change,
    first.creator?.id ?? null,
    opened.flatMap(([{ id: workOrderId, teamId, assigneeId }, { deviceAt }]) => [
      { workOrderId, type: 'created' as const, deviceAt },
      ...(teamId ? [{ workOrderId, type: 'assigned' as const, teamId, assigneeId }] : []),
    ]),
  );

  const managersOf = managerFinder(change);
  const news = [];
  for (const [order, opening] of opened) {
    if (order.checklistId) await copyChecklist(change, order.id, order.checklistId);
    news.push(await wordOpening(order, opening, managersOf));
  }
  await notifyOfEvents({ ...change, caller: first.creator }, news);
  return orders;
}

export async function openWorkOrder(change: Change, opening: Opening): Promise<NamedOrder> {
  const [order] = await openWorkOrders(change, [opening]);
  assert(order);
  return order;
}
