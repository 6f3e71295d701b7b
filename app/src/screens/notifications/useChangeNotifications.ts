import type { NotificationChange } from '@domain/api/notifications';
import { SECOND } from '@domain/durations';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, showToast } from '../../components/ui';
import { useAppDispatch } from '../../redux/hooks';
import { notificationChange } from '../../redux/queue/kinds/notificationChange';
import { removeItem } from '../../redux/queue/thunks';

const UNDO_TIME = 5 * SECOND;

/** Queues a change. A delete is stored at once with its deadline, so closing the app keeps it. */
export function useChangeNotifications() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return useCallback(
    (change: NotificationChange, count = 1) =>
      attempt(async () => {
        const notBefore = change.action === 'deleted' ? Date.now() + UNDO_TIME : undefined;
        const id = await dispatch(notificationChange.enqueue(change, { notBefore }));
        if (notBefore) {
          showToast({
            title: t('notifications.deleted', { count }),
            duration: notBefore - Date.now(),
            action: {
              label: t('common.undo'),
              onPress: () => attempt(() => dispatch(removeItem(id))),
            },
          });
        }
      }),
    [dispatch, t],
  );
}
