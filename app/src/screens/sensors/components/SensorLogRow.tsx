import { type DayRange, dayRangeSchema } from '@domain/api/day-range';
import type { Sensor } from '@domain/api/sensors';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileTextIcon, ShareIcon } from '../../../components/icons';
import { PeriodFields, periodPresets } from '../../../components/period';
import { Button, MenuRow, Sheet, Text, useSubmit, useZodForm } from '../../../components/ui';
import { useShareFile } from '../../../hooks/useShareFile';
import { useTime } from '../../../hooks/useTime';
import type { FileFormat } from '../../../services/sharedFiles';
import { joinFacts } from '../../../utils';

interface Props {
  sensor: Sensor;
}

const FILES = { pdf: 'log.pdf', csv: 'readings.csv' };

/** Asks for a range of days, then shares the sensor's log or its readings. */
export function SensorLogRow({ sensor }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [share, { isSharing }] = useShareFile();
  const [lastFormat, setLastFormat] = useState<FileFormat>();
  const { from, to } = periodPresets(useTime(sensor.timeZone)).month.range;
  const form = useZodForm(dayRangeSchema, { from, to });
  const { reset } = form;
  // The screen may stay open overnight.
  useEffect(() => reset({ from, to }), [from, reset, to]);

  const shareAs = (format: FileFormat) => async (range: DayRange) => {
    setLastFormat(format);
    const title = `${range.from} ${range.to} ${sensor.assetName} ${sensor.name}`;
    const path = `/sensors/${sensor.id}/${FILES[format]}`;
    if (await share({ path, query: range, title, format })) {
      setOpen(false);
    }
  };
  const submits = { pdf: useSubmit(form, shareAs('pdf')), csv: useSubmit(form, shareAs('csv')) };
  const buttonFor = (format: FileFormat) => ({
    label: t(`exporting.${format}`),
    loading: isSharing && lastFormat === format,
    disabled: isSharing && lastFormat !== format,
    onPress: submits[format].submit,
  });

  return (
    <>
      <MenuRow
        opens
        icon={FileTextIcon}
        label={t('exporting.log')}
        detail={t('exporting.logDetail')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('exporting.log')}
        subtitle={joinFacts(sensor.assetName, sensor.name)}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button {...buttonFor('csv')} grow={2} variant="quiet" />
            <Button {...buttonFor('pdf')} grow={3} icon={ShareIcon} />
          </>
        }
      >
        <PeriodFields form={form} timeZone={sensor.timeZone} />
        <Text variant="caption" color="secondary">
          {t('exporting.logContents')}
        </Text>
      </Sheet>
    </>
  );
}
