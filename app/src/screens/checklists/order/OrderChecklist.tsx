import type { WorkOrderDetail } from '@domain/api/work-orders';
import { isAnswered } from '@domain/work-orders/steps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, Pill, RowsCard, SectionHeader, Sheet } from '../../../components/ui';
import { AnswerForm } from './AnswerForm';
import { StepRow } from './StepRow';
import { useOrderSteps } from './useOrderSteps';

interface Props {
  order: WorkOrderDetail;
  canAnswer: boolean;
  savedAt: number | undefined;
}

export function OrderChecklist({ order, canAnswer, savedAt }: Props) {
  const { t } = useTranslation();
  const { steps, answer } = useOrderSteps(order);
  const [openedId, setOpenedId] = useState<string>();
  const opened = steps.find(step => step.id === openedId);
  const answered = steps.filter(isAnswered).length;
  const close = () => setOpenedId(undefined);

  if (order.checklistName === null) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={order.checklistName}
        action={
          <Pill
            size="large"
            tone={answered === steps.length ? 'success' : 'selected'}
            label={t('checklists.order.progress', { answered, count: steps.length })}
          />
        }
      />
      <RowsCard>
        {steps.map((step, position) => (
          <StepRow
            key={step.id}
            order={order}
            step={step}
            number={position + 1}
            disabled={!canAnswer}
            onAnswer={value => attempt(() => answer(step, value))}
            onOpen={() => setOpenedId(step.id)}
          />
        ))}
      </RowsCard>
      <Sheet
        visible={!!opened}
        title={opened?.label ?? ''}
        subtitle={order.title}
        savedAt={savedAt}
        onClose={close}
      >
        {opened && (
          <AnswerForm
            step={opened}
            onSubmit={(value, note) => answer(opened, value, note).then(close)}
          />
        )}
      </Sheet>
    </>
  );
}
