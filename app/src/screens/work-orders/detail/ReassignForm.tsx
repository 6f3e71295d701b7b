import { type WorkOrder, workOrderSchema } from '@domain/api/work-orders';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../api/ApiError';
import { useAssignWorkOrder } from '../../../api/workOrders';
import { Button, Notice, showFailure, useSubmit, useZodForm } from '../../../components/ui';
import { useContentId } from '../../../hooks/useContentId';
import { useHasUnsentChanges } from '../../../hooks/useWorkOrders';
import { AssignmentFields } from '../AssignmentFields';

interface Props {
  order: WorkOrder;
  submitLabel: string;
  canChangeTeam: boolean;
  onDone: () => void;
}

const assignmentSchema = workOrderSchema.pick({ teamId: true, assigneeId: true });

export function ReassignForm({ order, submitLabel, canChangeTeam, onDone }: Props) {
  const { t } = useTranslation();
  const mustWait = useHasUnsentChanges(order);
  const [assign] = useAssignWorkOrder();
  const form = useZodForm(assignmentSchema, { teamId: order.teamId, assigneeId: order.assigneeId });
  const { isDirty } = form.formState;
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
      {mustWait && <Notice tone="warning" message={t('workOrders.form.unsentFirst')} />}
      <Button
        label={submitLabel}
        disabled={mustWait || !isDirty}
        loading={isSubmitting}
        onPress={submit}
      />
    </FormProvider>
  );
}
