import { enumOptions } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { OrderList } from './OrderList';

/** All the orders of one asset or team. */
export function FilteredOrdersScreen({ route }: ScreenProps<'FilteredOrders'>) {
  const { status = [], ...scope } = route.params;
  return <OrderList scope={scope} initial={{ status: enumOptions('status', status) }} />;
}
