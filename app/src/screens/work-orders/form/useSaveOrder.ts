import {
  type NewWorkOrder,
  type WorkOrderDetail,
  workOrderDetailSchema,
} from '@domain/api/work-orders';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { expectApiError } from '../../../api/ApiError';
import { useCreateWorkOrder, useEditWorkOrder } from '../../../api/workOrders';
import { newId } from '../../../services/newId';

const changesTo = (order: WorkOrderDetail, values: NewWorkOrder) =>
  pickBy(values, (value, name) => value !== order[name]);

/** Creates an order, or sends the fields that differ from the one the form was opened with. */
export function useSaveOrder(order: WorkOrderDetail | undefined) {
  const [create] = useCreateWorkOrder();
  const [edit] = useEditWorkOrder();
  const [id] = useState(newId);
  const [opened] = useState(order);
  const [newerVersion, setNewerVersion] = useState<number>();

  async function save(values: NewWorkOrder): Promise<WorkOrderDetail> {
    if (!opened) {
      // After a lost reply, the server answers with the order as it was first sent.
      const created = await create({ ...values, id });
      const changes = changesTo(created, values);
      return Object.keys(changes).length > 0
        ? edit({ ...changes, id, version: created.version })
        : created;
    }
    try {
      return await edit({
        ...changesTo(opened, values),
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
