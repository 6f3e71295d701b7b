import {
  type NewWorkOrder,
  type WorkOrderDetail,
  workOrderDetailSchema,
} from '@domain/api/work-orders';
import { useState } from 'react';
import { expectApiError } from '../../../api/ApiError';
import { useCreateWorkOrder, useEditWorkOrder } from '../../../api/workOrders';
import { useChangedFields } from '../../../hooks/useChangedFields';
import { newId } from '../../../services/newId';

/** Creates an order, or sends the fields that differ from the one the form was opened with. */
export function useSaveOrder(order: WorkOrderDetail | undefined) {
  const [create] = useCreateWorkOrder();
  const [edit] = useEditWorkOrder();
  const [id] = useState(newId);
  const [opened] = useState(order);
  const [newerVersion, setNewerVersion] = useState<number>();
  const changedFields = useChangedFields<NewWorkOrder>();

  async function save(values: NewWorkOrder): Promise<WorkOrderDetail> {
    if (!opened) {
      // After a lost reply, the server answers with the order as it was first sent.
      const created = await create({ ...values, id });
      const changes = changedFields(values, created);
      return Object.keys(changes).length > 0
        ? edit({ ...changes, id, version: created.version })
        : created;
    }
    try {
      return await edit({
        ...changedFields(values, opened),
        id: opened.id,
        version: newerVersion ?? opened.version,
      });
    } catch (error) {
      const { data: current } = workOrderDetailSchema.safeParse(expectApiError(error).current);
      setNewerVersion(current?.version ?? newerVersion);
      throw error;
    }
  }

  return { save, wasOvertaken: newerVersion !== undefined };
}
