import type { NewAnswer, OrderStep } from '@domain/api/checklists';
import { instant } from '@domain/api/fields';
import {
  type WorkOrder,
  type WorkOrderDetail,
  workOrderDetailSchema,
} from '@domain/api/work-orders';
import { adoptOrder } from '../../../api/workOrders';
import { joinFacts } from '../../../utils';
import { defineKind } from '../defineKind';
import { orderLane, orderSubject } from './orderEvent';

interface StepAnswer {
  order: Pick<WorkOrder, 'id' | 'number' | 'title'>;
  label: string;
  /** Not in what 0.1.0 queued. */
  kind?: OrderStep['kind'];
  answer: Pick<NewAnswer, 'stepId' | 'value' | 'note'>;
}

/** Shares its order's lane, so that it arrives before the Complete that depends on it. */
export const stepAnswer = defineKind<StepAnswer, WorkOrderDetail>({
  name: 'stepAnswer',
  lane: ({ order }) => orderLane(order.id),
  request: ({ id, createdAt, payload: { order, answer } }) => ({
    method: 'POST',
    path: `/work-orders/${order.id}/answers`,
    body: { ...answer, id, deviceAt: instant.encode(createdAt) },
  }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],

  describe: ({ order, label, kind, answer: { value, note } }, t) => ({
    title: t('checklists.order.queued', { label }),
    subject: orderSubject(order),
    text: joinFacts(
      kind === 'pass_fail' &&
        value !== null &&
        t(`checklists.order.verdict.${value ? 'pass' : 'fail'}`),
      typeof value !== 'boolean' && value?.toString(),
      note,
    ),
  }),

  onSent: adoptOrder,
});
