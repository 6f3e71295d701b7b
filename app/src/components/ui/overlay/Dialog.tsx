import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../theme';
import { type IconGlyph, InfoIcon, TriangleAlertIcon } from '../../icons';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onCancel}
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
    </Modal>
  );
}

const styles = StyleSheet.create({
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
