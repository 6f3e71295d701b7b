import type { WorkOrder } from '@domain/api/work-orders';
import { isLive, isOverdue } from '@domain/work-orders/moves';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTime } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils';
import { ClockAlertIcon, ClockIcon } from '../icons';
import { IconText, Row, Text, Touchable } from '../ui';
import { OrderReference } from './OrderReference';
import { PriorityPill } from './PriorityPill';
import { StatusPill } from './StatusPill';

interface Props {
  order: WorkOrder;
  /** What follows the number: whichever the screen around it doesn't already say. */
  naming?: 'asset' | 'assignee';
}

/** An order in two lines, for a `RowsCard`. It opens the order. */
export function OrderRow({ order, naming = 'assignee' }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(order.timeZone);
  const live = isLive(order.status);
  const overdue = isOverdue(order, time.now);
  const moment = live ? order.dueAt : order.completedAt;

  return (
    <Touchable
      onPress={() => navigation.push('WorkOrderDetail', { id: order.id })}
      style={styles.row}
    >
      <Row align="flex-start">
        <Text variant="value" numberOfLines={2} style={styles.title}>
          {order.title}
        </Text>
        {live ? <PriorityPill priority={order.priority} /> : <StatusPill status={order.status} />}
      </Row>
      <Row spread wrap gap="xs">
        <OrderReference
          order={order}
          facts={[
            naming === 'asset'
              ? order.assetName
              : (order.assigneeName ?? t('workOrders.unassigned')),
          ]}
        />
        {moment !== null && (
          <IconText
            icon={overdue ? ClockAlertIcon : ClockIcon}
            color={overdue ? 'danger' : 'secondary'}
          >
            {overdue
              ? t('workOrders.overdueBy', {
                  duration: formatDuration(time.now - moment, { parts: 1 }),
                })
              : time.dayTime(moment)}
          </IconText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs + 1, paddingVertical: spacing.lg - 2 },
  title: { flex: 1, paddingTop: 1 },
});
