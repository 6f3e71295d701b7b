import type { Notification, NotificationCounts } from '@domain/api/notifications';
import { createSelector } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useServerNotifications } from '../api/notifications';
import type { Paged } from '../api/results';
import { useAppSelector } from '../redux/hooks';
import { notificationChange } from '../redux/queue/kinds/notificationChange';
import { applyChange, countsAfter } from '../redux/queue/notificationOverlays';

const ALL = {};
const UNREAD = { unread: true } as const;

const selectChanges = createSelector(notificationChange.selectPending, items =>
  items.map(item => item.payload),
);

/** Both lists are always read: a change may be to a row of either, or move one between them. */
function useInbox() {
  const all = useServerNotifications(ALL);
  const unread = useServerNotifications(UNREAD);
  const loaded = useMemo(
    () =>
      unionBy(all.items, unread.items, item => item.id).sort((a, b) => b.createdAt - a.createdAt),
    [all.items, unread.items],
  );
  return { all, unread, loaded, changes: useAppSelector(selectChanges) };
}

export function useNotifications(onlyUnread: boolean): Paged<Notification> {
  const { all, unread, loaded, changes } = useInbox();
  const items = useMemo(
    () =>
      onlyUnread
        ? changes.reduce(applyChange, loaded).filter(item => !item.read)
        : changes.reduce(applyChange, all.items),
    [all.items, changes, loaded, onlyUnread],
  );
  return { ...(onlyUnread ? unread : all), items };
}

export function useNotificationCounts(): NotificationCounts | undefined {
  const { all, loaded, changes } = useInbox();
  return useMemo(
    () => all.data && countsAfter(all.data, loaded, changes),
    [all.data, changes, loaded],
  );
}

export const useUnreadCount = (): number => useNotificationCounts()?.unread ?? 0;
