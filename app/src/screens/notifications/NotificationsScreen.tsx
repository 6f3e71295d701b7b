import type { Notification } from '@domain/api/notifications';
import { groupBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BellIcon, CheckCheckIcon, ListChecksIcon } from '../../components/icons';
import { CardBones, IconButton, ListScreen, Row, Text } from '../../components/ui';
import { useNotifications } from '../../hooks/useNotifications';
import { useTime } from '../../hooks/useTime';
import { spacing } from '../../theme';
import type { Action } from './actionIcons';
import { MarkAllRead } from './components/MarkAllRead';
import { NotificationRow } from './components/NotificationRow';
import { ReadFilter } from './components/ReadFilter';
import { SelectionBar } from './components/SelectionBar';
import { SelectionHeader } from './components/SelectionHeader';
import { useChangeNotifications } from './useChangeNotifications';
import { useDayNames } from './useDayNames';
import { useOpenNotification } from './useOpenNotification';
import { allSeen, useSelection } from './useSelection';

/** A notification, or the name of the day above it. */
type Line = Notification | string;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const time = useTime();
  const dayOf = useDayNames(time);
  const [onlyUnread, setOnlyUnread] = useState(false);
  const { counts, ...list } = useNotifications(onlyUnread);
  const selection = useSelection(
    list.items,
    counts?.[onlyUnread ? 'unread' : 'total'] ?? 0,
    onlyUnread,
  );
  const change = useChangeNotifications();
  const open = useOpenNotification();

  const lines: Line[] = useMemo(
    () => Object.entries(groupBy(list.items, item => dayOf(item.createdAt))).flat(2),
    [dayOf, list.items],
  );

  function filter(unread: boolean) {
    selection.leave();
    setOnlyUnread(unread);
  }

  function actOnSelection(action: Action) {
    change({ ...selection.chosen, action }, selection.count);
    selection.leave();
  }

  const renderLine = (line: Line) =>
    typeof line === 'string' ? (
      <Text role="heading" variant="overline" color="secondary" style={styles.day}>
        {line}
      </Text>
    ) : (
      <NotificationRow
        notification={line}
        time={time.time(line.createdAt)}
        isSelecting={!!selection.chosen}
        isSelected={selection.has(line)}
        onOpen={open}
        onToggle={selection.toggle}
        onChange={change}
      />
    );

  const caughtUp = {
    icon: CheckCheckIcon,
    title: t('notifications.caughtUpTitle'),
    message: t('notifications.caughtUpMessage'),
    action: { label: t('common.seeAll'), onPress: () => filter(false) },
  };
  const nothingYet = {
    icon: BellIcon,
    title: t('notifications.emptyTitle'),
    message: t('notifications.emptyMessage'),
  };

  return (
    <ListScreen
      title={t('notifications.title')}
      actions={
        <Row gap="md">
          {!!counts?.unread && (
            <MarkAllRead onPress={() => change({ ...allSeen(list.items), action: 'read' })} />
          )}
          {lines.length > 0 && (
            <IconButton
              icon={ListChecksIcon}
              label={t('notifications.select')}
              onPress={selection.selectNone}
            />
          )}
        </Row>
      }
      header={selection.chosen && <SelectionHeader selection={selection} />}
      toolbar={<ReadFilter counts={counts} onlyUnread={onlyUnread} onChange={filter} />}
      view={onlyUnread ? 'unread' : 'all'}
      list={{ ...list, items: lines }}
      renderItem={renderLine}
      keyOf={line => (typeof line === 'string' ? line : line.id)}
      typeOf={line => typeof line}
      gap="sm"
      bones={<CardBones height={86} />}
      empty={onlyUnread ? caughtUp : nothingYet}
      footer={
        selection.chosen && (
          <SelectionBar disabled={selection.count === 0} onAction={actOnSelection} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { marginTop: spacing.xs },
});
