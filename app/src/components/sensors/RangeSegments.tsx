import type { Sensor } from '@domain/api/sensors';
import { useTranslation } from 'react-i18next';
import { Segments } from '../ui';

interface Props {
  hours: number;
  onChange: (hours: number) => void;
}

/** A day would show one point of a gauge that is read by hand, or none. */
export const firstRangeHours = (sensors: Sensor[]): number =>
  sensors.length > 0 && sensors.every(sensor => sensor.readByHand) ? 30 * 24 : 24;

export function RangeSegments({ hours, onChange }: Props) {
  const { t } = useTranslation();
  const options = [
    ...[6, 24].map(count => ({ value: count, label: t('time.hours', { count }) })),
    ...[7, 30].map(count => ({ value: count * 24, label: t('time.days', { count }) })),
  ];
  return (
    <Segments
      label={t('sensors.chart.range')}
      options={options}
      value={hours}
      onChange={onChange}
    />
  );
}
