import { Portal } from '@gorhom/portal';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSpoken } from '../../../hooks/useSpoken';
import { colors, layers, radii, shadows, spacing } from '../../../theme';
import { type IconGlyph, InfoIcon, TriangleAlertIcon } from '../../icons';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { DIALOG_HOST } from './KitProvider';
import { useOverlay } from './useOverlay';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconGlyph;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Not React Native's `Modal`, which covers toasts, and can freeze iOS when it opens or closes while
 * a screen is leaving, as the question after a swipe back does.
 */
export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  destructive,
  loading,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  useOverlay(visible, onCancel);
  useSpoken(visible ? title : undefined);

  if (!visible) {
    return null;
  }
  return (
    <Portal hostName={DIALOG_HOST}>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-live="polite"
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        <ScrollView style={styles.scrim} contentContainerStyle={styles.centre} bounces={false}>
          <View style={styles.dialog}>
            <IconTile
              icon={icon ?? (destructive ? TriangleAlertIcon : InfoIcon)}
              tone={destructive ? 'danger' : 'brand'}
              size={44}
            />
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
            <Row gap="md" align="stretch" style={styles.buttons}>
              <Button
                size="small"
                variant="quiet"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                size="small"
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                loading={loading}
                onPress={onConfirm}
                style={styles.button}
              />
            </Row>
          </View>
        </ScrollView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { zIndex: layers.dialog },
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md - 2,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  buttons: { marginTop: spacing.md },
  button: { flex: 1, minHeight: 48, paddingHorizontal: spacing.sm },
});
