import type { Report } from '@domain/api/reports';
import { MINUTE } from '@domain/durations';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Bar } from '../../../components/charts';
import { describeLimit, formatDuration, formatNumber, joinFacts } from '../../../utils';
import { OrdersRow, type OrdersRowProps } from './OrdersRow';
import { type CardProps, ReportCard } from './ReportCard';

function renderBars(rows: OrdersRowProps[]) {
  const most = Math.max(...rows.map(row => row.orders.count));
  return rows.map((row, position) => (
    <OrdersRow key={position} {...row}>
      <Bar parts={[{ count: row.orders.count, color: 'brand' }]} outOf={most} />
    </OrdersRow>
  ));
}

export function BacklogCard({ report: { backlog } }: CardProps) {
  const { t } = useTranslation();

  function describeAge({ fromDays: from, underDays: under }: Report['backlog'][number]) {
    if (from === 0) {
      return t('reports.backlog.newest');
    }
    return under === null
      ? t('reports.backlog.oldest', { from })
      : t('reports.backlog.between', { from, under });
  }

  return (
    <ReportCard topic="backlog" figure={formatNumber(sumBy(backlog, band => band.count))}>
      {renderBars(backlog.map(band => ({ label: describeAge(band), orders: band })))}
    </ReportCard>
  );
}

export function AssetsCard({ report }: CardProps) {
  const { t } = useTranslation();
  const rows = report.assets.map(({ name, siteName, minutesBetween, ...orders }) => ({
    label: name,
    detail: joinFacts(
      siteName,
      minutesBetween !== null &&
        t('reports.assets.every', { duration: formatDuration(minutesBetween * MINUTE) }),
    ),
    orders,
    period: report,
  }));
  return <ReportCard topic="assets">{renderBars(rows)}</ReportCard>;
}

export function RulesCard({ report }: CardProps) {
  const rows = report.rules.map(rule => ({
    label: joinFacts(rule.assetName, rule.subject),
    detail: describeLimit(rule.comparator, rule.threshold, rule.unit),
    orders: rule,
    period: report,
  }));
  return <ReportCard topic="rules">{renderBars(rows)}</ReportCard>;
}
