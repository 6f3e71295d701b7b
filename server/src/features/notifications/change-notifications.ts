import type { NotificationChange, NotificationCounts } from '@domain/api/notifications';
import type { MemberChange } from '../../platform/scope';
import {
  countNotifications,
  deleteNotifications,
  markNotifications,
} from '../../store/queries/notifications';

/** Passes over ids that are not the caller's, so that a repeated delete is harmless. */
export async function changeNotifications(
  { db, caller, announce }: MemberChange,
  { action, ...selection }: NotificationChange,
): Promise<NotificationCounts> {
  if (action === 'deleted') await deleteNotifications(db, caller.id, selection);
  else await markNotifications(db, caller.id, selection, action === 'read');
  announce({ type: 'changed', resource: 'notifications', onlyFor: caller.id });
  return countNotifications(db, caller.id);
}
