import type {
  Notification,
  NotificationChange,
  NotificationCounts,
} from '@domain/api/notifications';

export type NotificationSelection = Omit<NotificationChange, 'action'>;

export function isSelected(
  { ids, upTo = 0, exceptIds, onlyUnread }: NotificationSelection,
  { id, createdAt, read }: Notification,
): boolean {
  return ids
    ? ids.includes(id)
    : createdAt <= upTo && !exceptIds?.includes(id) && !(onlyUnread && read);
}

export function applyChange(items: Notification[], change: NotificationChange): Notification[] {
  return change.action === 'deleted'
    ? items.filter(item => !isSelected(change, item))
    : items.map(item =>
        isSelected(change, item) ? { ...item, read: change.action === 'read' } : item,
      );
}

const unreadIn = (items: Notification[]) => items.filter(item => !item.read).length;

/** Only Select all reaches the notifications that the phone has not loaded. */
function applyToUnloaded(
  { total, unread }: NotificationCounts,
  { action, ids, onlyUnread }: NotificationChange,
): NotificationCounts {
  if (ids) {
    return { total, unread };
  }
  switch (action) {
    case 'read':
      return { total, unread: 0 };
    case 'unread':
      return { total, unread: onlyUnread ? unread : total };
    case 'deleted':
      return { total: onlyUnread ? total - unread : 0, unread: 0 };
  }
}

/** Recounts rather than subtracts, so a change that the server already has is not counted twice. */
export function countsAfter(
  counts: NotificationCounts,
  loaded: Notification[],
  changes: NotificationChange[],
): NotificationCounts {
  const shown = changes.reduce(applyChange, loaded);
  const unloaded = changes.reduce(applyToUnloaded, {
    total: counts.total - loaded.length,
    unread: counts.unread - unreadIn(loaded),
  });
  return { total: shown.length + unloaded.total, unread: unreadIn(shown) + unloaded.unread };
}
