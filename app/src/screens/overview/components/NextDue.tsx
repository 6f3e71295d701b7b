import type { WorkOrder } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { OrderRow } from '../../../components/records';
import { Card, EmptyState, RowsCard, SectionHeader, TextLink } from '../../../components/ui';
import { useNoOrdersState } from '../../../hooks/useNoOrdersState';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import { QuietRow } from './QuietRow';

interface Props {
  orders: WorkOrder[];
  hasOrders: boolean;
}

export function NextDue({ orders, hasOrders }: Props) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const noOrders = useNoOrdersState();

  if (!hasOrders) {
    return (
      <Card rows>
        <EmptyState {...noOrders} />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('overview.nextDue')}
        action={
          <TextLink
            label={t('overview.myOrders')}
            onPress={() => openTab('WorkOrders', { view: 'mine', openedAt: Date.now() })}
          />
        }
      />
      <RowsCard>
        {orders.map(order => (
          <OrderRow key={order.id} order={order} naming="asset" />
        ))}
        {orders.length === 0 && (
          <QuietRow
            title={t('overview.nothingDueTitle')}
            message={t('overview.nothingDueMessage')}
          />
        )}
      </RowsCard>
    </>
  );
}
