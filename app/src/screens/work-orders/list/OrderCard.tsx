import type { WorkOrder } from '@domain/api/work-orders';
import { isOverdue } from '@domain/work-orders/moves';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClockAlertIcon, CloudUploadIcon, Icon } from '../../../components/icons';
import { CardFact, OrderReference, PriorityPill, StatusPill } from '../../../components/records';
import { Avatar, Card, Divider, IconText, Row, Text } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';

interface Props {
  order: WorkOrder & { isPending?: boolean };
}

export function OrderCard({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(order.timeZone);
  const isCramped = useIsCramped();
  const overdue = isOverdue(order, time.now);
  const momentName = order.completedAt === null ? 'dueAt' : 'completedAt';
  const moment = order[momentName];

  return (
    <Card onPress={() => navigation.push('WorkOrderDetail', { id: order.id })} style={styles.card}>
      <View style={styles.head}>
        <Row align="flex-start">
          <Text variant="cardTitle" numberOfLines={3} style={styles.title}>
            {order.title}
          </Text>
          <StatusPill status={order.status} />
        </Row>
        <OrderReference order={order} facts={[order.assetName, order.siteName]} />
        {order.isPending && (
          <IconText icon={CloudUploadIcon} color="queued">
            {t('workOrders.waiting')}
          </IconText>
        )}
      </View>
      <Divider />
      <Row wrap={isCramped} align="flex-start">
        <CardFact
          basis={68}
          label={t('workOrders.fields.priority')}
          leading={<PriorityPill priority={order.priority} />}
        />
        <CardFact
          basis={122}
          alarm={overdue}
          label={t(overdue ? 'workOrders.overdue' : `workOrders.fields.${momentName}`)}
          leading={overdue && <Icon icon={ClockAlertIcon} color="danger" size={15} />}
          value={moment === null ? t('workOrders.noDue') : time.dayTime(moment)}
        />
        <CardFact
          basis={118}
          label={t('workOrders.fields.assignee')}
          leading={order.assigneeName !== null && <Avatar size="tiny" name={order.assigneeName} />}
          value={order.assigneeName ?? t('workOrders.unassigned')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md - 3 },
  head: { gap: spacing.xs + 1 },
  title: { flex: 1 },
});
