import type { AssetDetail } from '@domain/api/assets';
import { liveStatuses, type OrderStatus } from '@domain/vocabulary';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PlusIcon } from '../../../components/icons';
import { OrderRow } from '../../../components/records';
import { ListCard, SectionHeader, TextLink } from '../../../components/ui';
import { useCan } from '../../../hooks/useSession';
import { useWorkOrders } from '../../../hooks/useWorkOrders';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  asset: AssetDetail;
}

const MOST_SHOWN = 5;

export function AssetOrders({ asset }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = useCan('manageOrders') && !asset.archivedAt;
  const create = () => navigation.navigate('WorkOrderForm', { assetId: asset.id });

  return (
    <>
      <OrderSection
        asset={asset}
        status={[...liveStatuses]}
        sort="due"
        title={t('assets.detail.openOrders')}
        count={asset.openOrderCount}
        action={
          canCreate && (
            <TextLink icon={PlusIcon} label={t('assets.detail.newOrder')} onPress={create} />
          )
        }
        whenEmpty={t('assets.detail.noOpenOrders')}
      />
      <OrderSection
        asset={asset}
        status={['completed', 'cancelled']}
        sort="newest"
        title={t('assets.detail.pastOrders')}
        whenEmpty={t('assets.detail.noPastOrders')}
      />
    </>
  );
}

interface SectionProps extends Props, ComponentProps<typeof SectionHeader> {
  status: OrderStatus[];
  sort: 'due' | 'newest';
  whenEmpty: string;
}

function OrderSection({ asset, status, sort, whenEmpty, ...header }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const orders = useWorkOrders({ assetId: [asset.id], status, sort, limit: MOST_SHOWN });
  const seeAll = () =>
    navigation.push('FilteredOrders', { title: asset.name, assetId: asset.id, status });

  return (
    <>
      <SectionHeader {...header} />
      <ListCard list={orders} emptyMessage={whenEmpty}>
        {orders.items.map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
        {!!orders.data?.nextCursor && <TextLink label={t('common.seeAll')} onPress={seeAll} />}
      </ListCard>
    </>
  );
}
