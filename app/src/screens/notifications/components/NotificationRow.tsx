import type { Notification, NotificationChange } from '@domain/api/notifications';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox, Dot, IconTile, Row, Text, Touchable } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { colors, radii, shadows, spacing } from '../../../theme';
import { joinFacts } from '../../../utils';
import type { Action } from '../actionIcons';
import { notificationLook } from '../notificationLook';
import { SwipeActions } from './SwipeActions';

interface Props {
  notification: Notification;
  time: string;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (notification: Notification) => void;
  onToggle: (id: string) => void;
  onChange: (change: NotificationChange) => void;
}

export function NotificationRow({
  notification,
  time,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { id, title, body, read } = notification;
  const mark = read ? 'unread' : 'read';
  const open = () => onOpen(notification);
  const toggle = () => onToggle(id);
  const onAction = (action: Action) => onChange({ action, ids: [id] });
  const isSwiping = useRef(false);
  const unlessSwiped = (press: () => void) => () => isSwiping.current || press();

  return (
    <SwipeActions
      enabled={!isSelecting}
      mark={mark}
      onSwiping={swiping => (isSwiping.current = swiping)}
      onAction={onAction}
    >
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={joinFacts(read ? undefined : t('notifications.unread'), title, body, time)}
        accessibilityActions={[
          { name: 'longpress', label: t('notifications.select') },
          { name: mark, label: t(`notifications.actions.${mark}`) },
          { name: 'deleted', label: t('notifications.actions.deleted') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actionName === 'longpress' ? toggle() : onAction(actionName as Action)
        }
        onPress={unlessSwiped(isSelecting ? toggle : open)}
        onLongPress={unlessSwiped(toggle)}
        style={[styles.row, !read && styles.unread, isSelected && styles.selected]}
      >
        {isSelecting && <Checkbox checked={isSelected} />}
        {!(isSelecting && isCramped) && <IconTile {...notificationLook(notification)} />}
        <View style={styles.words}>
          <Row align="flex-start">
            <Text
              variant="value"
              weight={read ? 'regular' : 'heavy'}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <Row style={styles.stamp}>
              <Text variant="caption" color="secondary">
                {time}
              </Text>
              {!read && <Dot tone="brand" size={10} />}
            </Row>
          </Row>
          <Text weight="regular" color="inkSoft" numberOfLines={4}>
            {body}
          </Text>
        </View>
      </Touchable>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.white,
    boxShadow: shadows.glass,
  },
  unread: { borderColor: colors.unreadEdge, backgroundColor: colors.unread },
  selected: { borderColor: colors.selectionEdge, backgroundColor: colors.selection },
  words: { flex: 1, gap: spacing.xxs },
  title: { flex: 1 },
  stamp: { marginTop: spacing.xxs },
});
