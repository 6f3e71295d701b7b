import {
  type NotificationChange,
  notificationChangeSchema,
  type NotificationCounts,
  notificationCountsSchema,
} from '@domain/api/notifications';
import { useServerNotifications } from '../../../api/notifications';
import { defineKind } from '../defineKind';
import { applyChange } from '../notificationOverlays';

/** Marking notifications read or unread, or deleting them. */
export const notificationChange = defineKind<NotificationChange, NotificationCounts>({
  name: 'notificationChange',
  lane: () => 'notifications',
  request: ({ payload }) => ({
    method: 'PATCH',
    path: '/notifications',
    body: notificationChangeSchema.encode(payload),
  }),
  reply: notificationCountsSchema,
  changes: ['notifications'],

  describe: ({ action }, t) => ({
    title: t(`notifications.actions.${action}`),
    subject: t('notifications.title'),
  }),

  onSent: (counts, { payload }) =>
    useServerNotifications.patch(page => {
      Object.assign(page, counts, { items: applyChange(page.items, payload) });
    }),
});
