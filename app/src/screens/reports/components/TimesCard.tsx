import { MINUTE } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { Divided } from '../../../components/ui';
import { formatDuration, formatNumber } from '../../../utils';
import { OrdersRow } from './OrdersRow';
import { type CardProps, ReportCard } from './ReportCard';

const TIMES = ['timeToStart', 'timeToRepair', 'timeBetweenFailures'] as const;

export function TimesCard({ report }: CardProps) {
  const { t } = useTranslation();
  return (
    <ReportCard topic="times">
      <Divided>
        {TIMES.map(name => {
          const { minutes, count } = report[name];
          return (
            <OrdersRow
              key={name}
              label={t(`reports.times.${name}`)}
              detail={t(`reports.times.basis.${name}`, { count, total: formatNumber(count) })}
              value={minutes === null ? t('reports.noFigure') : formatDuration(minutes * MINUTE)}
              orders={report[name]}
            />
          );
        })}
      </Divided>
    </ReportCard>
  );
}
