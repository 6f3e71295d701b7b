import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { XIcon } from '../../icons';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the centred title, as a person's summary does. */
  header?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, header, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <View style={[styles.titles, !header && styles.centred]}>
        {header ?? (
          <>
            <Text role="heading" variant="cardTitle" align="center">
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="secondary" align="center" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </>
        )}
      </View>
      <Touchable aria-label={t('common.close')} onPress={() => onClose()} style={styles.close}>
        <IconTile round icon={XIcon} tone="neutral" size={32} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs },
  titles: { flex: 1, gap: spacing.xxs },
  centred: { marginLeft: sizes.target + spacing.xs },
  close: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
