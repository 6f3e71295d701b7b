import {
  type NewWorkOrder,
  type WorkOrderDetail,
  workOrderDetailSchema,
} from '@domain/api/work-orders';
import { useState } from 'react';
import { expectApiError } from '../../../api/ApiError';
import { useCreateWorkOrder, useEditWorkOrder } from '../../../api/workOrders';
import { useChangedFields } from '../../../hooks/useChangedFields';
import { useCreateOnce } from '../../../hooks/useCreateOnce';

/** Creates an order, or sends the fields that differ from the one the form was opened with. */
export function useSaveOrder(order: WorkOrderDetail | undefined) {
  const [create] = useCreateWorkOrder();
  const [edit] = useEditWorkOrder();
  const createOnce = useCreateOnce<NewWorkOrder, WorkOrderDetail>(create, (changes, { version }) =>
    edit({ ...changes, version }),
  );
  const [opened] = useState(order);
  const [newerVersion, setNewerVersion] = useState<number>();
  const changedFields = useChangedFields<NewWorkOrder>();

  async function save(values: NewWorkOrder): Promise<WorkOrderDetail> {
    if (!opened) {
      return createOnce(values);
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
