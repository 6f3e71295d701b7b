import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChevronRightIcon, Icon, type IconGlyph } from '../icons';
import { Text } from './Text';
import { Titles } from './Titles';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconGlyph;
  /** A quieter line under the label. */
  detail?: string;
  /** The present setting, on the right. */
  value?: string;
  trailing?: ReactNode;
  /** Shows a chevron, for a row that leads somewhere. */
  opens?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function MenuRow({
  label,
  icon,
  detail,
  value,
  trailing,
  opens,
  destructive,
  disabled,
  onPress,
}: Props) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'brand'} size={21} />}
      <Titles
        title={label}
        subtitle={detail}
        variant="input"
        color={destructive ? 'danger' : 'ink'}
      />
      {!!value && (
        <Text variant="meta" color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {opens && <Icon icon={ChevronRightIcon} color="muted" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  value: { maxWidth: '45%' },
});
