import { can } from '@domain/permissions';
import type { OrderStatus } from '@domain/vocabulary';
import { ClipboardListIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { WorkOrderDetailScreen } from './detail/WorkOrderDetailScreen';
import { WorkOrderFormScreen } from './form/WorkOrderFormScreen';
import { FilteredOrdersScreen } from './list/FilteredOrdersScreen';
import type { OrdersView } from './list/orderFilters';
import { WorkOrdersScreen } from './list/WorkOrdersScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    /** A new `openedAt` sets the view's filters afresh, whatever the user has made of them since. */
    WorkOrders: { view: OrdersView; openedAt: number } | undefined;
  }
  interface ScreenParams {
    WorkOrderDetail: { id: string };
    WorkOrderForm: { id?: string; assetId?: string } | undefined;
    FilteredOrders: {
      title: string;
      subtitle?: string;
      assetId?: string;
      teamId?: string;
      within?: string;
      status?: readonly OrderStatus[];
    };
  }
}

export const workOrders: Feature = {
  tabs: {
    WorkOrders: {
      component: WorkOrdersScreen,
      icon: ClipboardListIcon,
      entry: role => ({
        place: 'bar',
        label: can(role, 'manageOrders') ? 'workOrders.tab' : 'workOrders.myTab',
      }),
    },
  },
  screens: {
    WorkOrderDetail: WorkOrderDetailScreen,
    WorkOrderForm: WorkOrderFormScreen,
    FilteredOrders: FilteredOrdersScreen,
  },
  links: { WorkOrderDetail: 'work-orders/:id' },
};
