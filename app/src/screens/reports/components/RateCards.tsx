import { useTranslation } from 'react-i18next';
import { Bar } from '../../../components/charts';
import { Divided } from '../../../components/ui';
import type { ColorName } from '../../../theme';
import { OrdersRow, type OrdersRowProps } from './OrdersRow';
import { type CardProps, ReportCard } from './ReportCard';

const TOPICS = ['punctuality', 'compliance', 'planning'] as const;

/** Only all is 100%, and only none is 0%. */
function toPercent(rate: number): number {
  return Number.isInteger(rate) ? rate * 100 : Math.min(99, Math.max(1, Math.round(rate * 100)));
}

export function RateCards({ report }: CardProps) {
  const { t } = useTranslation();
  const { punctuality, compliance, planning } = report;
  const shares: Record<(typeof TOPICS)[number], (OrdersRowProps & { color: ColorName })[]> = {
    punctuality: [
      { label: t('reports.punctuality.onTime'), orders: punctuality.onTime, color: 'chartGood' },
      { label: t('reports.punctuality.late'), orders: punctuality.late, color: 'danger' },
    ],
    compliance: [
      { label: t('reports.compliance.kept'), orders: compliance.kept, color: 'chartGood' },
      { label: t('reports.compliance.notKept'), orders: compliance.notKept, color: 'chartWarning' },
      {
        label: t('reports.compliance.missed'),
        orders: { count: compliance.missed },
        color: 'danger',
      },
    ],
    planning: [
      { label: t('reports.planning.planned'), orders: planning.planned, color: 'brand' },
      { label: t('reports.planning.reactive'), orders: planning.reactive, color: 'chartWarning' },
    ],
  };

  return TOPICS.map(topic => {
    const { rate } = report[topic];
    const figure =
      rate === null ? t('reports.noFigure') : t('reports.percent', { value: toPercent(rate) });
    return (
      <ReportCard key={topic} topic={topic} figure={figure}>
        <Bar parts={shares[topic].map(({ orders, color }) => ({ count: orders.count, color }))} />
        <Divided>
          {shares[topic].map(share => (
            <OrdersRow key={share.label} {...share} period={report} />
          ))}
        </Divided>
      </ReportCard>
    );
  });
}
