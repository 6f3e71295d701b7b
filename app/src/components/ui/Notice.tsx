import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconGlyph, TriangleAlertIcon, XIcon } from '../icons';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  message: string;
  /** A short fact on the right. */
  aside?: string;
  tone?: Tone;
  icon?: IconGlyph;
  onClose?: () => void;
}

/** A tinted strip inside a card or a sheet. */
export function Notice({
  message,
  aside,
  tone = 'danger',
  icon = TriangleAlertIcon,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Row style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Icon icon={icon} tone={tone} size={16} />
      <Text variant="meta" weight="heavy" tone={tone} style={styles.message}>
        {message}
      </Text>
      {!!aside && (
        <Text variant="meta" tone={tone}>
          {aside}
        </Text>
      )}
      {onClose && (
        <IconButton variant="plain" icon={XIcon} label={t('common.close')} onPress={onClose} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
  message: { flex: 1 },
});
