import type { WorkOrderDetail } from '@domain/api/work-orders';
import { isLive, isOverdue } from '@domain/work-orders/moves';
import { timeWorked } from '@domain/work-orders/time-worked';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AssetFact, RecordLink } from '../../../components/records';
import { Avatar, Fact, FactGrid, Row, Text } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils';

interface Props {
  order: WorkOrderDetail;
}

export function OrderFacts({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(order.timeZone);
  const { assigneeName, dueAt, completedAt, followUpOf } = order;
  const { startedAt, worked, runningSince } = timeWorked(order);
  const running = Math.max(0, time.now - (runningSince ?? time.now));
  const overdue = isOverdue(order, time.now);

  return (
    <FactGrid>
      <Fact wide label={t('workOrders.fields.description')}>
        {order.description}
      </Fact>
      <AssetFact of={order} />
      <Fact label={t('workOrders.fields.dueAt')}>
        {dueAt !== null && (
          <Row wrap align="baseline" style={styles.due}>
            <Text variant="value" color={overdue ? 'danger' : 'ink'}>
              {time.dayTime(dueAt)}
            </Text>
            {isLive(order.status) && (
              <Text variant="caption" color={overdue ? 'danger' : 'secondary'}>
                {t(overdue ? 'workOrders.overdueBy' : 'time.in', {
                  duration: formatDuration(dueAt - time.now),
                })}
              </Text>
            )}
          </Row>
        )}
      </Fact>
      <Fact label={t('workOrders.fields.assignee')}>
        <Row style={styles.person}>
          {assigneeName !== null && <Avatar name={assigneeName} />}
          <Text variant="value" style={styles.shrink}>
            {assigneeName ?? t('workOrders.unassigned')}
          </Text>
        </Row>
      </Fact>
      <Fact label={t('workOrders.fields.team')}>{order.teamName}</Fact>
      <Fact label={t('workOrders.fields.site')}>{order.siteName}</Fact>
      <Fact label={t('workOrders.fields.completedAt')}>
        {completedAt !== null && time.dayTime(completedAt)}
      </Fact>
      <Fact label={t('workOrders.fields.timeWorked')}>
        {startedAt !== null && formatDuration(worked + running)}
      </Fact>
      <Fact label={t('checklists.order.followUpOf')}>
        {followUpOf && (
          <RecordLink
            label={t('workOrders.numbered', { number: followUpOf.number })}
            onPress={() => navigation.push('WorkOrderDetail', { id: followUpOf.id })}
          />
        )}
      </Fact>
      <Fact wide label={t('workOrders.fields.resolutionNote')}>
        {order.resolutionNote}
      </Fact>
      <Fact wide label={t('workOrders.fields.cancelReason')}>
        {order.cancelReason}
      </Fact>
    </FactGrid>
  );
}

const styles = StyleSheet.create({
  person: { minHeight: 28, marginVertical: -spacing.xs + 1 },
  due: { rowGap: 0, columnGap: spacing.sm - 2 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
