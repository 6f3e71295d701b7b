import { useTranslation } from 'react-i18next';
import { Unloaded } from '../../../components/ui';
import { useWorkOrder } from '../../../hooks/useWorkOrders';
import type { ScreenProps } from '../../../navigation/routes';
import { OrderBones } from './OrderBones';
import { OrderDetail } from './OrderDetail';

export function WorkOrderDetailScreen({ route }: ScreenProps<'WorkOrderDetail'>) {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.id);

  if (!query.data) {
    return (
      <Unloaded title={t('workOrders.one')} query={query}>
        <OrderBones />
      </Unloaded>
    );
  }
  return (
    <OrderDetail
      key={query.data.id}
      order={query.data}
      savedAt={query.savedAt}
      onRefresh={query.refresh}
    />
  );
}
