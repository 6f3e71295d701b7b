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

/**
 * Both lists are always read: a change may be to a row of either, or move one between them.
 * They swap hooks, so that the one out of sight lets go of the rows that it has scrolled past.
 */
export function useNotifications(
  onlyUnread: boolean,
): Paged<Notification> & { counts: NotificationCounts | undefined } {
  const shown = useServerNotifications(onlyUnread ? UNREAD : ALL);
  const other = useServerNotifications(onlyUnread ? ALL : UNREAD);
  const changes = useAppSelector(selectChanges);
  const loaded = useMemo(
    () =>
      unionBy(shown.items, other.items, item => item.id).sort((a, b) => b.createdAt - a.createdAt),
    [other.items, shown.items],
  );
  const items = useMemo(
    () =>
      onlyUnread
        ? changes.reduce(applyChange, loaded).filter(item => !item.read)
        : changes.reduce(applyChange, shown.items),
    [changes, loaded, onlyUnread, shown.items],
  );
  const totals = (onlyUnread ? other : shown).data;
  const counts = useMemo(
    () => totals && countsAfter(totals, loaded, changes),
    [changes, loaded, totals],
  );
  return { ...shown, items, counts };
}

export const useUnreadCount = (): number => useNotifications(false).counts?.unread ?? 0;
