import { HOUR, MINUTE } from '@domain/durations';
import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../../components/charts';
import { Divider, FieldRow, Row, Text, Titles } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatNumber, joinFacts } from '../../../utils';
import { OrdersRow } from './OrdersRow';
import { type CardProps, ReportCard } from './ReportCard';

const LOADS = [
  { name: 'unfinished', color: 'brand' },
  { name: 'completed', color: 'chartGood' },
] as const;

export function MembersCard({ report }: CardProps) {
  const { t } = useTranslation();
  const { members } = report;
  const loads = LOADS.map(load => ({
    ...load,
    label: t(`reports.members.${load.name}`),
    most: Math.max(...members.map(member => member[load.name].count)),
  }));

  return (
    <ReportCard topic="members">
      {members.map(member => (
        <View key={member.id} style={styles.member}>
          <Divider />
          <Row style={styles.name}>
            <Titles variant="value" title={member.name} />
            <Text variant="caption" color="secondary">
              {t('reports.members.worked', {
                hours: formatNumber(round((member.minutesWorked * MINUTE) / HOUR, 1)),
              })}
            </Text>
          </Row>
          <FieldRow>
            {loads.map(({ name, label, color, most }) => (
              <OrdersRow
                key={name}
                label={label}
                title={joinFacts(member.name, label)}
                orders={member[name]}
                period={name === 'completed' ? report : undefined}
              >
                <Bar parts={[{ count: member[name].count, color }]} outOf={most} />
              </OrdersRow>
            ))}
          </FieldRow>
        </View>
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  member: { paddingBottom: spacing.xs },
  name: { paddingTop: spacing.md - 2 },
});
