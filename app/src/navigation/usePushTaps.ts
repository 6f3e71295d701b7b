import { useEffect, useEffectEvent } from 'react';
import { useMember } from '../hooks/useSession';
import { useOpenNotification } from '../screens/notifications/useOpenNotification';
import { type NotificationTap, notifier } from '../services/notifier';

/** Opens what a tapped notification is about, unless it was meant for another member. */
export function usePushTaps() {
  const member = useMember();
  const open = useOpenNotification();
  const follow = useEffectEvent((tap: NotificationTap) => {
    if (tap.memberId === member.id) {
      open(tap);
    }
  });
  useEffect(() => notifier.onTap(tap => follow(tap)), []);
}
