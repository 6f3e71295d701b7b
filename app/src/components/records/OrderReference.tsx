import type { WorkOrder } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils';
import { Icon, RadioIcon } from '../icons';
import { Row, Text } from '../ui';

interface Props {
  order: Pick<WorkOrder, 'number' | 'source'>;
  facts: (string | null)[];
}

/** An order's number and a few facts, led by a signal when a sensor opened it. */
export function OrderReference({ order, facts }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.shrink}>
      {order.source === 'sensor' && (
        <View accessible role="img" aria-label={t('workOrders.fromSensor')}>
          <Icon icon={RadioIcon} color="brand" size={15} />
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
