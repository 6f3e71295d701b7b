import { type DayRange, dayRangeSchema } from '@domain/api/day-range';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodFields } from '../../../components/period';
import { Button, Chip, Sheet, useSubmit, useZodForm } from '../../../components/ui';

interface Props {
  range: DayRange;
  label: string;
  onChoose: (range: DayRange) => void;
  open: boolean;
  setOpen: (open: boolean) => void;
}

export function PeriodChip({ range, label, onChoose, open, setOpen }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(dayRangeSchema, range);
  const { submit } = useSubmit(form, chosen => {
    onChoose(chosen);
    setOpen(false);
  });
  const { reset } = form;
  const { from, to } = range;
  useEffect(() => reset({ from, to }), [from, open, reset, to]);

  return (
    <>
      <Chip opens selected label={label} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('period.title')}
        onClose={() => setOpen(false)}
        footer={<Button grow={1} label={t('common.apply')} onPress={submit} />}
      >
        <PeriodFields form={form} onPreset={submit} />
      </Sheet>
    </>
  );
}
