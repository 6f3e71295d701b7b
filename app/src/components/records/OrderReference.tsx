import type { WorkOrder } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils';
import { CalendarClockIcon, Icon, RadioIcon } from '../icons';
import { Row, Text } from '../ui';

interface Props {
  order: Pick<WorkOrder, 'number' | 'source'>;
  facts: (string | null)[];
}

const SOURCE_MARKS = [
  { source: 'sensor', icon: RadioIcon, label: 'workOrders.fromSensor' },
  { source: 'schedule', icon: CalendarClockIcon, label: 'workOrders.fromSchedule' },
] as const;

export const sourceMark = (source: string) => SOURCE_MARKS.find(mark => mark.source === source);

/** An order's number and a few facts, led by a mark when a sensor or a schedule opened it. */
export function OrderReference({ order, facts }: Props) {
  const { t } = useTranslation();
  const mark = sourceMark(order.source);
  return (
    <Row gap="xs" style={styles.shrink}>
      {mark && (
        <View accessible role="img" aria-label={t(mark.label)}>
          <Icon icon={mark.icon} color="brand" size={15} />
        </View>
      )}
      <Text variant="meta" color="secondary" numberOfLines={2} style={styles.shrink}>
        {joinFacts(t('workOrders.number', { number: order.number }), ...facts)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
