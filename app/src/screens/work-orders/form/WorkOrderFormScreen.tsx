import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../../api/assets';
import { Unloaded } from '../../../components/ui';
import { useWorkOrder } from '../../../hooks/useWorkOrders';
import type { ScreenProps } from '../../../navigation/routes';
import { OrderForm } from './OrderForm';

export function WorkOrderFormScreen({ route }: ScreenProps<'WorkOrderForm'>) {
  const { t } = useTranslation();
  const { id, assetId } = route.params ?? {};
  const order = useWorkOrder(id ?? skipToken);
  const asset = useAsset(assetId ?? skipToken);

  if (id && !order.data) {
    return <Unloaded title={t('workOrders.form.editTitle')} query={order} />;
  }
  if (assetId && !asset.data) {
    return <Unloaded title={t('workOrders.new')} query={asset} />;
  }
  return <OrderForm order={order.data} startingAsset={asset.data} />;
}
