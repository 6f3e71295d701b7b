import type { Notification } from '@domain/api/notifications';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useCallback, useLayoutEffect, useState } from 'react';
import { isSelected, type NotificationSelection } from '../../redux/queue/notificationOverlays';
import { takeBackButton } from '../../services/backButton';

/** Up to the newest that was seen, so that one arriving meanwhile is left alone. */
export const allSeen = (items: Notification[]) => ({ upTo: items[0]?.createdAt ?? 0 });

/** Multi-select over a list of `length` rows, of which `items` are loaded. */
export function useSelection(items: Notification[], length: number, onlyUnread: boolean) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<NotificationSelection>();
  const leave = useCallback(() => setChosen(undefined), []);
  const toggle = useCallback(
    (id: string) =>
      setChosen(current =>
        current?.exceptIds
          ? { ...current, exceptIds: xor(current.exceptIds, [id]) }
          : { ids: xor(current?.ids ?? [], [id]) },
      ),
    [],
  );
  const isActive = chosen !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isActive ? { display: 'none' } : undefined });
  }, [isActive, navigation]);

  useFocusEffect(
    useCallback(() => (isActive ? takeBackButton(leave) : undefined), [isActive, leave]),
  );

  const has = (item: Notification) => isActive && isSelected(chosen, item);
  const unloadedCount = isActive && !chosen.ids ? length - items.length : 0;
  const count = items.filter(has).length + unloadedCount;

  return {
    chosen,
    count,
    isEverything: count >= length,
    has,
    leave,
    selectAll: () => setChosen({ ...allSeen(items), exceptIds: [], onlyUnread }),
    selectNone: () => setChosen({ ids: [] }),
    toggle,
  };
}

export type Selection = ReturnType<typeof useSelection>;
