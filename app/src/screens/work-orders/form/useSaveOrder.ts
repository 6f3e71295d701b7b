import {
  type NewWorkOrder,
  newWorkOrderSchema,
  type WorkOrderDetail,
  workOrderDetailSchema,
} from '@domain/api/work-orders';
import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { expectApiError } from '../../../api/ApiError';
import { useCreateWorkOrder, useEditWorkOrder } from '../../../api/workOrders';
import { useChangedFields } from '../../../hooks/useChangedFields';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import type { Shown } from '../../../hooks/useWorkOrders';

const editable = (order: WorkOrderDetail) => pick(order, newWorkOrderSchema.keyof().options);

/** Creates an order, or sends the fields that differ from the one the form was opened with. */
export function useSaveOrder(order: Shown<WorkOrderDetail> | undefined) {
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
    // The member's own moves, which the form opened on, raise the version as they are sent.
    const isSame = opened.isPending && order && isEqual(editable(order), editable(opened));
    try {
      return await edit({
        ...changedFields(values, opened),
        id: opened.id,
        version: newerVersion ?? (isSame ? order : opened).version,
      });
    } catch (error) {
      const { data: current } = workOrderDetailSchema.safeParse(expectApiError(error).current);
      setNewerVersion(current?.version ?? newerVersion);
      throw error;
    }
  }

  return { save, wasOvertaken: newerVersion !== undefined };
}
