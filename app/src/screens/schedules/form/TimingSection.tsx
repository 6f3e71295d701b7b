import { type Schedule, scheduleBases, scheduleUnits } from '@domain/api/schedules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CalendarIcon, CircleCheckIcon, GaugeIcon } from '../../../components/icons';
import {
  ChoiceField,
  DateTimeField,
  enumOptions,
  FieldRow,
  FormSection,
  NumberField,
  PickerField,
} from '../../../components/ui';
import { sensorOptions } from '../../../components/pickers';
import { DuePreview } from './DuePreview';
import type { ScheduleForm } from './scheduleForm';
import type { Place } from './usePlace';

interface Props {
  control: ScheduleForm['control'];
  place: Place;
  schedule?: Schedule;
}

const BASIS_ICONS = { calendar: CalendarIcon, completion: CircleCheckIcon, counter: GaugeIcon };

export function TimingSection({ control, place, schedule }: Props) {
  const { t } = useTranslation();
  const [basis, interval, leadDays] = useWatch({ control, name: ['basis', 'every', 'leadDays'] });
  const every = { control, name: 'every', label: t('schedules.form.every') } as const;

  return (
    <FormSection title={t('schedules.form.timing')}>
      <ChoiceField
        control={control}
        name="basis"
        label={t('schedules.form.basis')}
        hint={t(`schedules.form.basisHint.${basis}`)}
        options={enumOptions('basis', scheduleBases).map(option => ({
          ...option,
          icon: BASIS_ICONS[option.value],
        }))}
      />
      {basis === 'counter' && (
        <>
          <PickerField
            required
            control={control}
            name="sensorId"
            label={t('schedules.form.sensor')}
            icon={GaugeIcon}
            options={sensorOptions}
            known={place.known}
          />
          <FieldRow>
            <NumberField required whole {...every} suffix={place.unit} />
            <NumberField
              required
              control={control}
              name="counted"
              label={t('schedules.form.counted')}
              hint={t('schedules.form.countedHint')}
              suffix={place.unit}
            />
          </FieldRow>
        </>
      )}
      {basis !== 'counter' && (
        <>
          <FieldRow>
            <NumberField required whole {...every} />
            <PickerField
              required
              control={control}
              name="unit"
              label={t('schedules.form.unit')}
              options={scheduleUnits.map(value => ({
                value,
                label: t(`schedules.form.units.${value}`, { count: interval ?? 0 }),
              }))}
            />
          </FieldRow>
          <DateTimeField
            required
            control={control}
            name="firstDueAt"
            label={t('schedules.form.firstDueAt')}
            timeZone={place.timeZone}
          />
          <DuePreview control={control} id={schedule?.id} />
          <NumberField
            required
            whole
            control={control}
            name="leadDays"
            label={t('schedules.form.leadDays')}
            hint={t('schedules.form.leadHint')}
            suffix={t('schedules.form.days', { count: leadDays ?? 0 })}
          />
        </>
      )}
    </FormSection>
  );
}
