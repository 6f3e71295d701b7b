import { workOrderDetailSchema, type Trigger, type WorkOrderDetail } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import type { FieldChange } from '@domain/field-changes';
import { breaches } from '@domain/rules/condition';
import { notFound, Refusal } from '../../platform/refusal';
import type { MemberView, View } from '../../platform/scope';
import { findFollowedOrder, selectOrderSteps } from '../../store/queries/checklists';
import { selectPhotos } from '../../store/queries/photos';
import {
  findLatestAlert,
  getSensorNow,
  selectTimeline,
} from '../../store/queries/work-order-detail';
import { findOrderFor, type NamedOrder } from '../../store/queries/work-orders';

export type CallersOrder = NamedOrder & Pick<WorkOrderDetail, 'createdByName' | 'isInTeam'>;

export async function requireOrder({ db, caller }: MemberView, id: string): Promise<CallersOrder> {
  const order = await findOrderFor(db, caller, id);
  if (!order) throw notFound();
  return { ...order, isInTeam: order.sharedTeamId !== null };
}

function triggerOf({ trigger }: NamedOrder): Trigger | null {
  return trigger === null ? null : (JSON.parse(trigger) as Trigger);
}

/** A reading's instant is its id. */
export function withReadingId<Order extends NamedOrder>(
  order: Order,
): Order & Pick<WorkOrderDetail, 'readingId'> {
  return { ...order, readingId: triggerOf(order)?.recordedAt ?? null };
}

async function describeEvidence(
  { db }: View,
  order: NamedOrder,
): Promise<Pick<WorkOrderDetail, 'trigger' | 'sensor' | 'alert'>> {
  const trigger = triggerOf(order);
  if (!trigger || !order.sensorId) return { trigger: null, sensor: null, alert: null };
  const sensor = await getSensorNow(db, order.sensorId);
  const alert = await findLatestAlert(db, order.id);
  return {
    trigger,
    sensor: {
      ...sensor,
      reportsOnChange: Boolean(sensor.reportsOnChange),
      isBreaching: sensor.lastValue !== null && breaches(trigger, sensor.lastValue),
    },
    alert: alert ? { ...alert, late: Boolean(alert.late) } : null,
  };
}

export async function describeWorkOrder(view: MemberView, id: string): Promise<WorkOrderDetail> {
  const order = await requireOrder(view, id);
  const [events, evidence, steps, followUpOf = null, photos] = await Promise.all([
    selectTimeline(view.db, id),
    describeEvidence(view, order),
    selectOrderSteps(view.db, order),
    findFollowedOrder(view.db, id),
    selectPhotos(view.db, id),
  ]);
  return {
    ...withReadingId(order),
    ...evidence,
    steps,
    followUpOf,
    photos,
    minutesWorked: Math.floor(order.timeWorked / MINUTE),
    events: events.map(event => ({
      ...event,
      changes: JSON.parse(event.changes ?? '[]') as FieldChange[],
    })),
  };
}

/** The refusal of a change that was made from an earlier state of the order. */
export async function conflictOver(view: MemberView, { id }: NamedOrder): Promise<Refusal> {
  const current = workOrderDetailSchema.encode(await describeWorkOrder(view, id));
  return new Refusal(409, 'conflict', 'Changed by someone else', { current });
}
