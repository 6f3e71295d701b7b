import { isLive } from '@domain/work-orders/moves';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ordersRequest } from '../../../api/workOrders';
import { CircleCheckIcon } from '../../../components/icons';
import { ExportButton, RecordBones } from '../../../components/records';
import {
  type Chosen,
  type EmptyStateProps,
  ListScreen,
  useListControls,
} from '../../../components/ui';
import { useNoOrdersState } from '../../../hooks/useNoOrdersState';
import { useMember } from '../../../hooks/useSession';
import { useOverview, useWorkOrders } from '../../../hooks/useWorkOrders';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { OrderCard } from './OrderCard';
import { type OrderFilterKey, orderFilters, toOrderFilter } from './orderFilters';
import { type OrderSort, OrderSummary } from './OrderSummary';
import { ProblemAssetSheet } from './ProblemAssetSheet';

interface Props {
  initial: Chosen<OrderFilterKey>;
  /** Confines the list to one asset, team or figure of a report, on a pushed screen. */
  scope?: { title: string; subtitle?: string; assetId?: string; teamId?: string; within?: string };
}

export function OrderList({ initial, scope }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useMember();
  const controls = useListControls(initial);
  const [chosenSort, setSort] = useState<OrderSort>();
  const [isReporting, setReporting] = useState(false);

  // Among finished orders, the soonest due would be the oldest on record.
  const statuses = controls.values('status');
  const isAllLive = statuses.length > 0 && statuses.every(isLive);
  const sort = chosenSort ?? (isAllLive ? 'due' : 'newest');

  const filter = {
    ...toOrderFilter(controls),
    ...(scope?.assetId && { assetId: [scope.assetId] }),
    ...(scope?.teamId && { teamId: [scope.teamId] }),
    within: scope?.within,
  };
  const orders = useWorkOrders({ ...filter, sort });
  const hasOrders = useOverview().data?.hasOrders;
  const noOrders = useNoOrdersState(scope?.assetId);
  const allDone: EmptyStateProps = {
    icon: CircleCheckIcon,
    tone: 'success',
    title: t('workOrders.list.doneTitle'),
    message: t('workOrders.list.doneMessage'),
    action: { label: t('workOrders.list.showAll'), onPress: controls.clear },
  };

  const offered = orderFilters(member.id).filter(({ key }) => !(key === 'teamId' && scope?.teamId));
  const isMine = controls.values('assigneeId').includes(member.id);
  const title = scope?.title ?? t(isMine ? 'workOrders.myTitle' : 'workOrders.title');
  const add = noOrders.action
    ? { label: t('workOrders.new'), onPress: noOrders.action.onPress }
    : !scope && { label: t('problems.report'), onPress: () => setReporting(true) };

  return (
    <>
      <ListScreen
        title={title}
        subtitle={scope?.subtitle}
        actions={
          orders.data?.total !== 0 && (
            <ExportButton
              label={t('exporting.orders')}
              title={title}
              {...ordersRequest('/exports/work-orders.csv', filter)}
            />
          )
        }
        onBack={scope && navigation.goBack}
        controls={controls}
        searchPlaceholder={t('workOrders.list.search')}
        // The filters that the list opens with come first, so none acts from out of sight.
        filters={scope?.within ? undefined : partition(offered, ({ key }) => key in initial).flat()}
        summary={<OrderSummary page={orders.data} sort={sort} onSort={setSort} />}
        view={sort}
        list={orders}
        keyOf={order => order.id}
        renderItem={order => <OrderCard order={order} />}
        bones={<RecordBones />}
        empty={hasOrders && isAllLive ? allDone : noOrders}
        add={!scope?.within && add}
      />
      <ProblemAssetSheet visible={isReporting} onClose={() => setReporting(false)} />
    </>
  );
}
