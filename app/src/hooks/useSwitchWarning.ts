import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../redux/hooks';
import { selectWaiting } from '../redux/queue/selectors';
import { selectMemberships } from '../redux/session/selectors';

/** What switching organisation would cost just now, if anything. */
export function useSwitchWarning(): string | undefined {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.organization' });

  return useAppSelector(state => {
    // With nowhere to switch to, the tabs need not be drawn again at each queued change.
    if (selectMemberships(state).length < 2) {
      return undefined;
    }
    const count = selectWaiting(state).length;
    if (count > 0) {
      return t('switchLeavesUnsent', { count });
    }
    return state.connection.isOnline ? undefined : t('switchOffline');
  });
}
