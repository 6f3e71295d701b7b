import type { WorkOrderDetail } from '@domain/api/work-orders';
import { isLive, isOverdue } from '@domain/work-orders/moves';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChevronRightIcon, Icon } from '../../../components/icons';
import { Avatar, Fact, FactGrid, Row, Text, Touchable, useTime } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { sizes, spacing } from '../../../theme';
import { formatDuration } from '../../../utils';

interface Props {
  order: WorkOrderDetail;
}

export function OrderFacts({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(order.timeZone);
  const { assetId, assigneeName, dueAt, completedAt } = order;
  const overdue = isOverdue(order, time.now);

  return (
    <FactGrid>
      <Fact wide label={t('workOrders.fields.description')}>
        {order.description}
      </Fact>
      <Fact label={t('workOrders.fields.asset')}>
        {assetId && (
          <Touchable
            role="link"
            onPress={() => navigation.push('AssetDetail', { id: assetId })}
            style={styles.link}
          >
            <Text variant="value" color="brand" style={styles.shrink}>
              {order.assetName}
            </Text>
            <Icon icon={ChevronRightIcon} color="brand" size={16} />
          </Touchable>
        )}
      </Fact>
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
  link: {
    minHeight: sizes.target,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    zIndex: 1,
  },
  person: { minHeight: 28, marginVertical: -spacing.xs + 1 },
  due: { rowGap: 0, columnGap: spacing.sm - 2 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
