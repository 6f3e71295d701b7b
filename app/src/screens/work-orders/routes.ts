import type { OrderStatus } from '@domain/vocabulary';

declare module '../../navigation/routes' {
  interface ScreenParams {
    WorkOrderDetail: { id: string };
    WorkOrderForm: { id?: string; assetId?: string } | undefined;
    FilteredOrders: {
      title: string;
      assetId?: string;
      teamId?: string;
      status?: readonly OrderStatus[];
    };
  }
}
