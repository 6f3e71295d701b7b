import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/icons';
import { Text } from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';
import { type Action, ACTION_ICONS } from '../actionIcons';

interface Props {
  enabled: boolean;
  mark: Action;
  onSwiping: (isSwiping: boolean) => void;
  onAction: (action: Action) => void;
  children: ReactNode;
}

const REACH = 104;

function Hint({ action }: { action: Action }) {
  const { t } = useTranslation();
  const color = action === 'deleted' ? 'danger' : 'brand';
  return (
    <View aria-hidden style={styles.hint}>
      <Icon icon={ACTION_ICONS[action]} color={color} />
      <Text variant="pill" color={color} align="center">
        {t(`notifications.actions.${action}`)}
      </Text>
    </View>
  );
}

/** A swipe to the right marks the row, and one to the left deletes it. */
export function SwipeActions({ enabled, mark, onSwiping, onAction, children }: Props) {
  const ref = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={ref}
      enabled={enabled}
      leftThreshold={REACH}
      rightThreshold={REACH}
      renderLeftActions={() => <Hint action={mark} />}
      renderRightActions={() => <Hint action="deleted" />}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={direction => {
        ref.current?.close();
        onAction(direction === SwipeDirection.RIGHT ? mark : 'deleted');
      }}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cover}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  // A pressed row is translucent, and would show the hints beneath it.
  cover: { borderRadius: radii.button, backgroundColor: colors.page },
  hint: { width: REACH, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
