import type { DayRange } from '@domain/api/day-range';
import { isEqual } from 'es-toolkit';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, DateTimeField, FieldRow, Row, useTime } from '../ui';
import { periodPresets } from './presets';

interface Props {
  form: UseFormReturn<DayRange>;
  timeZone?: string;
  onPreset?: () => void;
}

export function PeriodFields({ form: { control, reset }, timeZone, onPreset }: Props) {
  const { t } = useTranslation();
  const presets = periodPresets(useTime(timeZone));
  const chosen = useWatch({ control });

  return (
    <>
      <Row wrap>
        {Object.values(presets).map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            selected={isEqual(range, chosen)}
            onPress={() => {
              reset(range);
              onPreset?.();
            }}
          />
        ))}
      </Row>
      <FieldRow>
        {(['from', 'to'] as const).map(name => (
          <DateTimeField
            required
            dayOnly
            key={name}
            control={control}
            name={name}
            label={t(`period.${name}`)}
            timeZone={timeZone}
          />
        ))}
      </FieldRow>
    </>
  );
}
