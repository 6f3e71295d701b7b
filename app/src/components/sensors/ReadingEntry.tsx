import type { Sensor } from '@domain/api/sensors';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useTime } from '../../hooks/useTime';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { manualReading } from '../../redux/queue/kinds/manualReading';
import { formatAge, formatValue } from '../../utils';
import { CheckIcon, CloudUploadIcon, PencilIcon } from '../icons';
import { Button, LeaveGuard, Notice, NumberField, Sheet, useSubmit, useZodForm } from '../ui';

interface Props {
  sensor: Sensor;
}

/** Takes a gauge's reading, and shows those that have not reached the server yet. */
export function ReadingEntry({ sensor }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const time = useTime(sensor.timeZone);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { unit, lastValue, lastReadingAt, validMin, validMax } = sensor;
  const pending = useAppSelector(manualReading.selectPending).filter(
    ({ payload }) => payload.sensor.id === sensor.id,
  );

  const valid = z
    .number()
    .min(validMin ?? -Infinity)
    .max(validMax ?? Infinity);
  const form = useZodForm(z.object({ value: z.number().nullable().pipe(valid) }), { value: null });
  const { submit, isSubmitting } = useSubmit(form, async ({ value }) => {
    await dispatch(
      manualReading.enqueue({ sensor: pick(sensor, ['id', 'name', 'assetName', 'unit']), value }),
    );
    finish();
  });

  function finish() {
    close();
    form.reset();
  }
  const previous =
    lastValue === null || lastReadingAt === null
      ? undefined
      : t('manualReadings.previous', {
          value: formatValue(lastValue, unit),
          age: formatAge(lastReadingAt, time.now),
        });

  return (
    <>
      {pending.map(({ id, payload, createdAt }) => (
        <Notice
          key={id}
          tone="warning"
          icon={CloudUploadIcon}
          message={t('manualReadings.pending', { value: formatValue(payload.value, unit) })}
          aside={time.stamp(createdAt)}
        />
      ))}
      <Button
        size="small"
        variant="quiet"
        icon={PencilIcon}
        label={t('manualReadings.enter')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={sensor.name}
        subtitle={sensor.assetName}
        onClose={close}
        footer={
          <>
            <Button grow={1} variant="quiet" label={t('common.cancel')} onPress={finish} />
            <Button
              grow={2}
              icon={CheckIcon}
              label={t('manualReadings.save')}
              loading={isSubmitting}
              onPress={submit}
            />
          </>
        }
      >
        <NumberField
          required
          control={form.control}
          name="value"
          label={t('manualReadings.reading')}
          suffix={unit}
          hint={previous}
        />
      </Sheet>
      <LeaveGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
