import { useTranslation } from 'react-i18next';
import { Bone, CardBones, Unloaded } from '../../../components/ui';
import { useWorkOrder } from '../../../hooks/useWorkOrders';
import type { ScreenProps } from '../../../navigation/routes';
import { radii } from '../../../theme';
import { OrderDetail } from './OrderDetail';

export function WorkOrderDetailScreen({ route }: ScreenProps<'WorkOrderDetail'>) {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.id);

  if (!query.data) {
    return (
      <Unloaded title={t('workOrders.one')} query={query}>
        <Bone width="80%" height={30} />
        <Bone width="50%" height={26} radius={radii.round} />
        <CardBones height={166} />
        <CardBones height={110} />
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
