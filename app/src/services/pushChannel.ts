import type { Notification } from '@domain/api/notifications';
import type { LiveService } from '../api/types';
import { newId } from './newId';
import { notifier } from './notifier';
import type { GuardedStorage } from './storage';

export interface PushChannel {
  /** Asks for the permission, and resolves with this phone's push id, or `null` if it is denied. */
  register(): Promise<string | null>;
  /** Returns how to stop listening. */
  onMessage(handler: (notification: Notification) => void): () => void;
  setEnabled(flag: boolean): void;
}

const PUSH_ID_KEY = 'push-id';

/** Push with no vendor. It rides the app's own socket, so it cannot wake an app that is closed. */
export function createLivePushChannel(live: LiveService, storage: GuardedStorage): PushChannel {
  let isEnabled = false;
  let pushId: string | undefined;
  return {
    async register() {
      if (!(await notifier.askPermission())) {
        return null;
      }
      pushId = (await storage.getItem(PUSH_ID_KEY)) ?? newId();
      await storage.setItem(PUSH_ID_KEY, pushId);
      return pushId;
    },

    onMessage: handler =>
      live.onMessage(message => {
        if (
          isEnabled &&
          message.type === 'notification' &&
          pushId &&
          message.pushIds.includes(pushId)
        ) {
          handler(message.notification);
        }
      }),

    setEnabled(flag) {
      isEnabled = flag;
    },
  };
}
