import type { ReadingReport } from '@domain/api/imports';
import type { Sensor } from '@domain/api/sensors';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Fact, FactGrid, Notice } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { formatValue } from '../../../utils';
import { Tally } from './Tally';

interface Props {
  report: ReadingReport;
  sensor: Sensor;
}

export function ReadingSummary({ report, sensor }: Props) {
  const { t } = useTranslation();
  const time = useTime(sensor.timeZone);
  const { accepted, duplicates, skipped, probeFaults, summary } = report;

  return (
    <Card>
      <Tally
        counts={[
          [t('imports.created'), accepted],
          [t('imports.duplicates'), duplicates],
          [t('imports.skipped'), skipped],
        ]}
      />
      {probeFaults > 0 && (
        <Notice tone="warning" message={t('imports.probeFaults', { count: probeFaults })} />
      )}
      {summary && (
        <>
          <Divider />
          <FactGrid>
            <Fact label={t('imports.first')}>{time.dayTime(summary.first.recordedAt)}</Fact>
            <Fact label={t('imports.last')}>{time.dayTime(summary.last.recordedAt)}</Fact>
            <Fact label={t('sensors.chart.lowest')}>
              {formatValue(summary.lowest, sensor.unit)}
            </Fact>
            <Fact label={t('sensors.chart.highest')}>
              {formatValue(summary.highest, sensor.unit)}
            </Fact>
          </FactGrid>
        </>
      )}
    </Card>
  );
}
