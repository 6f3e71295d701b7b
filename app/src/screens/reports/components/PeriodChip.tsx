import { type DayRange, dayRangeSchema } from '@domain/api/day-range';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatRange, PeriodFields, periodPresets } from '../../../components/period';
import { Button, Chip, Sheet, useSubmit, useZodForm } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';

interface Props {
  range: DayRange;
  onChoose: (range: DayRange) => void;
  open: boolean;
  setOpen: (open: boolean) => void;
}

export function PeriodChip({ range, onChoose, open, setOpen }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const form = useZodForm(dayRangeSchema, range);
  const { submit } = useSubmit(form, chosen => {
    onChoose(chosen);
    setOpen(false);
  });
  const preset = Object.values(periodPresets(time)).find(each => isEqual(each.range, range));

  return (
    <>
      <Chip
        opens
        selected
        label={preset?.label ?? formatRange(range, time)}
        onPress={() => {
          form.reset(range);
          setOpen(true);
        }}
      />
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
