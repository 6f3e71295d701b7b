import { SECOND } from '@domain/durations';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { colors, layers, radii, shadows, sizes, spacing, tones } from '../../../theme';
import { joinFacts } from '../../../utils';
import { CheckIcon, CircleAlertIcon, InfoIcon, TriangleAlertIcon } from '../../icons';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { useHeaderBottom } from '../useHeaderBottom';
import { hideToast, toastStore } from './toast';

const ICONS = {
  success: CheckIcon,
  danger: CircleAlertIcon,
  warning: TriangleAlertIcon,
  brand: InfoIcon,
};

/** Draws the toast under the header, so Back stays in view. Only its action takes touches. */
export function ToastHost() {
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.get);
  const top = useHeaderBottom();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(joinFacts(toast.title, toast.message));
    const timer = setTimeout(
      hideToast,
      toast.duration ?? (toast.action || toast.message ? 8 : 3.5) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { title, message, tone = 'success', action } = toast;
  return (
    <View style={[styles.host, { top }]}>
      <Animated.View
        entering={FadeInUp.duration(200)}
        onLayout={event => toastStore.setHeight(event.nativeEvent.layout.height)}
        style={[styles.toast, { borderColor: tones[tone].fill }]}
      >
        <Row accessible role="alert" gap="md" style={styles.content}>
          <IconTile round icon={ICONS[tone]} tone={tone} />
          <View style={styles.content}>
            <Text variant="value">{title}</Text>
            {!!message && (
              <Text variant="caption" color="secondary">
                {message}
              </Text>
            )}
          </View>
        </Row>
        {action && (
          <TextLink
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    zIndex: layers.toast,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.column - 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.toast,
    borderWidth: 1.5,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  content: { flex: 1, pointerEvents: 'none' },
});
