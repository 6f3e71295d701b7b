import type { Notification, NotificationPage, NotificationQuery } from '@domain/api/notifications';
import type { MemberView } from '../../platform/scope';
import type { Row } from '../../store/db';
import { countNotifications, selectNotificationPage } from '../../store/queries/notifications';

export function describeNotification(row: Row<'notifications'>): Notification {
  return { ...row, read: Boolean(row.read) };
}

export async function listNotifications(
  { db, caller }: MemberView,
  query: NotificationQuery,
): Promise<NotificationPage> {
  const [{ items, nextCursor }, counts] = await Promise.all([
    selectNotificationPage(db, caller.id, query),
    countNotifications(db, caller.id),
  ]);
  return { items: items.map(describeNotification), nextCursor, ...counts };
}
