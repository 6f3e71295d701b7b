import type { Notification } from '@domain/api/notifications';
import type { PushChannel } from '../src/services/pushChannel';

export const FIXED_PUSH_ID = 'dev-phone';

/** A push channel whose messages a test emits by hand. */
export function createFixedPushChannel(): PushChannel & { emit(message: Notification): void } {
  const handlers = new Set<(message: Notification) => void>();
  let isEnabled = false;
  return {
    register: async () => FIXED_PUSH_ID,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    setEnabled(flag) {
      isEnabled = flag;
    },
    emit(message) {
      if (isEnabled) {
        handlers.forEach(handler => handler(message));
      }
    },
  };
}
