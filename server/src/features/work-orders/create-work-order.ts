import type { NewWorkOrder, WorkOrderDetail } from '@domain/api/work-orders';
import { createOnce, type Created } from '../../platform/create-once';
import type { MemberChange } from '../../platform/scope';
import { checkAssignment, checkPlace } from './check-order-fields';
import { describeWorkOrder } from './describe-work-order';
import { openWorkOrder } from './open-work-order';
import { checkChecklist } from './order-checklist';

export function createWorkOrder(
  change: MemberChange,
  fields: NewWorkOrder,
): Promise<Created<WorkOrderDetail>> {
  return createOnce(change, 'workOrders', fields.id, {
    async create(id) {
      const place = await checkPlace(change, fields);
      await checkAssignment(change, fields);
      await checkChecklist(change, fields);
      await openWorkOrder(change, {
        ...fields,
        ...place,
        id,
        source: 'manual',
        creator: change.caller,
      });
    },
    read: id => describeWorkOrder(change, id),
  });
}
