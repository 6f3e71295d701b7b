import type { WorkOrderDetail } from '@domain/api/work-orders';
import { isAnswered } from '@domain/work-orders/steps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, Pill, RowsCard, SectionHeader } from '../../../components/ui';
import { AnswerSheet } from './AnswerSheet';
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
  // Every sheet that has been opened stays mounted, since it may hold unsaved words.
  const [isOpen, setIsOpen] = useState<Record<string, boolean>>({});
  const show = (stepId: string, visible: boolean) =>
    setIsOpen(others => ({ ...others, [stepId]: visible }));
  const answered = steps.filter(isAnswered).length;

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
            onOpen={() => show(step.id, true)}
          />
        ))}
      </RowsCard>
      {steps
        .filter(step => step.id in isOpen)
        .map(step => (
          <AnswerSheet
            key={step.id}
            step={step}
            visible={!!isOpen[step.id]}
            subtitle={order.title}
            savedAt={savedAt}
            onSubmit={(value, note) => answer(step, value, note)}
            onClose={() => show(step.id, false)}
          />
        ))}
    </>
  );
}
