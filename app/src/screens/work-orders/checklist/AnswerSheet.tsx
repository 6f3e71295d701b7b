import { type AnswerValue, MAX_ANSWER_LENGTH, type OrderStep } from '@domain/api/checklists';
import { text } from '@domain/api/fields';
import { fails } from '@domain/work-orders/steps';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  LeaveGuard,
  Notice,
  NumberField,
  Sheet,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components/ui';
import { describeRange } from '../../../utils';

interface Props {
  step: OrderStep;
  visible: boolean;
  subtitle: string;
  savedAt: number | undefined;
  onClose: () => void;
  onSubmit: (value: AnswerValue, note?: string) => Promise<unknown>;
}

const VALUES: Record<string, z.ZodType<AnswerValue, AnswerValue>> = {
  number: z.number(),
  text: text(1, MAX_ANSWER_LENGTH),
};

/**
 * Takes a number or text, or confirms a fail, so that a slip of the thumb opens no follow-up.
 * What was typed is still there when it opens again.
 */
export function AnswerSheet({ step, onSubmit, ...sheet }: Props) {
  const { t } = useTranslation();
  const { kind } = step;
  const { value: savedValue = null, note: savedNote = '' } = step.answer ?? {};
  const start = useMemo(
    () => ({ value: kind === 'pass_fail' ? false : savedValue, note: savedNote }),
    [kind, savedNote, savedValue],
  );
  const form = useZodForm(
    z.object({ value: VALUES[kind] ?? z.boolean(), note: text(0, MAX_ANSWER_LENGTH) }),
    start,
  );
  const { control, reset } = form;
  // Someone else may answer the step between two openings.
  useEffect(() => reset(start, { keepDirtyValues: true, keepDirty: true }), [reset, start]);
  const isFailing = fails(step, useWatch({ control, name: 'value' }));
  const { submit, isSubmitting } = useSubmit(form, async ({ value, note }) => {
    await onSubmit(value, fails(step, value) ? note : undefined);
    sheet.onClose();
    reset({ value, note });
  });
  const field = { control, name: 'value', required: true } as const;

  return (
    <>
      <Sheet
        {...sheet}
        title={step.label}
        footer={
          <Button
            grow={1}
            variant={isFailing ? 'danger' : 'primary'}
            label={t(isFailing ? 'checklists.order.confirmFail' : 'common.save')}
            loading={isSubmitting}
            onPress={submit}
          />
        }
      >
        {kind === 'number' && (
          <NumberField
            {...field}
            label={t('checklists.order.reading')}
            suffix={step.unit}
            hint={describeRange(step)}
          />
        )}
        {kind === 'text' && <TextField {...field} multiline label={t('checklists.order.answer')} />}
        {isFailing && (
          <TextField multiline control={control} name="note" label={t('checklists.order.note')} />
        )}
        {isFailing && !step.followUp && (
          <Notice tone="warning" message={t('checklists.order.opensFollowUp')} />
        )}
      </Sheet>
      <LeaveGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
