import { skipToken } from '@reduxjs/toolkit/query/react';
import { scheduleTimingSchema, timingProblems } from '@domain/api/schedules';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { useDueTimes } from '../../../api/schedules';
import { Bone, Field, Notice } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { useNow } from '../../../hooks/useTime';
import { DueTimes } from '../DueTimes';
import type { ScheduleForm } from './scheduleForm';

interface Props {
  control: ScheduleForm['control'];
  /** Of the schedule being edited. */
  id?: string;
}

const TIMING_FIELDS = scheduleTimingSchema.keyof().options;

/** The due times that saving would give, once the form says enough to work them out. */
export function DuePreview({ control, id }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const timing = useDebounced(
    useWatch({ control, compute: values => pick(values, TIMING_FIELDS) }),
  );
  const isComplete =
    scheduleTimingSchema.safeParse(timing).success &&
    Object.keys(timingProblems(timing)).length === 0;
  const { data, error } = useDueTimes(isComplete ? { ...timing, id } : skipToken);
  if (!isComplete) {
    return null;
  }

  const isAlreadyDue = !id && (data?.upcoming[0] ?? now) < now;
  return (
    <Field
      label={t('schedules.detail.upcoming')}
      hint={isAlreadyDue ? t('schedules.form.opensAtOnce') : undefined}
    >
      {data && <DueTimes times={data} />}
      {error && <Notice tone="warning" message={describeError(error)} />}
      {!data && !error && <Bone height={120} />}
    </Field>
  );
}
