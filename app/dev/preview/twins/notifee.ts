export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

async function settings() {
  const isDenied = localStorage.getItem('notification-permission') === 'denied';
  return { authorizationStatus: AuthorizationStatus[isDenied ? 'DENIED' : 'AUTHORIZED'] };
}

export default {
  requestPermission: settings,
  getNotificationSettings: settings,
  openNotificationSettings: async () => console.info('A phone opens its system settings here.'),
  createChannel: async ({ id }: { id: string }) => id,
  displayNotification: async ({ title, body }: { title: string; body: string }) =>
    console.info(`Notification: ${title}: ${body}`),
  cancelAllNotifications: async () => {},
  getInitialNotification: async () => null,
  onForegroundEvent: () => () => {},
  onBackgroundEvent: () => {},
};
