import { type WorkOrder, workOrderSchema } from '@domain/api/work-orders';
import { FormProvider } from 'react-hook-form';
import { isRefusal } from '../../../api/ApiError';
import { useAssignWorkOrder } from '../../../api/workOrders';
import { Button, showFailure, useSubmit, useZodForm } from '../../../components/ui';
import { useContentId } from '../../../hooks/useContentId';
import { AssignmentFields } from '../AssignmentFields';

interface Props {
  order: WorkOrder;
  submitLabel: string;
  canChangeTeam: boolean;
  onDone: () => void;
}

const assignmentSchema = workOrderSchema.pick({ teamId: true, assigneeId: true });

export function ReassignForm({ order, submitLabel, canChangeTeam, onDone }: Props) {
  const [assign] = useAssignWorkOrder();
  const form = useZodForm(assignmentSchema, { teamId: order.teamId, assigneeId: order.assigneeId });
  const idOf = useContentId();

  const { submit, isSubmitting } = useSubmit(form, async choice => {
    try {
      await assign({
        ...choice,
        id: idOf(choice),
        orderId: order.id,
        fromAssigneeId: order.assigneeId,
      });
    } catch (error) {
      if (!isRefusal(error, 409)) {
        throw error;
      }
      showFailure(error);
    }
    onDone();
  });

  return (
    <FormProvider {...form}>
      <AssignmentFields order={order} canChangeTeam={canChangeTeam} />
      <Button
        label={submitLabel}
        disabled={!form.formState.isDirty}
        loading={isSubmitting}
        onPress={submit}
      />
    </FormProvider>
  );
}
