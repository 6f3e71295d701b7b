import type { OrderStep } from '@domain/api/checklists';
import type { WorkOrder } from '@domain/api/work-orders';
import { fails, isAnswered } from '@domain/work-orders/steps';
import { useTranslation } from 'react-i18next';
import { RecordLink, Signature } from '../../../components/records';
import { Text } from '../../../components/ui';
import type { Shown } from '../../../hooks/useWorkOrders';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  order: WorkOrder;
  step: Shown<OrderStep>;
}

/** Who answered and when, and what came of a failure. */
export function StepOutcome({ order, step }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { answer, followUp } = step;

  return (
    <>
      {!!answer?.note && (
        <Text selectable variant="prose">
          {answer.note}
        </Text>
      )}
      {answer && isAnswered(step) && (
        <Signature order={order} of={answer} isPending={step.isPending} />
      )}
      {followUp && (
        <RecordLink
          label={t('checklists.order.followUp', { number: followUp.number })}
          onPress={() => navigation.push('WorkOrderDetail', { id: followUp.id })}
        />
      )}
      {!followUp && fails(step, answer?.value) && (
        <Text variant="caption" color="secondary">
          {t('checklists.order.followUpPending')}
        </Text>
      )}
    </>
  );
}
