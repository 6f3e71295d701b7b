import type { SensorDetail } from '@domain/api/sensors';
import { MINUTE } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { Fact, FactGrid, SectionHeader } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { formatDuration, formatInterval, formatValue } from '../../../utils';

interface Props {
  sensor: SensorDetail;
}

export function SensorFacts({ sensor }: Props) {
  const { t } = useTranslation();
  const time = useTime(sensor.timeZone);
  const { lastReadingAt, observedIntervalSeconds: seconds, validMin, validMax, unit } = sensor;
  const interval = seconds !== null && formatInterval(seconds);

  return (
    <>
      <SectionHeader title={t('common.details')} />
      <FactGrid>
        <Fact label={t('sensors.form.deviceId')}>{sensor.externalDeviceId}</Fact>
        <Fact label={t('sensors.detail.lastReading')}>
          {lastReadingAt !== null && time.dayTime(lastReadingAt)}
        </Fact>
        <Fact label={t('sensors.detail.interval')}>
          {sensor.reportsOnChange
            ? t('sensors.detail.onChange')
            : interval && t('sensors.detail.every', { interval })}
        </Fact>
        <Fact label={t('sensors.form.offlineAfter')}>
          {!sensor.readByHand && formatDuration(sensor.offlineAfterMinutes * MINUTE)}
        </Fact>
        <Fact label={t('sensors.form.validMin')}>
          {validMin !== null && formatValue(validMin, unit)}
        </Fact>
        <Fact label={t('sensors.form.validMax')}>
          {validMax !== null && formatValue(validMax, unit)}
        </Fact>
      </FactGrid>
    </>
  );
}
