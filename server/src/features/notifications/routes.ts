import {
  deviceRegistrationSchema,
  notificationChangeSchema,
  notificationCountsSchema,
  notificationPageSchema,
  notificationQuery,
  registeredDeviceSchema,
} from '@domain/api/notifications';
import type { Routes } from '../../platform/routing';
import { changeNotifications } from './change-notifications';
import { listNotifications } from './list-notifications';
import { registerDevice } from './register-device';

export const notificationRoutes: Routes = api => {
  api.get('/notifications', {
    config: { access: 'member' },
    schema: {
      summary: 'My notifications, newest first',
      querystring: notificationQuery,
      response: { 200: notificationPageSchema },
    },
    handler: ({ view, query }) => view(listNotifications, query),
  });

  api.patch('/notifications', {
    config: { access: 'member' },
    schema: {
      summary: 'Mark my notifications read or unread, or delete them',
      body: notificationChangeSchema,
      response: { 200: notificationCountsSchema },
    },
    handler: ({ change, body }) => change(changeNotifications, body),
  });

  api.post('/device-registrations', {
    config: { access: 'member' },
    schema: {
      summary: 'Register this phone as mine',
      body: deviceRegistrationSchema,
      response: { 200: registeredDeviceSchema },
    },
    handler: ({ change, body }) => change(registerDevice, body),
  });
};
