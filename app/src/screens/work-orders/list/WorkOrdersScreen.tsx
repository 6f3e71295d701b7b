import { useCan, useMember } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/routes';
import { chosenFor } from './orderFilters';
import { OrderList } from './OrderList';

export function WorkOrdersScreen({ route: { params } }: ScreenProps<'WorkOrders'>) {
  const member = useMember();
  const usualView = useCan('manageOrders') ? 'open' : 'mine';
  return (
    <OrderList key={params?.openedAt} initial={chosenFor(params?.view ?? usualView, member.id)} />
  );
}
