import { type Notification, notificationSchema } from '@domain/api/notifications';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape, noop } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { i18next } from '../i18n';
import { colors } from '../theme';

const tapSchema = notificationSchema.pick({
  id: true,
  memberId: true,
  targetType: true,
  targetId: true,
});
const pressSchema = z.object({ notification: z.object({ data: tapSchema }) });

export type NotificationTap = z.output<typeof tapSchema>;

let tapHandler: ((tap: NotificationTap) => void) | undefined;
let waitingTap: NotificationTap | undefined;
let lastTapId: string | undefined;

function takePress(press: unknown) {
  const tap = pressSchema.safeParse(press).data?.notification.data;
  // The tap that launches the app can be reported both as an event and as the initial notification.
  if (tap && tap.id !== lastTapId) {
    lastTapId = tap.id;
    waitingTap = tap;
  }
  if (waitingTap && tapHandler) {
    tapHandler(waitingTap);
    waitingTap = undefined;
  }
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    takePress(detail);
  }
}

// Notifee wants its background handler set as the app loads, outside any component.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

/** Android reads a notification's text as HTML. */
const asShownText = (text: string) => (Platform.OS === 'android' ? escape(text) : text);

const isAllowed = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** The phone's own notifications. This is the only file that knows Notifee. */
export const notifier = {
  askPermission: () => notifee.requestPermission().then(isAllowed),

  hasPermission: () => notifee.getNotificationSettings().then(isAllowed),

  openSystemSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

  async show(notification: Notification) {
    const { id, kind, title, body } = notification;
    const channel = kind === 'alert' ? 'alerts' : 'work';
    const channelId = await notifee.createChannel({
      id: channel,
      name: i18next.t(`pushChannels.${channel}`),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: asShownText(title),
      body: asShownText(body),
      data: tapSchema.parse(notification),
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.brand,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  clear: () => notifee.cancelAllNotifications(),

  /** A tap that came before there was a handler, such as the one that launched the app, is kept. */
  onTap(handler: (tap: NotificationTap) => void): () => void {
    tapHandler = handler;
    notifee.getInitialNotification().then(takePress, noop);
    return () => {
      tapHandler = undefined;
    };
  },
};
