import type { Notification } from '@domain/api/notifications';
import { useCallback } from 'react';
import { useCan } from '../../hooks/useSession';
import { useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { useChangeNotifications } from './useChangeNotifications';

type Opened = Pick<Notification, 'id' | 'targetType' | 'targetId'> & { read?: boolean };

/** Marks a notification read and opens its subject over the screen, which may hold typed text. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const change = useChangeNotifications();
  const seesMembers = useCan('manageMembers');

  return useCallback(
    ({ id, targetType, targetId, read }: Opened) => {
      if (!read) {
        change({ action: 'read', ids: [id] });
      }
      switch (targetType) {
        case 'work_order':
          return navigation.push('WorkOrderDetail', { id: targetId });
        case 'asset':
          return navigation.push('AssetDetail', { id: targetId });
        case 'team':
          return navigation.push('TeamDetail', { id: targetId });
        case 'alert':
          return navigation.navigate('Alerts');
        case 'member':
          return seesMembers ? openTab('Members') : undefined;
      }
    },
    [change, navigation, openTab, seesMembers],
  );
}
