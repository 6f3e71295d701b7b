import { can } from '@domain/permissions';
import { BellIcon } from '../../components/icons';
import { useUnreadCount } from '../../hooks/useNotifications';
import type { Feature } from '../../navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Notifications: undefined;
  }
}

export const notifications: Feature = {
  tabs: {
    Notifications: {
      component: NotificationsScreen,
      icon: BellIcon,
      useUnreadCount,
      entry: role => ({
        place: can(role, 'manageOrders') ? 'account' : 'bar',
        label: 'notifications.title',
      }),
    },
  },
};
