import { notificationPageSchema } from '@domain/api/notifications';
import { defineList } from './defineList';

/** As the server last said. Screens use `hooks/useNotifications`, which adds pending changes. */
export const useServerNotifications = defineList({
  name: 'notifications',
  request: (query: { unread?: true }) => ({ path: '/notifications', query }),
  reply: notificationPageSchema,
  shows: ['notifications'],
});
