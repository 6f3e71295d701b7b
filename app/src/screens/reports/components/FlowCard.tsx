import type { Flow } from '@domain/api/reports';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColumnChart } from '../../../components/charts';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../components/icons';
import { formatRange } from '../../../components/period';
import { Divided, IconButton, Row, Text } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { colors, radii } from '../../../theme';
import { OrdersRow } from './OrdersRow';
import { type CardProps, ReportCard } from './ReportCard';

const SERIES = [
  { name: 'opened', color: 'brand' },
  { name: 'completed', color: 'chartGood' },
] as const;

function labelPattern(parts: Flow[]): string {
  const longest = Math.max(
    ...parts.map(({ from, to }) => dayjs.utc(to).diff(dayjs.utc(from), 'day')),
  );
  if (longest > 31) {
    return 'YYYY';
  }
  return longest > 7 ? 'MMM YYYY' : 'D MMM';
}

export function FlowCard({ report }: CardProps) {
  const { t } = useTranslation();
  const time = useTime(report.timeZone);
  const [selectedDay, setSelectedDay] = useState<string>();
  const { parts } = report;
  const index = parts.findIndex(part => part.from === selectedDay);
  const selected = parts[index];
  const shown = selected ?? report;
  const pattern = labelPattern(parts);
  // A step past either end selects nothing, which stands for the whole period.
  const select = (position: number) => setSelectedDay(parts[position]?.from);

  return (
    <ReportCard topic="flow">
      <ColumnChart
        label={t('reports.flow.chart', { period: formatRange(report, time) })}
        groups={parts.map(part => ({
          label: dayjs.utc(part.from).format(pattern),
          counts: SERIES.map(({ name }) => part[name].count),
        }))}
        seriesColors={SERIES.map(({ color }) => color)}
        selected={selected && index}
        onSelect={position => select(position === index ? -1 : position)}
      />
      <Row style={styles.stepper}>
        <IconButton
          variant="plain"
          color="brand"
          icon={ChevronLeftIcon}
          label={t('reports.flow.earlier')}
          onPress={() => select((selected ? index : parts.length) - 1)}
        />
        <Text variant="label" align="center" aria-live="polite" style={styles.days}>
          {formatRange(shown, time)}
        </Text>
        <IconButton
          variant="plain"
          color="brand"
          icon={ChevronRightIcon}
          label={t('reports.flow.later')}
          onPress={() => select(index + 1)}
        />
      </Row>
      <Divided>
        {SERIES.map(({ name, color }) => (
          <OrdersRow
            key={name}
            label={t(`reports.flow.${name}`)}
            color={color}
            orders={shown[name]}
            period={shown}
          />
        ))}
      </Divided>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.control, backgroundColor: colors.field },
  days: { flex: 1 },
});
