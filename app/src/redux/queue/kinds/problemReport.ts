import type { Asset } from '@domain/api/assets';
import { instant } from '@domain/api/fields';
import type { Problem } from '@domain/api/problems';
import { type WorkOrderDetail, workOrderDetailSchema } from '@domain/api/work-orders';
import { compact } from 'es-toolkit';
import { defineKind } from '../defineKind';
import { photoLane } from './orderPhoto';

interface ProblemReport {
  /** Of the order that it will open. */
  orderId: string;
  asset: Pick<Asset, 'id' | 'name'>;
  problem: Problem;
}

/** Leads the lane of its photos, which need its order to exist. */
export const problemReport = defineKind<ProblemReport, WorkOrderDetail>({
  name: 'problemReport',
  lane: photoLane,
  request: ({ createdAt, payload: { orderId, asset, problem } }) => ({
    method: 'POST',
    path: `/assets/${asset.id}/problems`,
    body: { ...problem, id: orderId, deviceAt: instant.encode(createdAt) },
  }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],

  describe: ({ asset, problem }, t) => ({
    title: t('problems.one'),
    subject: asset.name,
    text: compact([problem.title, problem.description]).join('\n'),
  }),
});
