import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { pushChanged } from '../redux/session/slice';
import type { RootState } from '../redux/types';
import { notifier } from '../services/notifier';

function selectPushState({ session }: RootState): 'on' | 'off' | 'denied' {
  if (session.isPushDenied) {
    return 'denied';
  }
  return session.wantsPush ? 'on' : 'off';
}

export function usePush() {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(selectPushState),
    /** Holds at once, with or without a connection. */
    setEnabled: (wantsPush: boolean) => {
      dispatch(pushChanged({ wantsPush }));
    },
    openSystemSettings: notifier.openSystemSettings,
  };
}
