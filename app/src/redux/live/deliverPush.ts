import { deviceRegistrationSchema } from '@domain/api/notifications';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { backoffDelay } from '../../services/backoff';
import { inTurn } from '../../services/inTurn';
import { notifier } from '../../services/notifier';
import { selectIsOnline } from '../connection/slice';
import { callServer } from '../connection/thunks';
import { pushChanged } from '../session/slice';
import type { Job } from '../types';
import { stopAll, watch } from '../watch';

/** Shows pushed notifications, and keeps the server's record of this phone in step with Settings. */
export const deliverPush: Job = (store, { push, connectionCues }) => {
  const run = inTurn();
  let pushId: string | null = null;
  let registeredAs: boolean | undefined;
  let isStopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function checkPermission(): Promise<boolean> {
    const { wantsPush, isPushDenied } = store.getState().session;
    const hadPermission = await notifier.hasPermission();
    // Someone who has said no is not asked again: Settings leads them to the system's switch.
    if (pushId === null && (hadPermission || (wantsPush && !isPushDenied))) {
      pushId = await push.register();
      return pushId !== null;
    }
    return hadPermission;
  }

  async function register() {
    const isAllowed = await checkPermission();
    if (isStopped) {
      return;
    }
    store.dispatch(pushChanged({ isPushDenied: !isAllowed }));
    const enabled = isAllowed && store.getState().session.wantsPush;
    if (pushId !== null && enabled !== registeredAs && selectIsOnline(store.getState())) {
      const body = { pushId, platform: Platform.OS, enabled };
      await store.dispatch(
        callServer(
          { method: 'POST', path: '/device-registrations', body },
          deviceRegistrationSchema,
        ),
      );
      registeredAs = enabled;
    }
  }

  /** The server pushes nothing to a phone that it has no record of. */
  function tryAgainLater() {
    clearTimeout(retry);
    retry = isStopped ? undefined : setTimeout(sync, backoffDelay(failures++));
  }

  function sync() {
    push.setEnabled(store.getState().session.wantsPush);
    run(register).catch(tryAgainLater);
  }

  return stopAll([
    push.onMessage(notification => notifier.show(notification).catch(noop)),
    watch(store, state => state.session.wantsPush, sync),
    watch(store, selectIsOnline, sync),
    connectionCues(sync),
    () => {
      isStopped = true;
      clearTimeout(retry);
      // Those on show go with their member.
      notifier.clear().catch(noop);
    },
  ]);
};
